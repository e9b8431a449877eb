import { heldWordSchema, limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSetting } from './list-setting';
import { SettingsScreen } from './settings-screen';

export function HeldWordsScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsScreen>
      {({ heldWords }) => (
        <ListSetting
          list="heldWords"
          items={heldWords}
          itemSchema={heldWordSchema}
          words={{
            title: t('Held words'),
            explanation: t(
              'A new topic or comment with one of these waits in the queue until you dismiss it. Only moderators can see this list.',
            ),
            field: t('Words or phrases'),
            add: t('Hold these words'),
            summary: t('{{used}} of {{max}} words', {
              used: heldWords.length,
              max: limits.heldWords,
            }),
          }}
        />
      )}
    </SettingsScreen>
  );
}
