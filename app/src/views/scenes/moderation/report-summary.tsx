import { reportReasons, type Report } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '~/lib/theme';
import { reasonLabel } from '~/views/components/report/reasons';
import { Text } from '~/views/components/text';

/** A target's open reports: how many give each reason, and their notes. */
export function ReportSummary({ reports }: { reports: Report[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (reports.length === 0) return null;

  const byReason = reportReasons
    .map((reason) => ({ reason, given: reports.filter((report) => report.reason === reason) }))
    .filter(({ given }) => given.length > 0);

  return (
    <View style={styles.summary}>
      {byReason.map(({ reason, given }) => (
        <View key={reason}>
          <Text bold size="secondary">
            {`${reasonLabel(t, reason)} · ${t('{{count, number}} reports', { count: given.length })}`}
          </Text>
          {given
            .filter(({ note }) => note)
            .map(({ id, note }) => (
              <Text key={id} size="secondary" color="textMuted">
                {note}
              </Text>
            ))}
        </View>
      ))}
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
}));
