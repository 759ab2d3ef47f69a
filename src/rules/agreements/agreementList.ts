import { compareStrings, memoizeByIdentity } from '../collections';
import type { Agreement } from '../records';

export type AgreementListRow =
  { type: 'heading'; title: string } | { type: 'agreement'; agreement: Agreement };

/** A cancelled agreement has no end time, so it sorts by its confirmation. */
function getLatestTimestamp({ completedAt, confirmedAt }: Agreement): string {
  return completedAt ?? confirmedAt;
}

function createSection(title: string, agreements: readonly Agreement[]): AgreementListRow[] {
  if (agreements.length === 0) return [];
  const rows = agreements.map((agreement) => ({ type: 'agreement' as const, agreement }));
  return [{ type: 'heading', title }, ...rows];
}

/** Lists the agreements in progress by deadline, then the finished ones, most recent first. */
export const listAgreementRows = memoizeByIdentity((agreements: readonly Agreement[]) => {
  const inProgress = agreements
    .filter(({ status }) => status === 'in_progress')
    .sort((first, second) => compareStrings(first.deadline, second.deadline));
  const finished = agreements
    .filter(({ status }) => status !== 'in_progress')
    .sort((first, second) => compareStrings(getLatestTimestamp(second), getLatestTimestamp(first)));
  return [...createSection('In progress', inProgress), ...createSection('Finished', finished)];
});
