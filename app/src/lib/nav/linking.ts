import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { serverUrl } from '~/lib/server-url';
import type { StackRoutes } from './routes';

/** Where the server serves the web build. */
const webBase = '/app';

export function linkingOptions(): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL('/'), 'livetopicvoting://', serverUrl()],
    config: {
      // A linked screen opens above the tabs, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Onboarding: 'welcome',
        Tabs: { screens: { Home: '', Pulse: 'pulse', Archive: 'archive', Profile: 'profile' } },
        Topic: { path: 'topic/:id', alias: ['t/:id'] },
        Comments: 'topic/:topicId/comments',
        Create: 'create',
        SignIn: 'sign-in',
        Report: 'report/:targetType/:targetId',
        Moderation: 'moderation',
        PulseSchedule: 'moderation/pulse',
        PulseComposer: 'moderation/pulse/new',
        Mutes: 'mutes',
        MyTopics: 'my-topics',
        Language: 'language',
      },
    },
    getStateFromPath: (path, options) =>
      getStateFromPath(path.replace(new RegExp(`^/?${webBase.slice(1)}\\b`), ''), options),
    getPathFromState: (state, options) =>
      (Platform.OS === 'web' ? webBase : '') + getPathFromState(state, options),
  };
}
