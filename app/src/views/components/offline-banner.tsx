import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastUpdatedAt } from '~/hooks/cache/last-updated';
import { useOnline } from '~/lib/connectivity';
import { space, themedStyles } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

function LastUpdate(): ReactNode {
  const { t } = useTranslation();
  const updatedAt = useLastUpdatedAt();
  if (updatedAt === undefined) return null;
  const time = moment(updatedAt);
  return (
    <Text size="secondary" color="warnText">
      {t('Last updated {{time}}', {
        time: time.format(time.isSame(moment(), 'day') ? 'LT' : 'lll'),
      })}
    </Text>
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warnText" />
      <Text size="secondary" bold color="warnText">
        {t('Offline')}
      </Text>
      <LastUpdate />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
    padding: space.sm,
    backgroundColor: colors.warnBg,
  },
}));
