import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import GlyphIcon, { type IconName } from '../ui/GlyphIcon';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';

const MIN_CONTENT_WIDTH = 200;

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Makes the icon and text a button. */
  onPress?: () => void;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export default function NoticeBanner({
  tone,
  icon,
  title,
  message,
  onPress,
  action,
}: Props): ReactNode {
  const { foreground, background } = tones[tone];
  const content = (
    <>
      <GlyphIcon name={icon} size={22} color={foreground} />
      <View style={layout.fill}>
        {title !== undefined && (
          <Typography variant="label" color={foreground}>
            {title}
          </Typography>
        )}
        <Typography variant="caption" color={foreground}>
          {message}
        </Typography>
      </View>
    </>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {onPress ? (
        <TouchTarget onPress={onPress} style={styles.content}>
          {content}
        </TouchTarget>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <TouchTarget aria-label={action.accessibilityLabel} onPress={action.onPress}>
          <Typography variant="captionBold" color={foreground}>
            {action.label}
          </Typography>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
