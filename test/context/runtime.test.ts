import { createRuntime } from '../../src/context/runtime';
import { deleteMilestone } from '../../src/rules/agreements/milestoneRules';
import { deleteGig } from '../../src/rules/gigs/gigRules';
import { deletePitch } from '../../src/rules/pitches/pitchRules';
import { deletePaymentLink, updatePreferences } from '../../src/rules/profile/profileRules';
import {
  buildAgreedWorkspace,
  buildMilestone,
  buildPaymentLink,
  buildPitch,
} from '../support/builders';
import { createFakeServices } from '../support/fakeServices';
import { seedStore } from '../support/stores';

// The module imports react-native, which does not load in Node.
jest.mock('../../src/context/foreground', () => ({}));

const WORKSPACE = buildAgreedWorkspace({
  paymentLinks: [buildPaymentLink()],
  pitches: [buildPitch({ status: 'accepted' }), buildPitch({ id: 'pitch-2', status: 'declined' })],
  milestones: [buildMilestone()],
});

const DRAFT_KEYS = {
  profile: { form: 'profile' },
  gig: { form: 'gig', gigId: 'gig-1' },
  pitch: { form: 'pitch', gigId: 'gig-1', recordId: 'pitch-2' },
  message: { form: 'message', gigId: 'gig-1', recordId: 'agreement-1' },
  milestone: { form: 'milestone', gigId: 'gig-1', recordId: 'milestone-1' },
  link: { form: 'paymentLink', recordId: 'link-1' },
};

async function openRuntimeWithDraft(draftKey) {
  const services = createFakeServices();
  await seedStore(services.storage, WORKSPACE);
  const runtime = createRuntime(services);
  await runtime.store.load();
  runtime.formDrafts.set(draftKey, 'text');
  return runtime;
}

test.each([
  ['gig', deleteGig, { gigId: 'gig-1' }],
  ['pitch', deletePitch, { pitchId: 'pitch-2' }],
  ['milestone', deleteMilestone, { milestoneId: 'milestone-1' }],
  ['link', deletePaymentLink, { linkId: 'link-1' }],
])('deleting a %s removes its form draft', async (name, rule, input) => {
  const { dispatch, formDrafts } = await openRuntimeWithDraft(DRAFT_KEYS[name]);
  await dispatch(rule, input);
  expect(formDrafts.get(DRAFT_KEYS[name])).toBeUndefined();
});

test.each(Object.values(DRAFT_KEYS))('an unrelated save keeps the $form draft', async (key) => {
  const { dispatch, formDrafts } = await openRuntimeWithDraft(key);
  await dispatch(updatePreferences, { gigSortOrder: 'newest' });
  expect(formDrafts.get(key)).toBe('text');
});
