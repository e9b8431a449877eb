import { sheetMessages, type ImportedQuestion } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePickSheet, type Reading, type Sheet } from '~/hooks/pulse-import';
import { deviceTimeZone } from '~/lib/calendar';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Field } from '~/views/components/field';
import { InlineMessage } from '~/views/components/inline-message';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';

function Span({ questions }: { questions: ImportedQuestion[] }): ReactNode {
  const { t } = useTranslation();
  const times = questions.map(({ opensAt }) => moment(opensAt));
  const [from, to] = [moment.min(times).format('ll'), moment.max(times).format('ll')];
  const count = questions.filter(({ alreadyScheduled }) => alreadyScheduled).length;
  return (
    <View style={styles.lines}>
      <Text heading size="title">
        {t('{{count, number}} questions', { count: questions.length })}
      </Text>
      <Text>{from === to ? from : t('{{from}} to {{to}}', { from, to })}</Text>
      <Text size="secondary" color="textMuted">
        {t('Times are in {{zone}}', { zone: deviceTimeZone() })}
      </Text>
      {count > 0 && (
        <InlineMessage
          tone="note"
          message={t('{{count, number}} are already scheduled, and stay as they are', { count })}
        />
      )}
    </View>
  );
}

interface Props {
  sheet: Sheet;
  /** Undefined until the server has read it. */
  reading: Reading | undefined;
  onChange: (sheet: Sheet | undefined) => void;
}

/** Which sheet this is, what it comes to, and how to change it. */
export function Summary({ sheet, reading, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const picking = usePickSheet(onChange);
  return (
    <Card>
      <View style={styles.source}>
        <Text bold>{sheet.name ?? t('Pasted cells')}</Text>
        <Button
          small
          kind="secondary"
          label={sheet.name ? t('Choose another file') : t('Edit cells')}
          busy={picking.busy}
          onPress={() => (sheet.name ? picking.run() : onChange(undefined))}
        />
      </View>
      <InlineMessage message={picking.errorOf('file') ?? picking.problem} />
      {(reading?.needsDateOrder || sheet.dateOrder) && (
        <Field label={t('The date 2/3 means')} hint={t(sheetMessages.dateOrder)}>
          <Segments
            role="radio"
            label={t('The date 2/3 means')}
            choices={[
              { value: 'dmy', label: t('2 March') },
              { value: 'mdy', label: t('February 3') },
            ]}
            value={sheet.dateOrder}
            onChange={(dateOrder) => onChange({ ...sheet, dateOrder })}
          />
        </Field>
      )}
      {!!reading?.questions.length && <Span questions={reading.questions} />}
      {!!reading?.problems.length && (
        <InlineMessage message={t('Nothing was scheduled. Fix what is listed, then try again')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  lines: { gap: space.xs },
});
