import type { PublishedTopic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublishDraft, type Publisher } from '~/hooks/publishing';
import { DraftForm, type DraftFormProps } from './draft-form';

interface Props extends Pick<DraftFormProps, 'formats' | 'notices' | 'children'> {
  publisher: Publisher;
  /** Runs once the draft has been cleared. */
  onPublished: (topic: PublishedTopic) => void;
  /** In place of "Publish". */
  submitLabel?: string;
}

/** The whole screen for writing a new topic or Pulse question. */
export function TopicForm({ publisher, onPublished, submitLabel, ...form }: Props): ReactNode {
  const { t } = useTranslation();
  const useDraft = publisher.draft;
  const draft = useDraft();
  const { run, busy, reply, problem, clear } = usePublishDraft(publisher, {
    onDone(done) {
      if (!done.draftKept) onPublished(done.topic);
    },
  });
  const discard = (): void => {
    publisher.clearDraft();
    clear();
  };

  return (
    <DraftForm
      {...form}
      draft={draft}
      onChange={(changes) => useDraft.setState(changes)}
      submitLabel={submitLabel ?? t('Publish')}
      busy={busy}
      problem={problem}
      onSubmit={run}
      onDiscard={discard}
      news={
        reply?.draftKept
          ? t(
              '“{{title}}” went through without your later changes. They are kept here, and sending them makes a second question',
              { title: reply.topic.title },
            )
          : undefined
      }
    />
  );
}
