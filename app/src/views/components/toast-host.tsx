import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { columnWidth, radius, space, themedStyles, touchTarget } from '~/lib/theme';
import type { ToastAction } from '~/lib/toast';
import { Text } from './text';

const aboveTabBar = 72;

function Message({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles();
  // The library only slides a toast out of sight, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Text size="secondary" color="surface" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text size="secondary" bold color="surface">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  message: (params: ToastConfigParams<{ action?: ToastAction }>) => <Message {...params} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast config={config} type="message" position="bottom" bottomOffset={bottom + aboveTabBar} />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: columnWidth,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.lg },
  action: {
    minHeight: touchTarget,
    justifyContent: 'center',
    marginRight: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.textMuted },
}));
