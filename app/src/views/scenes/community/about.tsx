import { limits, type Community } from '@live-topic-voting/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveCommunity } from '~/hooks/moderation/settings';
import { showToast } from '~/lib/toast';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { useDiscardQuestion } from '~/views/components/use-discard-question';
import { SettingsScreen } from './settings-screen';

type FieldName = 'name' | 'about' | 'rules' | 'contactEmail';
type Edits = Partial<Record<FieldName, string>>;

const asSaved = (text: string | null | undefined): string | null => text?.trim() || null;

function AboutForm({ saved }: { saved: Community }): ReactNode {
  const { t } = useTranslation();
  // Only what was edited is sent, so that another owner's change to the rest stands.
  const [edits, setEdits] = useState<Edits>({});
  const edited = Object.entries(edits) as [FieldName, string][];
  const form = useSaveCommunity({
    entered: [edits],
    onDone(_, sent) {
      const isUnsent = ([name, text]: [string, string]): boolean =>
        asSaved(text) !== sent[name as FieldName];
      setEdits((now) => Object.fromEntries(Object.entries(now).filter(isUnsent)));
      showToast(t('Changes saved'));
    },
  });
  const save = (): void =>
    form.run(Object.fromEntries(edited.map(([name, text]) => [name, asSaved(text)])));
  useDiscardQuestion(
    edited.some(([name, text]) => asSaved(text) !== saved[name]),
    t('Discard your changes?'),
  );

  const field = (
    name: FieldName,
  ): Pick<ComponentProps<typeof Input>, 'value' | 'onChangeText' | 'error'> => ({
    value: edits[name] ?? saved[name] ?? '',
    onChangeText: (text) => setEdits((now) => ({ ...now, [name]: text })),
    error: form.errorOf(name),
  });

  return (
    <>
      <Card>
        <Input
          {...field('name')}
          label={t('Name')}
          hint={t('Shown on Home, in sign-in emails and on shared links.')}
          limit={limits.communityName.max}
        />
        <Input
          {...field('about')}
          label={t('A line about it')}
          hint={t('Shown on Sign-in and in Profile.')}
          limit={limits.communityAbout.max}
          multiline
        />
        <Input
          {...field('rules')}
          label={t('Rules')}
          hint={t('Shown at sign-up, in Profile and to anyone who reports something.')}
          limit={limits.communityRules.max}
          multiline
          style={{ minHeight: 120 }}
        />
        <Input
          {...field('contactEmail')}
          label={t('Contact address')}
          hint={t('Anyone can see it. A suspended member is told to write to it.')}
          onSubmitEditing={save}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <InlineMessage message={form.problem} />
      <Button writes label={t('Save changes')} busy={form.busy} onPress={save} />
    </>
  );
}

export function AboutScene(): ReactNode {
  return <SettingsScreen ownersOnly>{(saved) => <AboutForm saved={saved} />}</SettingsScreen>;
}
