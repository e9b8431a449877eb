import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInWatch } from '~/hooks/session/sign-in-gate';
import { resumeSignIn } from '~/hooks/sign-in/progress';
import { linkingOptions } from '~/lib/nav/linking';
import { navigationRef } from '~/lib/nav/navigation-ref';
import type { StackRoutes } from '~/lib/nav/routes';
import { useTheme } from '~/lib/theme';
import { useCommunity } from '~/store/community';
import { useOnboarding } from '~/store/onboarding';
import { IconButton } from '~/views/components/icon-button';
import { ActivityScene, HiddenPostsScene } from '~/views/scenes/activity';
import { BlocksScene } from '~/views/scenes/blocks';
import { CommentsScene } from '~/views/scenes/comments';
import { CreateScene } from '~/views/scenes/create';
import { LanguageScene } from '~/views/scenes/language';
import { MemberScene } from '~/views/scenes/member';
import { ModerationScene } from '~/views/scenes/moderation';
import { MutesScene } from '~/views/scenes/mutes';
import { MyTopicsScene } from '~/views/scenes/my-topics';
import { OnboardingScene } from '~/views/scenes/onboarding';
import { PasskeysScene } from '~/views/scenes/passkeys';
import { PulseComposerScene } from '~/views/scenes/pulse-composer';
import { PulseImportScene } from '~/views/scenes/pulse-import';
import { PulsePastScene } from '~/views/scenes/pulse-past';
import { PulseRewordScene } from '~/views/scenes/pulse-reword';
import { PulseScheduleScene } from '~/views/scenes/pulse-schedule';
import { ReportScene } from '~/views/scenes/report';
import { SearchScene } from '~/views/scenes/search';
import { SignInScene } from '~/views/scenes/sign-in';
import { SuspendScene } from '~/views/scenes/suspend';
import { TopicScene } from '~/views/scenes/topic';
import { communityScreens } from './community-screens';
import { useHeaderOptions } from './header-options';
import { navigationTheme } from './navigation-theme';
import { Tabs } from './tabs';
import { useFocusReturn } from './use-focus-return';

const Stack = createNativeStackNavigator<StackRoutes>();

const home = { routes: [{ name: 'Tabs' }] };

function placeOfLastRouter(): InitialState | undefined {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return state && { routes: state.routes.filter(({ name }) => name !== 'SignIn') };
}

interface Props {
  /** Starts at Home, whatever link the app was opened by. */
  atHome: boolean;
}

export function Router({ atHome }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const headerOptions = useHeaderOptions();
  const onboarded = useOnboarding(({ done }) => done);
  const communityName = useCommunity(({ name }) => name);
  const [linking] = useState(linkingOptions);
  // After a change of account, the last session's router is still mounted, and its place is kept.
  const [initialState] = useState(() => (atHome ? home : placeOfLastRouter()));
  const checkSignIn = useSignInWatch();
  useFocusReturn();

  const containerTheme = useMemo(() => navigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        if (!atHome) resumeSignIn();
        checkSignIn();
      }}
      onStateChange={checkSignIn}
      theme={containerTheme}
      documentTitle={{
        formatter: (options) =>
          [...new Set([options?.title, communityName])].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        // A link opened on first launch is followed once Onboarding is done.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{
          ...headerOptions,
          headerBackButtonDisplayMode: 'minimal',
          animation: theme.reduceMotion ? 'none' : 'default',
        }}
      >
        {onboarded ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              options={{ headerShown: false, title: t('Home') }}
            />
            <Stack.Screen name="Search" component={SearchScene} options={{ title: t('Search') }} />
            <Stack.Screen name="Topic" component={TopicScene} options={{ title: t('Topic') }} />
            <Stack.Screen
              name="Comments"
              component={CommentsScene}
              options={{ title: t('Comments') }}
            />
            <Stack.Screen
              name="Activity"
              component={ActivityScene}
              options={{ title: t('Activity') }}
            />
            <Stack.Screen
              name="HiddenPosts"
              component={HiddenPostsScene}
              options={{ title: t('My hidden posts') }}
            />
            <Stack.Screen
              name="Create"
              component={CreateScene}
              options={{ title: t('Create topic') }}
            />
            <Stack.Screen
              name="Moderation"
              component={ModerationScene}
              options={{ title: t('Moderation') }}
            />
            {communityScreens(t).map(({ name, scene, title }) => (
              <Stack.Screen key={name} name={name} component={scene} options={{ title }} />
            ))}
            <Stack.Screen name="Member" component={MemberScene} options={{ title: t('Member') }} />
            <Stack.Screen
              name="PulseSchedule"
              component={PulseScheduleScene}
              options={{ title: t('Pulse schedule') }}
            />
            <Stack.Screen
              name="PulseComposer"
              component={PulseComposerScene}
              options={{ title: t('New Pulse question') }}
            />
            <Stack.Screen
              name="PulseImport"
              component={PulseImportScene}
              options={{ title: t('Import questions') }}
            />
            <Stack.Screen
              name="PulseReword"
              component={PulseRewordScene}
              options={{ title: t('Reword question') }}
            />
            <Stack.Screen
              name="PulsePast"
              component={PulsePastScene}
              options={{ title: t('Past questions') }}
            />
            <Stack.Screen name="Mutes" component={MutesScene} options={{ title: t('Mutes') }} />
            <Stack.Screen
              name="Blocks"
              component={BlocksScene}
              options={{ title: t('Blocked members') }}
            />
            <Stack.Screen
              name="MyTopics"
              component={MyTopicsScene}
              options={{ title: t('My topics') }}
            />
            <Stack.Screen
              name="Passkeys"
              component={PasskeysScene}
              options={{ title: t('Passkeys') }}
            />
            <Stack.Group
              screenOptions={({ navigation }) => ({
                presentation: 'modal',
                headerLeft: () => (
                  <IconButton
                    icon="close"
                    label={t('Close')}
                    color="onChrome"
                    onPress={() => navigation.goBack()}
                  />
                ),
              })}
            >
              <Stack.Screen
                name="SignIn"
                component={SignInScene}
                options={{ title: t('Sign in') }}
              />
              <Stack.Screen
                name="Report"
                component={ReportScene}
                options={{ title: t('Report') }}
              />
              <Stack.Screen
                name="Suspend"
                component={SuspendScene}
                options={{ title: t('Suspend user') }}
              />
              <Stack.Screen
                name="Language"
                component={LanguageScene}
                options={{ title: t('Language') }}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScene}
            options={{ title: t('Welcome') }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
