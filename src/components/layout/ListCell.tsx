import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The container of a FlashList row, which always calls the current `onLayout`. react-native-web
 * can call an outdated one, and FlashList throws if the index of that one no longer exists.
 */
export default function ListCell({ ref, style, onLayout, children }: Props): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
