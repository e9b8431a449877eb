import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '~/lib/connectivity';
import { space, themedStyles } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warnText" />
      <Text size="secondary" bold color="warnText">
        {t('Offline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.warnBg,
  },
}));
