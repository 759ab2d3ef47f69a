import { useLayoutState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COACH_CATEGORY_LABELS,
  type CoachCategory,
  type CoachPrompt,
  type CoachRuleId,
  type CoachTarget,
} from '../../rules/coach';
import { formatCount } from '../../rules/englishText';
import { spacing } from '../../theme/tokens';
import NoticeBanner from '../feedback/NoticeBanner';
import DisclosureButton from '../ui/DisclosureButton';
import type { IconName } from '../ui/GlyphIcon';

const COLLAPSED_PROMPT_COUNT = 2;

const CATEGORY_ICONS: Record<CoachCategory, IconName> = {
  scope_clarity: 'target',
  response_speed: 'timer-outline',
  payment_safety: 'shield-check-outline',
};

/** Keyed by rule, because two prompts can share a category. */
const DISMISS_LABELS: Record<CoachRuleId, string> = {
  short_brief: 'Dismiss brief tip',
  unclear_budget: 'Dismiss budget tip',
  pending_pitch: 'Dismiss reply tip',
  payment_on_completion: 'Dismiss payment conditions tip',
  no_payment_links: 'Dismiss payment link tip',
};

interface Props {
  prompts: readonly CoachPrompt[];
  /** Hides the prompts after the first two behind a button. */
  isCollapsible: boolean;
  onOpen: (target: CoachTarget) => void;
  onDismiss: (ruleId: CoachRuleId) => void;
}

/** Rendered in a list header. `useLayoutState` makes the list measure the header's new height. */
export default function CoachPanel({
  prompts,
  isCollapsible,
  onOpen,
  onDismiss,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  if (prompts.length === 0) return null;

  const collapsedPrompts = isCollapsible ? prompts.slice(0, COLLAPSED_PROMPT_COUNT) : prompts;
  const overflowCount = prompts.length - collapsedPrompts.length;
  return (
    <View role="group" aria-label="Coach" style={styles.panel}>
      {(isExpanded ? prompts : collapsedPrompts).map(({ ruleId, category, tip, target }) => (
        <NoticeBanner
          key={ruleId}
          tone="warning"
          icon={CATEGORY_ICONS[category]}
          title={COACH_CATEGORY_LABELS[category]}
          message={tip}
          onPress={() => onOpen(target)}
          action={{
            label: 'Dismiss',
            accessibilityLabel: DISMISS_LABELS[ruleId],
            onPress: () => onDismiss(ruleId),
          }}
        />
      ))}
      {overflowCount > 0 && (
        <DisclosureButton
          label={isExpanded ? 'Fewer tips' : formatCount(overflowCount, 'more tip')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
