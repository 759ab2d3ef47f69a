import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import ErrorText from '../feedback/ErrorText';
import { FormBodyContext } from '../forms/FormBodyContext';
import type { FieldHandle } from '../forms/formTypes';
import IconCaption from '../ui/IconCaption';
import Typography from '../ui/Typography';

/** At most one note is shown, in the order `error`, `warning`, `hint`. */
export interface FieldNotes {
  error?: string;
  warning?: string;
  hint?: string;
}

interface Props extends FieldNotes {
  ref?: Ref<FieldHandle>;
  onFocusRequest?: () => void;
  children: ReactNode;
}

/** Wraps a control with its note and implements `FieldHandle`. */
export default function FieldFrame({
  ref,
  onFocusRequest,
  error,
  warning,
  hint,
  children,
}: Props): ReactNode {
  const formBody = useContext(FormBodyContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      onFocusRequest?.();
      if (viewRef.current) formBody?.scrollToField(viewRef.current);
    },
  }));

  function renderNote(): ReactNode {
    if (error !== undefined) return <ErrorText message={error} />;
    if (warning !== undefined) {
      return <IconCaption icon="information-outline" color="warning" text={warning} />;
    }
    if (hint === undefined) return null;
    return (
      <Typography variant="caption" color="muted">
        {hint}
      </Typography>
    );
  }

  return (
    <View ref={viewRef} collapsable={false} style={layout.tightStack}>
      {children}
      {renderNote()}
    </View>
  );
}
