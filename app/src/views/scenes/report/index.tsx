import { limits, reportReasons, textLength } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSuspended } from '~/hooks/account/suspension';
import { useSendReport } from '~/hooks/reports';
import type { SceneProps } from '~/lib/nav/routes';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { CommunityRules } from '~/views/components/community-rules';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { ListRow } from '~/views/components/list-row';
import { reasonLabel, useAskReason } from '~/views/components/report/reasons';
import { ScrollScreen } from '~/views/components/screen';
import { SuspensionNotice } from '~/views/components/suspension-notice';
import { useDiscardQuestion } from '~/views/components/use-discard-question';
import { ReportSent } from './sent';

export function ReportScene({ navigation, route: { params } }: SceneProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const askReason = useAskReason();
  const { targetType, targetId, userId, handle } = params;
  // The parameters can come from a link, so they may name no reason.
  const [reason, setReason] = useState(reportReasons.find((known) => known === params.reason));
  const [note, setNote] = useState('');
  const [sent, setSent] = useState(false);
  const suspended = useIsSuspended();
  const form = useSendReport({ entered: [reason, note], onDone: () => setSent(true) });

  useDiscardQuestion(textLength(note) > 0 && !sent, t('Discard this report?'));

  if (sent) {
    const author = userId && handle ? { userId, handle } : undefined;
    return (
      <ScrollScreen>
        <ReportSent author={author} onDone={() => navigation.goBack()} />
      </ScrollScreen>
    );
  }

  const send = (): void => {
    if (!reason) askReason(setReason);
    else form.run({ targetType, targetId, reason, note });
  };
  const brokenLink = form.errorOf('targetType') ?? form.errorOf('targetId');

  return (
    <ScrollScreen>
      <SuspensionNotice />
      <Card flush>
        <ListRow
          icon="flag-outline"
          label={t('Reason')}
          value={reason ? reasonLabel(t, reason) : t('Choose a reason')}
          onPress={() => askReason(setReason)}
        />
      </Card>
      <Card>
        <Input
          label={t('Note')}
          placeholder={t('Optional')}
          hint={t('Moderators read the reason and the note. Nobody is told who sent them.')}
          value={note}
          onChangeText={setNote}
          limit={limits.reportNote.max}
          error={form.errorOf('note')}
          multiline
        />
      </Card>
      <InlineMessage message={brokenLink ? t('Not found') : form.problem} />
      <Button
        writes
        label={t('Send report')}
        busy={form.busy}
        disabled={suspended}
        onPress={send}
      />
      <CommunityRules />
    </ScrollScreen>
  );
}
