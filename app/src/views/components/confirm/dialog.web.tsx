import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import type { Stop } from '~/lib/listeners';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import type { Question } from './question';

const useAsking = create<{ question?: Question & { answer: (action: string | null) => void } }>(
  () => ({}),
);

export function ask(question: Question): Promise<string | null> {
  return new Promise((resolve) => {
    const answer = (action: string | null): void => {
      useAsking.setState({ question: undefined });
      resolve(action);
    };
    useAsking.setState({ question: { ...question, answer } });
  });
}

const cancel = (): void => useAsking.getState().question?.answer(null);

/** The browser's Back, or Sign-in, can take away the screen that asked. */
function cancelOnLeaving(): Stop {
  const asker = navigationRef.getCurrentRoute()?.key;
  return navigationRef.addListener('state', () => {
    if (navigationRef.getCurrentRoute()?.key !== asker) cancel();
  });
}

/** Alert does nothing in a browser, so the dialog is drawn here. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = useAsking();
  useEffect(() => question && cancelOnLeaving(), [question]);
  // It is mounted for one session, and no question is left for the next.
  useEffect(() => cancel, []);
  if (!question) return null;

  const { title, message, actions, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(null)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Text heading size="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={actions.length > 1 ? styles.stacked : styles.buttons}>
            <Button kind="plain" label={t('Cancel')} onPress={() => answer(null)} />
            {actions.map((action) => (
              <Button
                key={action}
                kind="destructive"
                label={action}
                style={styles.button}
                onPress={() => answer(action)}
              />
            ))}
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, padding: space.xl },
  stacked: { gap: space.sm },
  button: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
