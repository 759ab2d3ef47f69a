import {
  AGREEMENT_STATUSES,
  DURATION_UNITS,
  GIG_CATEGORIES,
  GIG_SORT_ORDERS,
  GIG_STATUSES,
  MESSAGE_DIRECTIONS,
  PAYMENT_LINK_KINDS,
  PAYMENT_TERMS,
  PITCH_DIRECTIONS,
  PITCH_STATUSES,
} from '../rules/records';
import type { Workspace } from '../rules/workspace';
import type { SchemaOf } from './schema';

/** The version of the stored data and of the export file. See docs/storage.md to change it. */
export const FORMAT_VERSION = 1;

export type CollectionName = keyof Workspace;

type RecordOf<Name extends CollectionName> = Workspace[Name] extends readonly (infer Item)[]
  ? Item
  : NonNullable<Workspace[Name]>;

/** The shape of one record of each collection, for loading, saving and import. */
export const RECORD_SCHEMAS: { [Name in CollectionName]: SchemaOf<RecordOf<Name>> } = {
  profile: {
    fields: {
      id: 'id',
      displayName: 'text',
      bio: 'text',
      skills: { items: 'text' },
      currency: 'text',
      onboardedAt: 'timestamp',
    },
  },
  paymentLinks: {
    fields: {
      id: 'id',
      label: 'text',
      url: 'text',
      kind: { oneOf: PAYMENT_LINK_KINDS },
      sortIndex: 'integer',
    },
  },
  gigs: {
    fields: {
      id: 'id',
      title: 'text',
      client: 'text',
      category: { oneOf: GIG_CATEGORIES },
      budgetMin: { nullable: 'amount' },
      budgetMax: { nullable: 'amount' },
      currency: 'text',
      durationValue: 'integer',
      durationUnit: { oneOf: DURATION_UNITS },
      location: 'text',
      isRemote: 'boolean',
      tags: { items: 'text' },
      brief: 'text',
      status: { oneOf: GIG_STATUSES },
      createdAt: 'timestamp',
      updatedAt: 'timestamp',
      publishedAt: { nullable: 'timestamp' },
    },
  },
  pitches: {
    fields: {
      id: 'id',
      gigId: 'id',
      applicantName: 'text',
      direction: { oneOf: PITCH_DIRECTIONS },
      price: 'amount',
      days: 'integer',
      message: 'text',
      contactNote: 'text',
      privateNote: 'text',
      status: { oneOf: PITCH_STATUSES },
      shortlisted: 'boolean',
      createdAt: 'timestamp',
      receivedAt: 'timestamp',
    },
  },
  agreements: {
    fields: {
      id: 'id',
      gigId: 'id',
      pitchId: 'id',
      counterparty: 'text',
      scope: 'text',
      deadline: 'date',
      amount: 'amount',
      currency: 'text',
      paymentTerms: { oneOf: PAYMENT_TERMS },
      upfrontPct: 'integer',
      paymentMethodNote: 'text',
      status: { oneOf: AGREEMENT_STATUSES },
      confirmedAt: 'timestamp',
      completedAt: { nullable: 'timestamp' },
    },
  },
  milestones: {
    fields: {
      id: 'id',
      agreementId: 'id',
      title: 'text',
      amount: 'amount',
      dueDate: 'date',
      done: 'boolean',
      doneAt: { nullable: 'timestamp' },
      sortIndex: 'integer',
    },
  },
  messages: {
    fields: {
      id: 'id',
      agreementId: 'id',
      direction: { oneOf: MESSAGE_DIRECTIONS },
      body: 'text',
      at: 'timestamp',
    },
  },
  coachDismissals: { fields: { gigId: 'id', ruleId: 'id' } },
  savedSearches: {
    fields: {
      id: 'id',
      name: 'text',
      query: 'text',
      filters: {
        fields: {
          statuses: { items: { oneOf: GIG_STATUSES } },
          categories: { items: { oneOf: GIG_CATEGORIES } },
          needsMyReply: 'boolean',
          awaitingTheirReply: 'boolean',
          remoteOnly: 'boolean',
          budget: {
            nullable: {
              fields: {
                currency: 'text',
                min: { nullable: 'amount' },
                max: { nullable: 'amount' },
              },
            },
          },
        },
      },
      order: { oneOf: GIG_SORT_ORDERS },
    },
  },
  entitlement: {
    fields: {
      premiumActive: 'boolean',
      productId: { nullable: 'text' },
      expiresAt: { nullable: 'timestamp' },
      willRenew: 'boolean',
      checkedAt: 'timestamp',
    },
  },
  preferences: {
    fields: {
      gigSortOrder: { oneOf: GIG_SORT_ORDERS },
      premiumRemindersEnabled: 'boolean',
      premiumReminderAt: { nullable: 'timestamp' },
    },
  },
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as readonly CollectionName[];

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}
