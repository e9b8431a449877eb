import { emailDomainSchema, limits, readableDomain } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSetting } from './list-setting';
import { SettingsScreen } from './settings-screen';

export function DomainsScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsScreen ownersOnly>
      {({ emailDomains }) => (
        <ListSetting
          list="emailDomains"
          items={emailDomains}
          itemSchema={emailDomainSchema}
          labelOf={readableDomain}
          words={{
            title: t('Who can join'),
            explanation: t(
              'Only addresses at these domains or their subdomains can sign up. Present members stay, and guests can still browse.',
            ),
            field: t('Email domains'),
            add: t('Allow these domains'),
            summary:
              emailDomains.length === 0
                ? t('With no domains, any address can join.')
                : t('{{used}} of {{max}} domains', {
                    used: emailDomains.length,
                    max: limits.emailDomains,
                  }),
          }}
        />
      )}
    </SettingsScreen>
  );
}
