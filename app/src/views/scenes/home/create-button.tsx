import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { Icon } from '~/views/components/icon';

const size = 60;

/** What a list leaves free at its end, so that the button covers no card. */
export const createButtonRoom = size + space.xl;

export function CreateButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column>
      <Pressable
        role="button"
        aria-label={t('Create topic')}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="add" size={32} color="onPrimary" />
      </Pressable>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: space.xl,
    bottom: space.xl,
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  pressed: { backgroundColor: colors.primaryPressed },
}));
