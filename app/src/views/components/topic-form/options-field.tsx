import { fieldMessages, limits } from '@live-topic-voting/contract';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { shallow } from 'zustand/shallow';
import { space } from '~/lib/theme';
import { showToast } from '~/lib/toast';
import {
  moveOption,
  nextOptionKey,
  withMarkers,
  writeOption,
  type UnmarkedRow,
} from '~/hooks/publishing/draft';
import { optionLetter } from '~/hooks/topics/labels';
import type { Draft, DraftOption } from '~/store/topic-draft';
import { Button } from '../button';
import { Field } from '../field';
import { IconButton } from '../icon-button';
import { InlineMessage } from '../inline-message';
import { Input } from '../input';
import { OptionDisc } from '../poll/option-disc';

export interface OptionsHandle {
  /** Puts the cursor in the first option that is wrong, or else the first that is empty. */
  focusFault: (errors: Record<string, string | undefined>) => void;
}

interface Props {
  ref: Ref<OptionsHandle>;
  draft: Draft;
  onChange: (options: DraftOption[]) => void;
  errorOf: (field: string) => string | undefined;
}

export function OptionsField({
  ref,
  draft: { options, format },
  onChange,
  errorOf,
}: Props): ReactNode {
  const { t } = useTranslation();
  const inputs = useRef(new Map<number, TextInput | null>());
  const [reordering, setReordering] = useState(false);
  const [addedKey, setAddedKey] = useState<number>();
  const [unmarked, setUnmarked] = useState<UnmarkedRow[]>([]);
  const marked = withMarkers(options, unmarked);
  const most = format === 'battle' ? limits.options.min : limits.options.max;
  const canAdd = options.length < most;

  useImperativeHandle(ref, () => ({
    focusFault(errors) {
      const faulty =
        options.find(({ key }) => errors[`option:${key}`]) ??
        options.find(({ label }) => label.trim() === '') ??
        options.at(-1);
      if (faulty) inputs.current.get(faulty.key)?.focus();
    },
  }));

  const add = (): void => {
    const key = nextOptionKey(options);
    setAddedKey(key);
    onChange([...options, { key, label: '' }]);
  };

  const write = (key: number, text: string): void => {
    const written = writeOption(options, key, text);
    onChange(written.options);
    if (written.unmarked.length > 0) setUnmarked(written.unmarked);
    if (written.leftOut > 0) showToast(t(fieldMessages.tooManyOptions));
  };

  const goOn = (position: number): void => {
    const next = options[position + 1];
    if (next) inputs.current.get(next.key)?.focus();
    else if (canAdd && options[position]?.label) add();
  };

  return (
    <>
      <Field
        label={t('Options')}
        hint={
          options.length > most
            ? t(fieldMessages.battleOptions)
            : t('Paste a list to add several at once.')
        }
        error={errorOf('options')}
      >
        {options.map(({ key, label }, position) => {
          const name = t('Option {{letter}}', { letter: optionLetter(position) });
          const move = (step: number) => () =>
            onChange(moveOption(options, position, position + step));
          return (
            <View key={key} style={styles.row}>
              <View style={styles.beside}>
                <OptionDisc position={position} />
              </View>
              <View style={styles.input}>
                <Input
                  ref={(input) => void inputs.current.set(key, input)}
                  hideLabel
                  label={name}
                  placeholder={name}
                  value={label}
                  onChangeText={(text) => write(key, text)}
                  limit={limits.optionLabel.max}
                  error={errorOf(`option:${key}`)}
                  autoFocus={key === addedKey}
                  // A one-line input would cut off a long option, and flatten a pasted list.
                  multiline
                  scrollEnabled={false}
                  returnKeyType="next"
                  onSubmitEditing={() => goOn(position)}
                />
              </View>
              <View style={styles.beside}>
                {reordering ? (
                  <>
                    <IconButton
                      icon="arrow-up"
                      label={t('Move {{name}} up', { name })}
                      disabled={position === 0}
                      onPress={move(-1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={t('Move {{name}} down', { name })}
                      disabled={position === options.length - 1}
                      onPress={move(1)}
                    />
                  </>
                ) : (
                  options.length > limits.options.min && (
                    <IconButton
                      icon="close"
                      color="textMuted"
                      label={t('Remove {{name}}', { name })}
                      onPress={() => onChange(options.filter((option) => option.key !== key))}
                    />
                  )
                )}
              </View>
            </View>
          );
        })}
      </Field>
      {!shallow(marked, options) && (
        <View style={[styles.buttons, styles.centred]}>
          <InlineMessage tone="note" message={t('List markers removed')} />
          <Button
            small
            kind="plain"
            icon="arrow-undo"
            label={t('Put them back')}
            onPress={() => onChange(marked)}
          />
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          small
          kind="secondary"
          icon="add"
          label={t('Add option')}
          disabled={!canAdd}
          onPress={add}
        />
        <Button
          small
          kind="plain"
          icon={reordering ? 'checkmark' : 'swap-vertical'}
          label={reordering ? t('Done') : t('Reorder')}
          onPress={() => setReordering(!reordering)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  beside: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, marginStart: space.sm },
  centred: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
