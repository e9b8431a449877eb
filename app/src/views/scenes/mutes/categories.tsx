import type { Mute } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryChoices, type LabelledCategory } from '~/hooks/categories';
import { useToggleMute } from '~/hooks/mutes';
import { Card } from '~/views/components/card';
import { Chip } from '~/views/components/chip';
import { Text } from '~/views/components/text';
import { ChipRow } from './chip-row';

function CategoryChip({
  id,
  label,
  mute,
}: LabelledCategory & { mute: Mute | undefined }): ReactNode {
  const { run } = useToggleMute({ kind: 'category', value: id }, mute);
  return <Chip label={label} selected={!!mute} onPress={() => run()} />;
}

export function MutedCategories({ mutes }: { mutes: Mute[] }): ReactNode {
  const { t } = useTranslation();
  const categories = useCategoryChoices(mutes.map(({ value }) => value));
  return (
    <Card>
      <Text heading size="title">
        {t('Muted categories')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t('Topics in the categories that you tick are left out of Home and Pulse.')}
      </Text>
      <ChipRow label={t('Muted categories')}>
        {categories.map((category) => (
          <CategoryChip
            key={category.id}
            {...category}
            mute={mutes.find(({ value }) => value === category.id)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
