import { resultsNotice } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { finishOnboarding } from '~/store/onboarding';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ScrollScreen } from '~/views/components/screen';
import { Text } from '~/views/components/text';

export function OnboardingScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Card>
        <Text>{t(resultsNotice)}</Text>
      </Card>
      <Button label={t('Continue')} onPress={finishOnboarding} />
    </ScrollScreen>
  );
}
