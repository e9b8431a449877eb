import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { useCommunity } from '~/store/community';
import { ActivityBell } from '~/views/components/activity-bell';
import { IconButton } from '~/views/components/icon-button';
import { Logo } from '~/views/components/logo';

function Actions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <ActivityBell />
      <IconButton
        icon="search"
        color="onChrome"
        label={t('Search')}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: space.md },
  // A long name gives way to the buttons.
  name: { flex: 1, marginStart: 0 },
  besideName: { flexGrow: 0, flexBasis: 'auto' },
  actions: { flexDirection: 'row', paddingEnd: space.xs },
});

const controls: BottomTabNavigationOptions = {
  headerLeft: () => <Logo />,
  headerLeftContainerStyle: styles.logo,
  headerRight: () => <Actions />,
};

/** Home is headed by the community's name, once it has one. */
export function useHomeHeader(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const name = useCommunity((community) => community.name);
  if (!name) return { ...controls, title: t('Home') };
  return {
    ...controls,
    title: name,
    tabBarLabel: t('Home'),
    headerTitleAlign: 'left',
    headerTitleContainerStyle: styles.name,
    headerRightContainerStyle: styles.besideName,
  };
}
