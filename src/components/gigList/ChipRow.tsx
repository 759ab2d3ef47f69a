import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

interface Props {
  /** The accessible name of the group. */
  label: string;
  children: ReactNode;
  /** Both refs are set only while the row scrolls. */
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
}

/** Chips that scroll horizontally on a phone, and wrap in a window wider than the content. */
export default function ChipRow({ label, children, scrollRef, contentRef }: Props): ReactNode {
  const { width } = useWindowDimensions();
  if (width > sizes.contentMaxWidth) {
    return (
      <View role="group" aria-label={label} style={[layout.wrapRow, layout.pageMargin]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      // iOS scrolls to the top on a status bar tap only if one scroll view has this enabled.
      scrollsToTop={false}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={[layout.row, layout.pageMargin]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
