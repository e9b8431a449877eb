import { limits } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllCategories } from '~/hooks/categories';
import { useAddCategory } from '~/hooks/categories/editing';
import { useFreshCommunity } from '~/hooks/community';
import { showToast } from '~/lib/toast';
import { Button } from '~/views/components/button';
import { FullRow } from '~/views/components/full-row';
import { Input } from '~/views/components/input';
import { SectionLabel } from '~/views/components/list-row';
import { CategoryRow, RetiredRow } from './category-row';
import { SettingsScreen } from './settings-screen';

function NewCategory(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const form = useAddCategory({
    entered: [name],
    onDone(added, sent) {
      setName((now) => (now === sent ? '' : now));
      showToast(t('{{category}} added', { category: added.name }));
    },
  });
  const add = (): void => form.run(name);
  return (
    <FullRow>
      <Input
        label={t('New category')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={add}
        limit={limits.categoryName.max}
        error={form.errorOf('name') ?? form.problem}
      />
      <Button writes label={t('Add category')} busy={form.busy} onPress={add} />
    </FullRow>
  );
}

function Categories(): ReactNode {
  const { t } = useTranslation();
  useFreshCommunity();
  const all = useAllCategories();
  const offered = all.filter(({ retired }) => !retired);
  const retired = all.filter((category) => category.retired);
  return (
    <>
      <NewCategory />
      <SectionLabel>{t('In the order that members see')}</SectionLabel>
      {offered.map((category, position) => (
        <CategoryRow
          key={category.id}
          category={category}
          position={position}
          last={offered.length - 1}
        />
      ))}
      {retired.length > 0 && <SectionLabel>{t('Retired, with their topics kept')}</SectionLabel>}
      {retired.map((category) => (
        <RetiredRow key={category.id} category={category} />
      ))}
    </>
  );
}

export function CategoriesScene(): ReactNode {
  return (
    <SettingsScreen ownersOnly flush>
      {() => <Categories />}
    </SettingsScreen>
  );
}
