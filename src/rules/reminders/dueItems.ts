import { compareStrings } from '../collections';
import { addDays, getLocalDate } from '../dates';
import type { CalendarDate, Id, Timestamp } from '../records';
import type { Workspace } from '../workspace';

/** The deadline, or an unfinished milestone, of an agreement in progress. */
export interface DueItem {
  /** Unique across deadlines and milestones. */
  id: string;
  agreementId: Id;
  gigTitle: string;
  counterparty: string;
  /** Null for the deadline of the agreement. */
  milestoneTitle: string | null;
  dueDate: CalendarDate;
}

function listDeadlines({ gigs, agreements }: Workspace): DueItem[] {
  const agreedGigs = gigs.filter((gig) => gig.status === 'agreed');
  const titlesByGigId = new Map(agreedGigs.map((gig) => [gig.id, gig.title]));
  return agreements
    .filter((agreement) => agreement.status === 'in_progress')
    .map(({ id, gigId, counterparty, deadline }) => ({
      id: `deadline-${id}`,
      agreementId: id,
      gigTitle: titlesByGigId.get(gigId) ?? '',
      counterparty,
      milestoneTitle: null,
      dueDate: deadline,
    }));
}

/** Returns the items whose due date satisfies `isInRange`, earliest first. */
export function listDueItems(
  workspace: Workspace,
  isInRange: (dueDate: CalendarDate) => boolean,
): DueItem[] {
  const deadlines = listDeadlines(workspace);
  const deadlinesByAgreementId = new Map(deadlines.map((item) => [item.agreementId, item]));
  const milestones = workspace.milestones
    .filter(({ done, dueDate }) => !done && isInRange(dueDate))
    .flatMap(({ id, agreementId, title, dueDate }) => {
      const deadline = deadlinesByAgreementId.get(agreementId);
      if (!deadline) return [];
      return { ...deadline, id: `milestone-${id}`, milestoneTitle: title, dueDate };
    });
  return [...deadlines.filter(({ dueDate }) => isInRange(dueDate)), ...milestones].sort(
    (first, second) => compareStrings(first.dueDate, second.dueDate),
  );
}

/** Returns the items due today or tomorrow in local time, earliest first. */
export function listDueSoon(workspace: Workspace, now: Timestamp): DueItem[] {
  const today = getLocalDate(now);
  const tomorrow = addDays(today, 1);
  return listDueItems(workspace, (dueDate) => dueDate === today || dueDate === tomorrow);
}
