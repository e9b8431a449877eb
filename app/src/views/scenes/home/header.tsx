import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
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
  actions: { flexDirection: 'row', paddingEnd: space.xs },
});

export const homeHeader: BottomTabNavigationOptions = {
  headerLeft: () => <Logo />,
  headerLeftContainerStyle: styles.logo,
  headerRight: () => <Actions />,
};
