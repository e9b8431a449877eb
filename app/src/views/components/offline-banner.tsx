import { notifyManager } from '@tanstack/react-query';
import moment from 'moment';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '~/lib/connectivity';
import { queryClient } from '~/lib/query-client';
import { lastUpdatedAt } from '~/lib/stored-cache';
import { space, themedStyles } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

function watchCache(onChange: () => void): () => void {
  // Deferred, because the cache also changes while other components render.
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function LastUpdate(): ReactNode {
  const { t } = useTranslation();
  const updatedAt = useSyncExternalStore(watchCache, lastUpdatedAt);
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
