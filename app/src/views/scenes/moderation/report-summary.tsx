import { reportReasons, type QueueItem, type Report } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayAndTimeLabel } from '~/lib/calendar';
import { useClock } from '~/lib/clock';
import { radius, space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { reasonLabel } from '~/views/components/report/reasons';
import { Text } from '~/views/components/text';

const shownForEachReason = 3;

/** Those with a note go first. */
function mostTelling(reports: Report[]): Report[] {
  const ranked = [...reports].sort((one, other) => Number(!one.note) - Number(!other.note));
  return ranked.slice(0, shownForEachReason);
}

function ReportLine({ report: { createdAt, note } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const when = useClock((now) => dayAndTimeLabel(t, createdAt, now));
  return (
    <WrappingRow style={{ rowGap: 0 }}>
      <Text size="meta" color="textMuted">
        {when}
      </Text>
      {!!note && <Text size="secondary">{note}</Text>}
    </WrappingRow>
  );
}

/** A target's open reports by reason, each with its time and note. */
export function ReportSummary({ item: { reports, reportCount } }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  if (reports.length === 0) return null;

  const byReason = reportReasons
    .map((reason) => ({ reason, given: reports.filter((report) => report.reason === reason) }))
    .filter(({ given }) => given.length > 0);
  const folds = byReason.some(({ given }) => given.length > shownForEachReason);

  return (
    <View style={styles.summary}>
      {byReason.map(({ reason, given }) => (
        <View key={reason}>
          <Text bold size="secondary">
            {`${reasonLabel(t, reason)} · ${t('{{count, number}} reports', { count: given.length })}`}
          </Text>
          {(unfolded ? given : mostTelling(given)).map((report) => (
            <ReportLine key={report.id} report={report} />
          ))}
        </View>
      ))}
      {reportCount > reports.length && (
        <Text size="secondary">
          {t('The first {{shown}} of {{total, number}} reports', {
            shown: reports.length,
            total: reportCount,
          })}
        </Text>
      )}
      {folds && (
        <Button
          small
          kind="plain"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? t('Fewer reports') : t('All reports')}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
  toggle: { alignSelf: 'flex-start', marginVertical: -space.sm, paddingHorizontal: 0 },
}));
