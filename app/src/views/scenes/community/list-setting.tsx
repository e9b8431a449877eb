import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAddToList, useRemoveFromList, type SettingList } from '~/hooks/moderation/settings';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { RemovableChip } from '~/views/components/chip';
import { Input } from '~/views/components/input';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { Text } from '~/views/components/text';

interface Props {
  list: SettingList;
  items: string[];
  itemSchema: z.ZodType<string>;
  labelOf?: (item: string) => string;
  /** All already translated. */
  words: Record<'title' | 'explanation' | 'field' | 'add' | 'summary', string>;
}

const itemsIn = (text: string): string[] => text.split(/[,，、\n]/).filter((item) => item.trim());

/** A setting that is a list of short texts, which are typed several at a time and shown as chips. */
export function ListSetting({ list, items, itemSchema, labelOf, words }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<{ text: string; message: string }>();
  const removal = useRemoveFromList(list);
  const addition = useAddToList(list, {
    entered: [typed, items.length],
    onDone: (_, add) => setTyped((now) => (itemsIn(now).join() === add.join() ? '' : now)),
  });

  const add = (): void => {
    const added = itemsIn(typed);
    const [issue] = (added.length > 0 ? added : ['']).flatMap(
      (item) => itemSchema.safeParse(item).error?.issues ?? [],
    );
    if (issue) setRefused({ text: typed, message: issue.message });
    else addition.run(added);
  };
  // A removal sent meanwhile would write back the list without the new items.
  const isAdding = Array.isArray(addition.sending);
  const error = addition.errorOf(list) ?? addition.problem;

  return (
    <Card>
      <Text size="secondary" color="textMuted">
        {words.explanation}
      </Text>
      <Input
        label={words.field}
        hint={t('Put commas or new lines between them.')}
        value={typed}
        onChangeText={setTyped}
        error={refused?.text === typed ? t(refused.message) : error}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button writes label={words.add} busy={addition.busy} onPress={add} />
      {items.length > 0 && (
        <WrappingRow role="group" aria-label={words.title} style={{ rowGap: 0 }}>
          {items.map((item) => (
            <RemovableChip
              key={item}
              label={labelOf?.(item) ?? item}
              onRemove={() => isAdding || removal.run(item)}
            />
          ))}
        </WrappingRow>
      )}
      <Text size="secondary" color="textMuted" center tabular>
        {words.summary}
      </Text>
    </Card>
  );
}
