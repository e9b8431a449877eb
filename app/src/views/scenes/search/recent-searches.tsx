import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { forgetSearch, forgetSearches, useRecentSearches } from '~/store/recent-searches';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { IconButton } from '~/views/components/icon-button';
import { ListRow, SectionLabel } from '~/views/components/list-row';

export function RecentSearches({ onChoose }: { onChoose: (search: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { searches } = useRecentSearches();
  if (searches.length === 0)
    return (
      <EmptyState
        icon="search-outline"
        title={t('Find a question')}
        hint={t('Search looks through every topic’s question, description and options.')}
      />
    );

  return (
    <>
      <SectionLabel>{t('Recent searches')}</SectionLabel>
      {searches.map((search) => (
        <View key={search} style={styles.row}>
          <View style={styles.search}>
            <ListRow
              icon="time-outline"
              label={search}
              navigates={false}
              onPress={() => onChoose(search)}
            />
          </View>
          <View style={styles.remove}>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('Remove {{name}}', { name: search })}
              onPress={() => forgetSearch(search)}
            />
          </View>
        </View>
      ))}
      <Button kind="plain" label={t('Clear recent searches')} onPress={forgetSearches} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  search: { flex: 1 },
  remove: {
    justifyContent: 'center',
    paddingEnd: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));
