import { usualCategory } from '@live-topic-voting/contract';
import { limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategoryLabel, useOfferedCategories } from '~/hooks/categories';
import { useTemplateFile } from '~/hooks/csv-files';
import { pastedSheet, usePickSheet, type Sheet } from '~/hooks/pulse-import';
import { deviceTimeZone } from '~/lib/calendar';
import { setPastedCells, usePastedCells } from '~/store/pasted-cells';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { ScrollScreen } from '~/views/components/screen';
import { Text } from '~/views/components/text';

function Columns(): ReactNode {
  const { t } = useTranslation();
  const category = useCategoryLabel(usualCategory(useOfferedCategories())?.id ?? '');
  const template = useTemplateFile();
  const columns = [
    [t('date, question'), t('One question in each row')],
    [t('option 1 to option 8'), t('At least two')],
    [t('time'), t('09:00 if empty, in {{zone}}', { zone: deviceTimeZone() })],
    [
      t('category, max choices, hours open'),
      t('If empty: {{category}}, one choice, 24 hours', { category }),
    ],
  ];
  return (
    <Card>
      <Text heading bold>
        {t('Columns')}
      </Text>
      {columns.map(([names, meaning]) => (
        <Text key={names} size="secondary" color="textMuted">
          <Text size="secondary" bold>
            {names}
          </Text>
          {`\n${meaning}`}
        </Text>
      ))}
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('Get the template')}
        busy={template.busy}
        onPress={() => template.run()}
      />
    </Card>
  );
}

/** The two ways to give a sheet, and what it should hold. */
export function Sources({ onChosen }: { onChosen: (sheet: Sheet) => void }): ReactNode {
  const { t } = useTranslation();
  const picking = usePickSheet(onChosen);
  const { cells } = usePastedCells();
  return (
    <ScrollScreen>
      <Card>
        <Text color="textMuted">
          {t(
            'A CSV, TSV or xlsx file of up to {{rows, number}} questions. You see them all before any is scheduled.',
            { rows: limits.sheet.rows },
          )}
        </Text>
        <Button
          icon="document-outline"
          label={t('Choose a file')}
          busy={picking.busy}
          onPress={() => picking.run()}
        />
        <InlineMessage message={picking.errorOf('file') ?? picking.problem} />
        <Input
          label={t('Or paste cells')}
          placeholder={t('Include the row of column names')}
          value={cells}
          onChangeText={setPastedCells}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.cells}
        />
        {!!cells.trim() && (
          <Button
            kind="secondary"
            label={t('Preview')}
            onPress={() => onChosen(pastedSheet(cells))}
          />
        )}
      </Card>
      <Columns />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ cells: { minHeight: 72, maxHeight: 160 } });
