import { limits, type NewTopic } from '@live-topic-voting/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { useCategoryChoices, useDefaultCategoryId } from '~/hooks/categories';
import { useFreshCommunity } from '~/hooks/community';
import { space, useTheme } from '~/lib/theme';
import { checkDraft, hasWriting } from '~/hooks/publishing/draft';
import type { Draft } from '~/store/topic-draft';
import { Button } from '../button';
import { Card } from '../card';
import { confirm } from '../confirm';
import { InlineMessage } from '../inline-message';
import { Input } from '../input';
import { ScrollScreen } from '../screen';
import { Select } from '../select';
import { DurationField } from './duration-field';
import { FormatField } from './format-field';
import { OptionsField, type OptionsHandle } from './options-field';
import { TypeFields } from './type-fields';

export interface DraftFormProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
  formats: readonly Draft['format'][];
  /** What the author should know before writing. */
  notices?: ReactNode;
  /** Translated. What came of the last try, if the draft outlived it. The form scrolls up to it. */
  news?: string;
  /** More above the button. `topic` is undefined while the form is not valid. */
  children?: (topic: NewTopic | undefined) => ReactNode;
  submitLabel: string;
  busy: boolean;
  /** Translated. Why the last try failed. */
  problem: string | undefined;
  onSubmit: (topic: NewTopic) => void;
  /** Offers "Discard draft". */
  onDiscard?: () => void;
}

/** A whole screen of a question's fields, which submits only what is valid. */
export function DraftForm({
  draft,
  onChange: edit,
  formats,
  notices,
  news,
  children,
  submitLabel,
  busy,
  problem,
  onSubmit,
  onDiscard,
}: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  useFreshCommunity();
  const categories = useCategoryChoices([draft.categoryId]);
  const defaultCategory = useDefaultCategoryId();
  const scroller = useRef<ScrollView>(null);
  const titleInput = useRef<TextInput>(null);
  const descriptionInput = useRef<TextInput>(null);
  const optionsField = useRef<OptionsHandle>(null);
  const optionsTop = useRef(0);
  const [tried, setTried] = useState(false);
  const { topic, errors } = checkDraft(draft, defaultCategory);

  useEffect(() => {
    if (news) scroller.current?.scrollTo({ y: 0, animated: !reduceMotion });
  }, [news, reduceMotion]);

  const goToFirstError = (): void => {
    if (errors.title) titleInput.current?.focus();
    else if (errors.description) descriptionInput.current?.focus();
    else optionsField.current?.focusFault(errors);
    const y = errors.title || errors.description ? 0 : optionsTop.current;
    scroller.current?.scrollTo({ y, animated: !reduceMotion });
  };

  const submit = (): void => {
    setTried(true);
    if (!topic) goToFirstError();
    else onSubmit(topic);
  };

  const discard = async (): Promise<void> => {
    const question = {
      title: t('Discard this draft?'),
      message: t('What you have written will be lost.'),
      action: t('Discard'),
    };
    if (!(await confirm(question))) return;
    onDiscard?.();
    setTried(false);
  };

  /** Nothing is called wrong before the first try. */
  const errorOf = (field: string): string | undefined => {
    const message = errors[field];
    return tried && message ? t(message) : undefined;
  };

  return (
    <ScrollScreen ref={scroller}>
      <View
        style={styles.top}
        onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.height)}
      >
        {notices}
        {!!news && (
          <Card>
            <InlineMessage tone="note" message={news} />
          </Card>
        )}
        <Card>
          <Input
            ref={titleInput}
            label={t('Question')}
            placeholder={t('What do you want to ask?')}
            value={draft.title}
            onChangeText={(title) => edit({ title })}
            limit={limits.title.max}
            error={errorOf('title')}
            multiline
            scrollEnabled={false}
            returnKeyType="next"
            onSubmitEditing={() => descriptionInput.current?.focus()}
          />
          <Input
            ref={descriptionInput}
            label={t('Description')}
            placeholder={t('Optional')}
            value={draft.description}
            onChangeText={(description) => edit({ description })}
            limit={limits.description.max}
            error={errorOf('description')}
            multiline
            scrollEnabled={false}
          />
        </Card>
      </View>
      <Card>
        <OptionsField
          ref={optionsField}
          draft={draft}
          onChange={(options) => edit({ options })}
          errorOf={errorOf}
        />
      </Card>
      <Card>
        <FormatField
          formats={formats}
          value={draft.format}
          onChange={(format) => edit({ format })}
        />
        <TypeFields draft={draft} onChange={edit} />
        <Select
          label={t('Category')}
          choices={categories.map(({ id, label, retired }) => ({
            value: id,
            label: retired ? t('{{category}} (retired)', { category: label }) : label,
          }))}
          value={draft.categoryId ?? defaultCategory}
          onChange={(categoryId) => edit({ categoryId })}
        />
        <DurationField
          minutes={draft.durationMinutes}
          onChange={(durationMinutes) => edit({ durationMinutes })}
        />
      </Card>
      {children?.(topic)}
      <InlineMessage message={problem} />
      <Button writes label={submitLabel} busy={busy} onPress={submit} />
      {onDiscard && hasWriting(draft) && !busy && (
        <Button kind="plain" label={t('Discard draft')} onPress={() => void discard()} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.sm } });
