import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLatestCallback } from '../useLatestCallback';

interface Props extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The container of a FlashList row, which always calls the current `onLayout`. react-native-web
 * can call an outdated one, and FlashList throws if the index of that one no longer exists.
 */
export default function ListCell({ ref, style, onLayout, children }: Props): ReactNode {
  const handleLayout = useLatestCallback(onLayout);

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
