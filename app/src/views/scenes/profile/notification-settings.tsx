import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { kindLabels, toggleOf } from '~/hooks/notifications/kinds';
import {
  askPermissionOnce,
  openSystemSettings,
  usePushPermission,
} from '~/hooks/notifications/permission';
import { space, themedStyles } from '~/lib/theme';
import { changeSettings, useSettings } from '~/store/settings';
import { Button } from '~/views/components/button';
import { SectionLabel, SwitchRow } from '~/views/components/list-row';

const rows = [
  { kind: 'pulse', icon: 'flash-outline' },
  { kind: 'reply', icon: 'chatbubble-outline' },
  { kind: 'closing', icon: 'time-outline' },
] as const;

/** A member's three toggles under their section label, and the way to the system's permission. */
export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useSettings();
  const permission = usePushPermission();
  const denied = permission === 'denied';
  const labels = kindLabels(t);
  const details = {
    pulse: t('New questions, at most once a day'),
    reply: t('When someone replies to your comment'),
    closing: t('An hour before a topic you joined or saved closes'),
  };

  return (
    <>
      <SectionLabel>{t('Notifications')}</SectionLabel>
      {rows.map(({ kind, icon }) => (
        <SwitchRow
          key={kind}
          icon={icon}
          label={labels[kind]}
          detail={denied ? t('Enable in system settings') : details[kind]}
          value={!denied && settings[toggleOf[kind]]}
          disabled={denied}
          onChange={(on) => {
            changeSettings({ [toggleOf[kind]]: on });
            if (on) void askPermissionOnce();
          }}
        />
      ))}
      {(denied || permission === 'unasked') && (
        <View style={styles.permission}>
          <Button
            small
            kind="secondary"
            label={denied ? t('Open system settings') : t('Allow notifications')}
            onPress={() => void (denied ? openSystemSettings() : askPermissionOnce())}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  permission: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
  },
}));
