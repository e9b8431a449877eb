import type { Mute } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryIds } from '~/hooks/categories';
import { useToggleMute } from '~/hooks/mutes';
import { categoryLabel } from '~/hooks/topics/labels';
import { Card } from '~/views/components/card';
import { Chip } from '~/views/components/chip';
import { Text } from '~/views/components/text';
import { ChipRow } from './chip-row';

function CategoryChip({ id, mute }: { id: string; mute: Mute | undefined }): ReactNode {
  const { t } = useTranslation();
  const { run } = useToggleMute({ kind: 'category', value: id }, mute);
  return <Chip label={categoryLabel(t, id)} selected={!!mute} onPress={() => run()} />;
}

export function MutedCategories({ mutes }: { mutes: Mute[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text heading size="title">
        {t('Muted categories')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t('Topics in the categories that you tick are left out of Home and Pulse.')}
      </Text>
      <ChipRow label={t('Muted categories')}>
        {useCategoryIds().map((id) => (
          <CategoryChip key={id} id={id} mute={mutes.find(({ value }) => value === id)} />
        ))}
      </ChipRow>
    </Card>
  );
}
