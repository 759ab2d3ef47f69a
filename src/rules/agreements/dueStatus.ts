import { formatShortDate, type RelativeDateFormat } from '../dateFormat';
import { countDaysBetween, getLocalDate } from '../dates';
import { formatCount } from '../englishText';
import type { CalendarDate } from '../records';

export interface DueStatus {
  urgency: 'overdue' | 'soon' | 'later';
  label: string;
}

/** `dueDate` is overdue once that day has ended in the time zone of the device. */
export function getDueStatus(dueDate: CalendarDate, format: RelativeDateFormat): DueStatus {
  const dayCount = countDaysBetween(getLocalDate(format.now), dueDate);
  if (dayCount < 0)
    return { urgency: 'overdue', label: `${formatCount(-dayCount, 'day')} overdue` };
  if (dayCount === 0) return { urgency: 'soon', label: 'Due today' };
  if (dayCount === 1) return { urgency: 'soon', label: 'Due tomorrow' };
  return { urgency: 'later', label: `Due ${formatShortDate(dueDate, format)}` };
}
