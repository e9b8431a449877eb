import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recheckConnectivity, useOnline } from '~/lib/connectivity';
import { errorMessage } from '~/lib/http/api-error';
import { space } from '~/lib/theme';
import { EmptyState } from './empty-state';

interface Props {
  query: { error: Error | null; fetchStatus: FetchStatus; refetch: () => unknown };
  skeleton: ReactNode;
}

/** Stands in for a query without data: loading, offline, or failed (as a call is after 15 s). */
export function LoadState({ query, skeleton }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();

  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('Not available without a connection')}
        hint={t('This will load by itself when you are connected again.')}
        action={{ label: t('Retry'), kind: 'secondary', onPress: recheckConnectivity }}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('Could not load this')}
        hint={errorMessage(query.error)}
        action={{ label: t('Retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('Loading')} style={{ gap: space.sm }}>
      {skeleton}
    </View>
  );
}
