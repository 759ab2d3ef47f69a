import type {
  AgreementFields,
  GigFields,
  MessageFields,
  MilestoneFields,
  PitchFields,
} from '../../src/rules/records';

// Every `…Day` and `day` field is an offset in days from the current time. Negative is in the past.

export interface SamplePitch {
  day: number;
  fields: Pick<PitchFields, 'applicantName' | 'price' | 'days' | 'message'> & Partial<PitchFields>;
  shortlisted?: boolean;
}

interface SampleMilestone extends Omit<MilestoneFields, 'dueDate'> {
  dueDay: number;
  doneDay?: number;
}

export interface SampleAgreement {
  day: number;
  deadlineDay: number;
  completedDay?: number;
  fields: Omit<AgreementFields, 'deadline' | 'upfrontPct'> & Partial<AgreementFields>;
  milestones?: readonly SampleMilestone[];
  messages?: readonly (MessageFields & { day: number })[];
}

export interface SampleGig {
  day: number;
  isDraft?: boolean;
  archivedDay?: number;
  fields: Pick<GigFields, 'title' | 'category' | 'tags' | 'brief'> & Partial<GigFields>;
  pitches?: readonly SamplePitch[];
  /** Accepts the first of `pitches`. */
  agreement?: SampleAgreement;
}
