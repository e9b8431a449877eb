import type { Mute } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryIds } from '~/hooks/categories';
import { useAddMute, useRemoveMute } from '~/hooks/mutes';
import { useWhenOnline } from '~/hooks/when-online';
import { errorMessage } from '~/lib/http/api-error';
import { categoryLabel } from '~/lib/topics/labels';
import { Card } from '~/views/components/card';
import { Chip } from '~/views/components/chip';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { ChipRow } from './chip-row';

export function MutedCategories({ mutes }: { mutes: Mute[] }): ReactNode {
  const { t } = useTranslation();
  const categoryIds = useCategoryIds();
  const whenOnline = useWhenOnline();
  const add = useAddMute();
  const remove = useRemoveMute();
  const [problem, setProblem] = useState<string>();

  const toggle = (value: string): void => {
    setProblem(undefined);
    const mute = mutes.find((held) => held.value === value);
    const change = mute
      ? remove.mutateAsync(mute.id)
      : add.mutateAsync({ kind: 'category', value });
    change.catch((error: unknown) => setProblem(errorMessage(error)));
  };

  return (
    <Card>
      <Text heading size="title">
        {t('Muted categories')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t('Topics in the categories that you tick are left out of Home and Pulse.')}
      </Text>
      <InlineMessage message={problem} />
      <ChipRow label={t('Muted categories')}>
        {categoryIds.map((id) => (
          <Chip
            key={id}
            label={categoryLabel(t, id)}
            selected={mutes.some(({ value }) => value === id)}
            onPress={() => whenOnline(() => toggle(id))}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
