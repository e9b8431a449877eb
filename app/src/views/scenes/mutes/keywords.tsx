import { limits, type Mute } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMute, useToggleMute } from '~/hooks/mutes';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { RemovableChip } from '~/views/components/chip';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';
import { ChipRow } from './chip-row';

function KeywordChip({ mute }: { mute: Mute }): ReactNode {
  const { run } = useToggleMute(mute, mute);
  return <RemovableChip label={mute.value} onRemove={() => run()} />;
}

export function MutedKeywords({ mutes }: { mutes: Mute[] }): ReactNode {
  const { t } = useTranslation();
  const [keyword, setKeyword] = useState('');
  const add = useAddMute({
    entered: [keyword, mutes.length],
    onDone: (_, { value }) => setKeyword((typed) => (typed === value ? '' : typed)),
  });
  const mute = (): void => add.run({ kind: 'keyword', value: keyword });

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
        onSubmitEditing={mute}
        limit={limits.keyword.max}
        error={add.errorOf('value') ?? add.problem}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <Button writes label={t('Mute keyword')} busy={add.busy} onPress={mute} />
      {mutes.length > 0 && (
        <ChipRow label={t('Muted keywords')}>
          {mutes.map((muted) => (
            <KeywordChip key={muted.id} mute={muted} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
