import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { HighlightedText } from '../../search/highlights';
import { colors, spacing } from '../../theme/tokens';

/** Renders `text` with its `ranges` highlighted. The parent must be a text component. */
export default function HighlightedSpans({ text, ranges }: HighlightedText): ReactNode {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { backgroundColor: colors.highlight, color: colors.text, borderRadius: spacing.xs },
});
