import { limits } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LabelledCategory } from '~/hooks/categories';
import { useChangeCategory } from '~/hooks/categories/editing';
import { space } from '~/lib/theme';
import { useActionSheet } from '~/views/components/action-sheet';
import { Button } from '~/views/components/button';
import { FullRow } from '~/views/components/full-row';
import { IconButton } from '~/views/components/icon-button';
import { Input } from '~/views/components/input';
import { Category } from '~/views/components/topic/category';

interface Props {
  category: LabelledCategory;
}

function Rename({ category, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(category.label);
  const form = useChangeCategory({ entered: [typed], onDone: onClose });
  // A translation that is saved unchanged would become the name in every language.
  const save = (): void =>
    typed === category.label ? onClose() : form.run({ categoryId: category.id, name: typed });
  return (
    <FullRow>
      <Input
        label={t('New name for {{category}}', { category: category.label })}
        hint={t('Its topics take the new name, which is not translated.')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        limit={limits.categoryName.max}
        error={form.errorOf('name') ?? form.problem}
        autoFocus
      />
      <View style={styles.controls}>
        <Button small kind="plain" label={t('Cancel')} onPress={onClose} />
        <Button small writes label={t('Rename')} busy={form.busy} onPress={save} />
      </View>
    </FullRow>
  );
}

export function CategoryRow({
  category,
  position,
  last,
}: Props & { position: number; last: number }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useActionSheet();
  const [renaming, setRenaming] = useState(false);
  const { run } = useChangeCategory();
  if (renaming) return <Rename category={category} onClose={() => setRenaming(false)} />;

  const { id: categoryId, label } = category;
  const moveTo = (to: number) => (): void => run({ categoryId, position: to });
  const showActions = (): void =>
    openSheet(label, [
      { label: t('Rename'), onPress: () => setRenaming(true) },
      ...(position > 0 ? [{ label: t('Move to the top'), onPress: moveTo(0) }] : []),
      { label: t('Retire'), destructive: true, onPress: () => run({ categoryId, retired: true }) },
    ]);
  return (
    <FullRow style={styles.row}>
      <Category id={categoryId} />
      <View style={[styles.controls, styles.snug]}>
        <IconButton
          icon="arrow-up"
          label={t('Move {{category}} up', { category: label })}
          disabled={position === 0}
          onPress={moveTo(position - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('Move {{category}} down', { category: label })}
          disabled={position === last}
          onPress={moveTo(position + 1)}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('More for {{category}}', { category: label })}
          onPress={showActions}
        />
      </View>
    </FullRow>
  );
}

export function RetiredRow({ category: { id, label } }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useChangeCategory();
  return (
    <FullRow style={styles.row}>
      <Category id={id} />
      <Button
        writes
        small
        kind="plain"
        label={t('Bring back')}
        aria-label={t('Bring back {{category}}', { category: label })}
        busy={busy}
        style={styles.snug}
        onPress={() => run({ categoryId: id, retired: false })}
      />
    </FullRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingEnd: space.xs,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', marginStart: 'auto' },
  // Buttons are higher than the name, and would double the row's padding.
  snug: { marginVertical: -space.sm },
});
