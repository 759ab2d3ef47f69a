import type {
  AgreementFields,
  GigFields,
  MilestoneFields,
  PitchFields,
} from '../../src/rules/records';
import { EMPTY_FILTERS } from '../../src/search/filters';
import { buildAgreement, buildGig, buildMilestone, buildPitch } from './builders';

export const SAVED_SEARCH_FIELDS = {
  name: 'Logo work',
  query: 'logo',
  filters: { ...EMPTY_FILTERS, categories: ['design'] },
  order: 'newest',
} as const;

export function buildGigFields(overrides: Partial<GigFields> = {}): GigFields {
  const { id, status, createdAt, updatedAt, publishedAt, ...fields } = buildGig(overrides);
  return fields;
}

export function buildPitchFields(overrides: Partial<PitchFields> = {}): PitchFields {
  const { id, gigId, status, shortlisted, createdAt, ...fields } = buildPitch(overrides);
  return fields;
}

export function buildAgreementFields(overrides: Partial<AgreementFields> = {}): AgreementFields {
  const { id, gigId, pitchId, currency, status, confirmedAt, completedAt, ...fields } =
    buildAgreement(overrides);
  return fields;
}

export function buildMilestoneFields(overrides: Partial<MilestoneFields> = {}): MilestoneFields {
  const { title, amount, dueDate } = buildMilestone(overrides);
  return { title, amount, dueDate };
}
