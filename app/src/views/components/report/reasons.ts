import { reportReasons, type ReportReason } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useActionSheet } from '../action-sheet';

export function reasonLabel(t: TFunction, reason: ReportReason): string {
  return {
    spam: t('Spam'),
    harassment: t('Harassment'),
    hate: t('Hate'),
    sexual: t('Sexual content'),
    misinformation: t('Misinformation'),
    other: t('Other'),
  }[reason];
}

/** Opens the action sheet of reasons. Cancelling it calls nothing. */
export function useAskReason(): (
  onChosen: (reason: ReportReason) => void,
  question?: string,
) => void {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  return (onChosen, question = t('Why are you reporting this?')) =>
    showSheet(
      question,
      reportReasons.map((reason) => ({
        label: reasonLabel(t, reason),
        onPress: () => onChosen(reason),
      })),
    );
}
