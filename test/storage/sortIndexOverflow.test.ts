import { createMemoryStorage } from '../../dev/memoryStorage';
import { addMilestone } from '../../src/rules/agreements/milestoneRules';
import { importRecords } from '../../src/rules/importRecords';
import { savePaymentLink } from '../../src/rules/profile/profileRules';
import {
  buildAgreedWorkspace,
  buildMilestone,
  buildPaymentLink,
  buildWorkspace,
} from '../support/builders';
import { buildMilestoneFields } from '../support/fieldBuilders';
import { seedStore } from '../support/stores';

const { MAX_SAFE_INTEGER, MIN_SAFE_INTEGER } = Number;

function listSortedValues(records, fieldName) {
  return records
    .toSorted((first, second) => first.sortIndex - second.sortIndex)
    .map((record) => record[fieldName]);
}

function seedLink(sortIndex) {
  const paymentLinks = [buildPaymentLink({ label: 'Old', sortIndex })];
  return seedStore(createMemoryStorage(), buildWorkspace({ paymentLinks }));
}

test('a new link sorts after one with the largest sortIndex', async () => {
  const store = await seedLink(MAX_SAFE_INTEGER);
  await store.dispatch(savePaymentLink, { fields: buildPaymentLink({ label: 'New' }) });
  expect(listSortedValues(store.getState().paymentLinks, 'label')).toEqual(['Old', 'New']);
});

test.each([
  [MAX_SAFE_INTEGER, 0],
  [MIN_SAFE_INTEGER, 0],
  [0, MAX_SAFE_INTEGER],
])('an imported link with sortIndex %i sorts after one with %i', async (sortIndex, oldIndex) => {
  const store = await seedLink(oldIndex);
  const paymentLinks = [buildPaymentLink({ id: 'link-2', label: 'New', sortIndex })];
  await store.dispatch(importRecords, buildWorkspace({ paymentLinks }));
  expect(listSortedValues(store.getState().paymentLinks, 'label')).toEqual(['Old', 'New']);
});

test('a new milestone sorts after one with the largest sortIndex', async () => {
  const milestones = [buildMilestone({ title: 'Old', amount: '100', sortIndex: MAX_SAFE_INTEGER })];
  const store = await seedStore(createMemoryStorage(), buildAgreedWorkspace({ milestones }));
  const fields = buildMilestoneFields({ title: 'New' });
  await store.dispatch(addMilestone, { agreementId: 'agreement-1', fields });
  expect(listSortedValues(store.getState().milestones, 'title')).toEqual(['Old', 'New']);
});
