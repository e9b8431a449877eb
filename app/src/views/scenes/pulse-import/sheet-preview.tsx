import type { ImportedQuestion } from '@live-topic-voting/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useImportSheet,
  useSheetPreview,
  type RowProblems,
  type Sheet,
} from '~/hooks/pulse-import';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/column';
import { InlineMessage } from '~/views/components/inline-message';
import { LoadState } from '~/views/components/load-state';
import { Screen, useBottomInset } from '~/views/components/screen';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { useRowOrder } from '~/views/components/use-row-order';
import { ProblemCard, QuestionCard } from './rows';
import { Summary } from './summary';

interface Props {
  sheet: Sheet;
  onChange: (sheet: Sheet | undefined) => void;
  onImported: (count: number) => void;
}

/** Each question as members will meet it, or else each problem. */
export function SheetPreview({ sheet, onChange, onImported }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowRef = useRowOrder();
  const bottomInset = useBottomInset();
  const preview = useSheetPreview(sheet);
  const importing = useImportSheet({
    entered: [sheet],
    onDone: (count) => count !== undefined && onImported(count),
  });
  const { questions = [], problems = [] } = preview.data ?? {};
  const count = questions.filter(({ alreadyScheduled }) => !alreadyScheduled).length;

  return (
    <Screen>
      <FlashList<ImportedQuestion | RowProblems>
        data={[...problems, ...questions]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => (
          <Column ref={rowRef} style={styles.cell}>
            {'causes' in item ? <ProblemCard {...item} /> : <QuestionCard question={item} />}
          </Column>
        )}
        ListHeaderComponent={
          <Column style={[styles.cell, styles.header]}>
            <Summary sheet={sheet} reading={preview.data} onChange={onChange} />
            {!preview.data && <LoadState query={preview} skeleton={<TopicCardsSkeleton />} />}
          </Column>
        }
        contentContainerStyle={{ paddingBottom: bottomInset + space.sm }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {count > 0 && (
        <View style={[styles.bar, { paddingBottom: bottomInset }]}>
          <Column style={styles.action}>
            <InlineMessage message={importing.problem} />
            <Button
              writes
              label={t('Schedule {{count, number}} questions', { count })}
              busy={importing.busy}
              onPress={() => importing.run(sheet)}
            />
          </Column>
        </View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { paddingHorizontal: space.sm, paddingTop: space.sm },
  header: { gap: space.sm },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  action: { padding: space.sm, gap: space.sm },
}));
