import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type StyleProp, type TextStyle } from 'react-native';
import Typography from '../ui/Typography';

const ANNOUNCEMENT_DEBOUNCE_MS = 1000;

interface Props {
  text: string;
  /** VoiceOver announces `text` once this value stops changing. Defaults to `text`. */
  trigger?: unknown;
  style?: StyleProp<TextStyle>;
}

/** A caption in a polite live region. iOS has no live regions, so it gets a queued announcement. */
export default function LiveCaption({ text, trigger = text, style }: Props): ReactNode {
  const previousTriggerRef = useRef(trigger);
  const announceText = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  );

  useEffect(() => {
    if (Platform.OS !== 'ios' || trigger === previousTriggerRef.current) return undefined;
    previousTriggerRef.current = trigger;
    const timeoutId = setTimeout(() => announceText(), ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [trigger]);

  return (
    <View aria-live="polite" collapsable={false}>
      <Typography variant="caption" color="muted" style={style}>
        {text}
      </Typography>
    </View>
  );
}
