import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseTopic, type TopicOutline } from '~/hooks/topics';
import { isClosed } from '~/hooks/topics/deadline';
import { useClock } from '~/lib/clock';
import { useUser } from '~/store/credentials';
import { Button } from '~/views/components/button';
import { confirm } from '~/views/components/confirm';
import { InlineMessage } from '~/views/components/inline-message';

/** Offered to the author of an open topic. */
export function CloseEarly({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const closed = useClock((now) => isClosed(topic, now));
  const { run, busy, problem } = useCloseTopic(topic.id);
  if (closed || user?.id !== topic.authorId) return null;

  const close = async (): Promise<void> => {
    const question = {
      title: t('Close this topic now?'),
      message: t('Voting ends and everyone can see the results. This cannot be undone.'),
      action: t('Close now'),
    };
    if (await confirm(question)) run();
  };

  return (
    <>
      <Button
        writes
        kind="plain"
        icon="lock-closed-outline"
        label={t('Close early')}
        busy={busy}
        onPress={() => void close()}
      />
      <InlineMessage message={problem} />
    </>
  );
}
