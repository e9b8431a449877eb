import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveCommunity } from '~/hooks/moderation/settings';
import { showToast } from '~/lib/toast';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Input } from '~/views/components/input';

export function ContactAddress({ saved }: { saved: string }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const address = typed ?? saved;
  const form = useSaveCommunity({
    entered: [address],
    onDone(_, { contactEmail }) {
      setTyped((now) => (now?.trim() === (contactEmail ?? '') ? undefined : now));
      showToast(t('Contact address saved'));
    },
  });
  const save = (): void => form.run({ contactEmail: address.trim() || null });

  return (
    <Card>
      <Input
        label={t('Contact address')}
        hint={t('Anyone can see it. A suspended member is told to write to it.')}
        value={address}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={form.errorOf('contactEmail') ?? form.problem}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button writes kind="secondary" label={t('Save address')} busy={form.busy} onPress={save} />
    </Card>
  );
}
