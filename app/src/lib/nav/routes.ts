import type { Block, FeedView, ReportReason, TargetRef } from '@live-topic-voting/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: { view?: FeedView } | undefined;
  Pulse: undefined;
  Archive: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Topic: { id: string };
  Comments: { topicId: string; commentId?: string };
  Activity: undefined;
  HiddenPosts: undefined;
  Create: undefined;
  SignIn: undefined;
  /** With the target's author if they can be blocked, and the reason if it has been chosen. */
  Report: TargetRef & Partial<Block> & { reason?: ReportReason };
  Moderation: undefined;
  Community: undefined;
  CommunityAbout: undefined;
  Categories: undefined;
  Domains: undefined;
  Moderators: undefined;
  HeldWords: undefined;
  Usage: undefined;
  Member: { userId: string };
  /** With commas between, as a link holds them. */
  Suspend: { userIds: string };
  PulseSchedule: undefined;
  PulseComposer: undefined;
  PulseImport: undefined;
  PulseReword: { id: string };
  PulsePast: undefined;
  Mutes: undefined;
  Blocks: undefined;
  MyTopics: undefined;
  Passkeys: undefined;
  Language: undefined;
};

export type SceneProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabSceneProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // React Navigation reads this global to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
