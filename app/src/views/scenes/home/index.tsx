import { feedViews } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabSceneProps } from '~/lib/nav/routes';
import { requireSignIn } from '~/hooks/session/sign-in-gate';
import { space, themedStyles } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { Screen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { CreateButton } from './create-button';
import { Feed } from './feed';

export function HomeScene({ navigation, route }: TabSceneProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The parameter can come from a link, so it may name no view.
  const view = feedViews.find((known) => known === route.params?.view) ?? 'new';
  const create = (): void => requireSignIn(() => navigation.navigate('Create'));
  const labels = {
    new: t('New'),
    live: t('Live'),
    trend: t('Trend'),
    popular: t('Popular'),
    debate: t('Debate'),
    battle: t('Battle'),
  };

  return (
    <Screen>
      <View style={styles.band}>
        <Column style={styles.views}>
          <Segments
            label={t('Views')}
            choices={feedViews.map((value) => ({ value, label: labels[value] }))}
            value={view}
            onChange={(chosen) => navigation.setParams({ view: chosen })}
          />
        </Column>
      </View>
      <Feed key={view} view={view} onCreate={create} />
      <CreateButton onPress={create} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  views: { padding: space.sm },
}));
