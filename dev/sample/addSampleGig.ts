import { completeAgreement } from '../../src/rules/agreements/agreementStatusRules';
import { addMessage } from '../../src/rules/agreements/messageRules';
import { setMilestoneDone } from '../../src/rules/agreements/milestoneRules';
import { acceptPitch } from '../../src/rules/agreements/termsRules';
import { addDays, getLocalDate } from '../../src/rules/dates';
import { createGig } from '../../src/rules/gigs/gigRules';
import { archiveGig, publishGig } from '../../src/rules/gigs/gigStatusRules';
import { addPitch, setPitchShortlisted } from '../../src/rules/pitches/pitchRules';
import { getAgreementMilestones } from '../../src/rules/queries';
import type { Id } from '../../src/rules/records';
import type { SampleAgreement, SampleGig, SamplePitch } from './sampleGig';
import type { WorkspaceBuilder } from './workspaceBuilder';

const GIG_DEFAULTS = {
  client: '',
  budgetMin: null,
  budgetMax: null,
  currency: 'USD',
  durationValue: 1,
  durationUnit: 'weeks',
  location: '',
  isRemote: true,
} as const;

const PITCH_DEFAULTS = { direction: 'incoming', contactNote: '', privateNote: '' } as const;

function addSamplePitch(builder: WorkspaceBuilder, gigId: Id, sample: SamplePitch): Id {
  const { day, shortlisted = false } = sample;
  const fields = { ...PITCH_DEFAULTS, ...sample.fields, receivedAt: builder.getTimestamp(day) };
  const pitchId = builder.applyRule(day, addPitch, { gigId, fields });
  builder.applyRule(day, setPitchShortlisted, { pitchId, shortlisted });
  return pitchId;
}

function addSampleAgreement(builder: WorkspaceBuilder, pitchId: Id, sample: SampleAgreement): void {
  const { milestones = [], messages = [], completedDay } = sample;
  const today = getLocalDate(builder.getTimestamp(0));
  const agreementId = builder.applyRule(sample.day, acceptPitch, {
    pitchId,
    fields: { upfrontPct: 0, ...sample.fields, deadline: addDays(today, sample.deadlineDay) },
    milestones: milestones.map(({ title, amount, dueDay }) => ({
      title,
      amount,
      dueDate: addDays(today, dueDay),
    })),
  });
  getAgreementMilestones(builder.getWorkspace(), agreementId).forEach(({ id }, index) => {
    const doneDay = milestones[index]?.doneDay;
    if (doneDay === undefined) return;
    builder.applyRule(doneDay, setMilestoneDone, { milestoneId: id, done: true });
  });
  for (const { day, ...fields } of messages) {
    builder.applyRule(day, addMessage, { agreementId, fields });
  }
  if (completedDay !== undefined) {
    builder.applyRule(completedDay, completeAgreement, { agreementId });
  }
}

export function addSampleGig(builder: WorkspaceBuilder, sample: SampleGig): void {
  const { day, pitches = [], agreement, archivedDay } = sample;
  const gigId = builder.applyRule(day, createGig, { ...GIG_DEFAULTS, ...sample.fields });
  if (!sample.isDraft) builder.applyRule(day, publishGig, { gigId });
  const [firstPitchId] = pitches.map((pitch) => addSamplePitch(builder, gigId, pitch));
  if (agreement && firstPitchId) addSampleAgreement(builder, firstPitchId, agreement);
  if (archivedDay !== undefined) builder.applyRule(archivedDay, archiveGig, { gigId });
}
