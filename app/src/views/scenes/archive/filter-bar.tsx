import {
  archiveRanges,
  archiveSegments,
  type ArchiveRange,
  type ArchiveSegment,
} from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, useTheme } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { Segments } from '~/views/components/segments';
import { Select } from '~/views/components/select';

export interface Filters {
  segment: ArchiveSegment;
  range: ArchiveRange;
  /** Applies to Saved only. */
  unvoted: boolean;
}

interface Props {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const styles = useStyles();
  const segments = { joined: t('Joined'), saved: t('Saved') };
  const rangeLabel = (range: ArchiveRange): string =>
    range === 'all' ? t('All time') : t('{{count}} days', { count: Number(range) });

  return (
    <View style={styles.band}>
      <Column style={[styles.controls, !stacked && styles.row]}>
        <View style={!stacked && styles.segments}>
          <Segments
            label={t('Archive')}
            choices={archiveSegments.map((value) => ({ value, label: segments[value] }))}
            value={filters.segment}
            onChange={(segment) => onChange({ segment })}
          />
        </View>
        <View style={!stacked && styles.range}>
          <Select
            hideLabel
            label={t('Date filter')}
            choices={archiveRanges.map((value) => ({ value, label: rangeLabel(value) }))}
            value={filters.range}
            onChange={(range) => onChange({ range })}
          />
        </View>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  controls: { padding: space.sm, gap: space.sm },
  // From the top, because on iOS the picker unfolds downwards.
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  segments: { flex: 4, paddingTop: 2 },
  range: { flex: 3 },
}));
