import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';

/** Asks before a form that holds typed text is left. */
export function useDiscardQuestion(hasText: boolean, title: string): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasText, ({ data }) => {
    const message = t('What you have written will be lost.');
    void confirm({ title, message, action: t('Discard') }).then(
      (discard) => discard && navigation.dispatch(data.action),
    );
  });
}
