import { languages, resultsNotice } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageNames } from '~/lib/language-names';
import { finishOnboarding } from '~/store/onboarding';
import { changeSettings, useSettings } from '~/store/settings';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Field } from '~/views/components/field';
import { Interests } from '~/views/components/interests';
import { ScrollScreen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';

const languageChoices = languages.map((value) => ({ value, label: languageNames[value] }));

export function OnboardingScene(): ReactNode {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  return (
    <ScrollScreen>
      <Card>
        <Text heading size="heading">
          {t('Vote, and see where you stand')}
        </Text>
        <Text>{t(resultsNotice)}</Text>
      </Card>
      <Card>
        <Field label={t('Language')}>
          <Segments
            role="radio"
            label={t('Language')}
            choices={languageChoices}
            value={language}
            onChange={(chosen) => changeSettings({ language: chosen })}
          />
        </Field>
        <Interests />
      </Card>
      <Button label={t('Continue')} onPress={finishOnboarding} />
    </ScrollScreen>
  );
}
