import type { ReactNode } from 'react';
import { getLocalDate } from '../../rules/dates';
import type { Timestamp } from '../../rules/records';
import type { DueItem } from '../../rules/reminders/dueItems';
import NoticeBanner from '../feedback/NoticeBanner';

const MAX_LISTED_COUNT = 3;

interface Props {
  /** Due today or tomorrow, earliest first. */
  items: readonly DueItem[];
  now: Timestamp;
}

function formatDueItem({ dueDate, milestoneTitle, gigTitle }: DueItem, now: Timestamp): string {
  const day = dueDate === getLocalDate(now) ? 'Today' : 'Tomorrow';
  const subject = milestoneTitle === null ? 'the deadline' : `“${milestoneTitle}”`;
  return `${day}: ${subject} for “${gigTitle}”`;
}

export default function DueSoonBanner({ items, now }: Props): ReactNode {
  const lines = items.slice(0, MAX_LISTED_COUNT).map((item) => formatDueItem(item, now));
  if (items.length > MAX_LISTED_COUNT) lines.push(`And ${items.length - MAX_LISTED_COUNT} more`);
  return (
    <NoticeBanner tone="warning" icon="clock-outline" title="Due soon" message={lines.join('\n')} />
  );
}
