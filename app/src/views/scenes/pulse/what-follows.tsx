import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CurrentQuestion } from '~/hooks/pulse';
import { radius, space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Text } from '~/views/components/text';
import { CaughtUp } from './caught-up';

/** Under a finished question: the next one's title, or that there is none, if that is known. */
export function WhatFollows({ query, upNext, others, isConfirmed }: CurrentQuestion): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (upNext) {
    return (
      <View accessible style={styles.box}>
        <Text size="meta" bold color="info">
          {t('Up next')}
        </Text>
        <Text bold>{upNext.title}</Text>
      </View>
    );
  }
  if (others > 0) return null;
  if (isConfirmed) return <CaughtUp inline nextAt={query.data?.nextAt} />;
  if (!query.isError) return null;
  return (
    <View style={[styles.box, styles.failed]}>
      <Text center>{t('Could not check for more questions')}</Text>
      <Button
        small
        kind="secondary"
        label={t('Retry')}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { gap: 2, padding: space.md, borderRadius: radius.card, backgroundColor: colors.page },
  failed: { gap: space.sm, alignItems: 'center' },
}));
