import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Id } from '../rules/records';

export type WelcomeParamList = {
  Intro: undefined;
  ProfileSetup: undefined;
};

export type TabParamList = {
  /** `tag` replaces the query and the filters with a search for that tag. */
  Gigs: { tag?: string } | undefined;
  Agreements: undefined;
  Profile: undefined;
};

/** An editor creates a record when the id of that record is omitted. */
export type WorkspaceParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GigEditor: { gigId: Id; focusField?: 'brief' | 'budgetMin' } | undefined;
  GigDetail: { gigId: Id };
  PitchEditor: { gigId: Id; pitchId?: Id };
  PitchDetail: { pitchId: Id };
  /** `editsPaymentTerms` opens the terms sheet at the payment conditions. */
  AgreementDetail: { agreementId: Id; editsPaymentTerms?: boolean };
  MilestoneEditor: { agreementId: Id; milestoneId?: Id };
  MessageEditor: { agreementId: Id };
  ProfileEditor: undefined;
  PaymentLinkEditor: { linkId: Id } | undefined;
  Premium: { isLimitReached: boolean } | undefined;
  PrivacyTerms: undefined;
};

export type WorkspaceNavigation = NativeStackNavigationProp<WorkspaceParamList>;

export type WelcomeScreenProps<Name extends keyof WelcomeParamList> = NativeStackScreenProps<
  WelcomeParamList,
  Name
>;

export type WorkspaceScreenProps<Name extends keyof WorkspaceParamList> = NativeStackScreenProps<
  WorkspaceParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  WorkspaceScreenProps<'Tabs'>
>;
