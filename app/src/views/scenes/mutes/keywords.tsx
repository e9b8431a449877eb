import { limits, newMuteSchema, type Mute } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMute, useRemoveMute } from '~/hooks/mutes';
import { useWhenOnline } from '~/hooks/when-online';
import { errorMessage } from '~/lib/http/api-error';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { RemovableChip } from '~/views/components/chip';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';
import { ChipRow } from './chip-row';

export function MutedKeywords({ mutes }: { mutes: Mute[] }): ReactNode {
  const { t } = useTranslation();
  const whenOnline = useWhenOnline();
  const add = useAddMute();
  const remove = useRemoveMute();
  const [keyword, setKeyword] = useState('');
  const [problem, setProblem] = useState<string>();

  const mute = (): void => {
    const { data, error } = newMuteSchema.safeParse({ kind: 'keyword', value: keyword });
    const invalid = error?.issues[0]?.message;
    setProblem(invalid && t(invalid));
    if (!data) return;
    add.mutate(data, {
      onSuccess: () => setKeyword((typed) => (typed === keyword ? '' : typed)),
      onError: (failure) => setProblem(errorMessage(failure)),
    });
  };

  return (
    <Card>
      <Text heading size="title">
        {t('Muted keywords')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t('Topics with these words are left out of Home and Pulse, and comments are collapsed.')}
      </Text>
      <Input
        label={t('Keyword')}
        value={keyword}
        onChangeText={setKeyword}
        onSubmitEditing={() => whenOnline(mute)}
        limit={limits.keyword.max}
        error={problem}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <Button writes label={t('Mute keyword')} busy={add.isPending} onPress={mute} />
      <InlineMessage message={remove.error && errorMessage(remove.error)} />
      {mutes.length > 0 && (
        <ChipRow label={t('Muted keywords')}>
          {mutes.map(({ id, value }) => (
            <RemovableChip
              key={id}
              label={value}
              onRemove={() => whenOnline(() => remove.mutate(id))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
