import { limits, reportReasons, textLength, type MemberRecord } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecide } from '~/hooks/moderation/decide';
import { useCommunitySettings } from '~/hooks/moderation/settings';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Field } from '~/views/components/field';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { SwitchRow } from '~/views/components/list-row';
import { MemberSummary } from '~/views/components/moderation/member-summary';
import { lengthLabel } from '~/views/components/moderation/suspension';
import { reasonLabel } from '~/views/components/report/reasons';
import { Segments } from '~/views/components/segments';
import { useDiscardQuestion } from '~/views/components/use-discard-question';

const hoursOf = { day: 24, week: 7 * 24, untilLifted: null };
const lengths = ['day', 'week', 'untilLifted'] as const;
const usualReasons = reportReasons.filter((reason) => reason !== 'other');

export function SuspendForm({ records }: { records: MemberRecord[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = records.length === 1 ? records[0]?.suspension : undefined;
  const [reason, setReason] = useState(standing?.reason ?? '');
  // A change of terms must not shorten a suspension unless the moderator chooses that.
  const [length, setLength] = useState<(typeof lengths)[number] | undefined>(
    records.some(({ suspension }) => suspension) ? undefined : 'day',
  );
  const [hideContent, setHideContent] = useState(false);
  const [tried, setTried] = useState(false);
  const [done, setDone] = useState(false);
  const lacksContact = useCommunitySettings().data?.contactEmail === null;

  const chosenReason = usualReasons.find((usual) => reasonLabel(t, usual) === reason);
  const hasReason = textLength(reason) > 0;
  const form = useDecide({
    once: true,
    entered: [reason, length, hideContent],
    onDone: () => setDone(true),
  });
  const hasTyped = hasReason && !chosenReason && reason !== standing?.reason;
  useDiscardQuestion(hasTyped && !done, t('Discard this suspension?'));
  // In an effect, so that the question above has been lifted first.
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const suspend = (): void => {
    setTried(true);
    if (!hasReason || !length) return;
    const terms = { action: 'suspend', reason, hours: hoursOf[length], hideContent } as const;
    form.run(records.map(({ member }) => ({ ...terms, userId: member.id })));
  };

  return (
    <>
      <Card>
        {records.map((record) => (
          <MemberSummary key={record.member.id} record={record} />
        ))}
      </Card>
      <Card>
        <Input
          label={t('Reason')}
          hint={t('The member is shown this.')}
          value={reason}
          onChangeText={setReason}
          limit={limits.decisionReason.max}
          error={tried && !hasReason ? t('Give a reason') : form.errorOf('decisions.0.reason')}
          multiline
        />
        <Segments
          role="radio"
          label={t('Usual reasons')}
          choices={usualReasons.map((value) => ({
            value,
            label: reasonLabel(t, value),
            // Choosing one would replace what was typed.
            disabled: hasTyped,
          }))}
          value={chosenReason}
          onChange={(usual) => {
            setReason(reasonLabel(t, usual));
            if (usual === 'spam') setHideContent(true);
          }}
        />
        <Field label={t('Length')} error={tried && !length ? t('Choose a length') : undefined}>
          <Segments
            role="radio"
            label={t('Length')}
            choices={lengths.map((value) => ({ value, label: lengthLabel(t, hoursOf[value]) }))}
            value={length}
            onChange={setLength}
          />
        </Field>
      </Card>
      <Card flush>
        <SwitchRow
          label={t('Hide everything they posted')}
          detail={t('It stays hidden until a moderator restores it.')}
          value={hideContent}
          onChange={setHideContent}
        />
      </Card>
      {lacksContact && (
        <InlineMessage
          tone="note"
          message={t(
            'No contact address is set, so they will have nobody to write to. Set one under Moderation, Community.',
          )}
        />
      )}
      <InlineMessage message={form.problem} />
      <Button
        writes
        label={t('Suspend {{count, number}} members', { count: records.length })}
        busy={form.busy}
        onPress={suspend}
      />
    </>
  );
}
