import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';

interface Props {
  /** The accessible name of the group. */
  label: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls horizontally. */
export default function ChipScrollRow({ label, children, ref }: Props): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      // iOS scrolls to the top on a status bar tap only if one scroll view has this enabled.
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={[layout.row, layout.pageMargin]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
