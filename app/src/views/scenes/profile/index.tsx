import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { syncAccount } from '~/lib/account/sync';
import { useUser } from '~/store/session';
import { ScrollScreen } from '~/views/components/screen';
import { AccountActions } from './account-actions';
import { DisplaySettings } from './display-settings';
import { Identity } from './identity';
import { MemberLinks } from './member-links';
import { NotificationSettings } from './notification-settings';

export function ProfileScene(): ReactNode {
  const user = useUser();
  useFocusEffect(syncAccount);
  return (
    <ScrollScreen flush>
      <Identity user={user} />
      {user && <MemberLinks user={user} />}
      {user && <NotificationSettings />}
      <DisplaySettings />
      {user && <AccountActions />}
    </ScrollScreen>
  );
}
