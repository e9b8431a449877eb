import { fieldMessages, heldWordSchema, limits } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldWords, useRemoveHeldWord } from '~/hooks/moderation/settings';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { RemovableChip } from '~/views/components/chip';
import { Input } from '~/views/components/input';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { Text } from '~/views/components/text';

const wordsIn = (text: string): string[] => text.split(/[,，、\n]/).filter((word) => word.trim());

export function HeldWords({ words }: { words: string[] }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refusedText, setRefusedText] = useState<string>();
  const removal = useRemoveHeldWord();
  const addition = useHoldWords({
    entered: [typed, words.length],
    onDone: (_, add) => setTyped((now) => (wordsIn(now).join() === add.join() ? '' : now)),
  });

  const hold = (): void => {
    const add = wordsIn(typed);
    if (add.length > 0 && add.every((word) => heldWordSchema.safeParse(word).success))
      addition.run(add);
    else setRefusedText(typed);
  };
  // A removal sent meanwhile would write back the list without the new words.
  const isAdding = Array.isArray(addition.sending);
  const error = addition.errorOf('heldWords') ?? addition.problem;

  return (
    <Card>
      <Text heading size="title">
        {t('Held words')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t(
          'A new topic or comment with one of these waits in the queue until you dismiss it. Only moderators can see this list.',
        )}
      </Text>
      <Input
        label={t('Words or phrases')}
        hint={t('Put commas or new lines between them.')}
        value={typed}
        onChangeText={setTyped}
        error={refusedText === typed ? t(fieldMessages.keyword) : error}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button writes label={t('Hold these words')} busy={addition.busy} onPress={hold} />
      {words.length > 0 && (
        <>
          <WrappingRow role="group" aria-label={t('Held words')} style={{ rowGap: 0 }}>
            {words.map((word) => (
              <RemovableChip
                key={word}
                label={word}
                onRemove={() => isAdding || removal.run(word)}
              />
            ))}
          </WrappingRow>
          <Text size="secondary" color="textMuted" center tabular>
            {t('{{used}} of {{max}} words', { used: words.length, max: limits.heldWords })}
          </Text>
        </>
      )}
    </Card>
  );
}
