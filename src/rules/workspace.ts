import type {
  Agreement,
  CachedEntitlement,
  CoachDismissal,
  Gig,
  Message,
  Milestone,
  PaymentLink,
  Pitch,
  Preferences,
  Profile,
  SavedSearch,
} from './records';

/**
 * All persisted state. It is immutable: a rule keeps the identity of every record and collection
 * that it does not change, because storage, undo and selectors detect changes by identity.
 */
export interface Workspace {
  /** Null until onboarding is complete. */
  profile: Profile | null;
  paymentLinks: readonly PaymentLink[];
  gigs: readonly Gig[];
  pitches: readonly Pitch[];
  agreements: readonly Agreement[];
  milestones: readonly Milestone[];
  messages: readonly Message[];
  coachDismissals: readonly CoachDismissal[];
  savedSearches: readonly SavedSearch[];
  entitlement: CachedEntitlement | null;
  preferences: Preferences;
}

export type RecordCollections = Omit<Workspace, 'profile' | 'entitlement' | 'preferences'>;

export const EMPTY_WORKSPACE: Workspace = {
  profile: null,
  paymentLinks: [],
  gigs: [],
  pitches: [],
  agreements: [],
  milestones: [],
  messages: [],
  coachDismissals: [],
  savedSearches: [],
  entitlement: null,
  preferences: {
    gigSortOrder: 'active_first',
    premiumRemindersEnabled: true,
    premiumReminderAt: null,
  },
};
