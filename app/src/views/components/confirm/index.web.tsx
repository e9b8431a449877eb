import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import type { Question } from './question';

const useAsking = create<{ question?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsking.setState({ question: undefined });
      resolve(yes);
    };
    useAsking.setState({ question: { ...question, answer } });
  });
}

/** Alert does nothing in a browser, so the dialog is drawn here. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = useAsking();
  if (!question) return null;

  const { title, message, action, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text heading size="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={styles.buttons}>
            <Button kind="plain" label={t('Cancel')} onPress={() => answer(false)} />
            <Button kind="destructive" label={action} onPress={() => answer(true)} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
