import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../rules/dateFormat';
import { getLocalDate } from '../../rules/dates';
import { CATEGORY_LABELS, formatDuration, formatLocation } from '../../rules/labels';
import { formatBudget } from '../../rules/moneyFormat';
import type { Gig, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import ToneBadge from '../ui/ToneBadge';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';
import CollapsibleText from '../ui/CollapsibleText';
import GigStatusBadge from './GigStatusBadge';

interface Props {
  gig: Gig;
  now: Timestamp;
  onTagPress: (tag: string) => void;
}

export default function GigSummary({ gig, now, onTagPress }: Props): ReactNode {
  const locale = useLocale();
  const date = formatShortDate(getLocalDate(gig.publishedAt ?? gig.createdAt), { locale, now });
  return (
    <View style={styles.summary}>
      <View style={layout.wrapRow}>
        <GigStatusBadge status={gig.status} />
        <Typography variant="caption" color="muted" style={layout.shrink}>
          {CATEGORY_LABELS[gig.category]} · {gig.publishedAt ? 'published' : 'created'} {date}
        </Typography>
      </View>
      <Typography role="heading" variant="title">
        {gig.title}
      </Typography>
      {gig.client !== '' && <Typography color="muted">For {gig.client}</Typography>}
      <View style={layout.wrapRow}>
        <Typography variant="heading" style={layout.shrink}>
          {formatBudget(gig, locale)}
        </Typography>
        <Typography color="muted" style={layout.shrink}>
          {formatDuration(gig)} · {formatLocation(gig)}
        </Typography>
      </View>
      <View>
        {gig.brief !== '' && <CollapsibleText text={gig.brief} expandLabel="Show full brief" />}
        <View style={layout.wrapRow}>
          {gig.tags.map((tag) => (
            <TouchTarget
              key={tag}
              aria-label={`Gigs tagged ${tag}`}
              onPress={() => onTagPress(tag)}
              style={styles.tag}
            >
              <ToneBadge>{tag}</ToneBadge>
            </TouchTarget>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  tag: { maxWidth: '100%', alignItems: 'flex-start' },
});
