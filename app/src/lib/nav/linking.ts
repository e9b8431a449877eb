import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { serverUrl } from '~/lib/server-url';
import type { StackRoutes } from './routes';

export function linkingOptions(): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL(''), serverUrl()],
    config: {
      // The server serves the web build under /app/.
      path: Platform.OS === 'web' ? 'app' : undefined,
      // A linked screen opens above the tabs, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Onboarding: 'welcome',
        Tabs: { screens: { Home: '', Pulse: 'pulse', Archive: 'archive', Profile: 'profile' } },
        Search: 'search',
        Topic: { path: 'topic/:id', alias: ['t/:id'] },
        Comments: 'topic/:topicId/comments',
        Activity: 'activity',
        HiddenPosts: 'activity/hidden',
        Create: 'create',
        SignIn: 'sign-in',
        Report: 'report/:targetType/:targetId',
        Moderation: 'moderation',
        Community: 'moderation/community',
        CommunityAbout: 'moderation/community/about',
        Categories: 'moderation/community/categories',
        Domains: 'moderation/community/domains',
        Moderators: 'moderation/community/moderators',
        HeldWords: 'moderation/community/held-words',
        Usage: 'moderation/community/usage',
        Member: 'moderation/members/:userId',
        Suspend: 'moderation/suspend/:userIds',
        PulseSchedule: 'moderation/pulse',
        PulseComposer: 'moderation/pulse/new',
        PulseImport: 'moderation/pulse/import',
        PulseReword: 'moderation/pulse/reword/:id',
        PulsePast: 'moderation/pulse/past',
        Mutes: 'mutes',
        Blocks: 'blocks',
        MyTopics: 'my-topics',
        Passkeys: 'passkeys',
        Language: 'language',
      },
    },
  };
}
