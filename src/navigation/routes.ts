import type {AuthIntent, Category, LegalDocumentId} from '@nowish/contract';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type React from 'react';
import type {PlanFormSource} from '../types/PlanFormValues';

export type ExploreTabParamList = {
  Map: undefined;
  Feed: undefined;
};

/** Parameters are saved to device storage, so they hold only JSON values. */
export type RootStackParamList = {
  Welcome: undefined;
  EmailEntry: {intent: AuthIntent};
  CodeEntry: {intent: AuthIntent; email: string; challengeId: string};
  ProfileSetup: undefined;
  LegalDocument: {documentId: LegalDocumentId};

  Explore: NavigatorScreenParams<ExploreTabParamList> | undefined;
  CityPicker: undefined;
  AvailabilityMatch: {category: Category};

  PlanForm: PlanFormSource | undefined;
  /** `isMeetingPoint` saves the place to `planId` at once, instead of to the form's draft. */
  PlacePicker: PlanFormSource & {isMeetingPoint?: boolean};
  PlanDetail: {planId: string; action?: 'leave' | 'ask'};
  Attendees: {planId: string};
  Invitation: {token: string};

  Chats: undefined;
  Chat: {planId: string};
  Notifications: undefined;
  PhotoViewer: {uri: string};

  People: undefined;
  Profile: {userId: string};
  EditProfile: undefined;
  Group: {groupId: string};
  GroupMembers: {groupId: string};
  Settings: undefined;
  NearbyAlerts: undefined;
  BlockedPeople: undefined;
  RecentPeople: undefined;
  About: undefined;
  ModerationQueue: undefined;
  ModerationReport: {reportId: string};
  ModerationLog: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

/** The first entry of a navigator's registry is its initial screen. */
export type ScreenRegistry = {
  [Name in RouteName]?: {
    component: React.ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
