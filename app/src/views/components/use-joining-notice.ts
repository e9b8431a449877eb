import { readableDomain } from '@live-topic-voting/contract';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '~/store/community';

export function domainList(domains: string[]): string {
  return domains.map(readableDomain).join(', ');
}

/** Which addresses can join, or undefined if any can. */
export function useJoiningNotice(): string | undefined {
  const { t } = useTranslation();
  const domains = useCommunity(({ emailDomains }) => emailDomains);
  if (domains.length === 0) return undefined;
  return t('New members need an address at {{domains}}', { domains: domainList(domains) });
}
