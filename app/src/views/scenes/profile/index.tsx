import type { ReactNode } from 'react';
import { useAccountSyncOnFocus } from '~/hooks/account';
import { useUser } from '~/store/credentials';
import { ScrollScreen } from '~/views/components/screen';
import { AboutCommunity } from './about-community';
import { AccountActions } from './account-actions';
import { DisplaySettings } from './display-settings';
import { Identity } from './identity';
import { MemberLinks } from './member-links';
import { NotificationSettings } from './notification-settings';

export function ProfileScene(): ReactNode {
  const user = useUser();
  useAccountSyncOnFocus();
  return (
    <ScrollScreen flush>
      <Identity user={user} />
      {user && <MemberLinks user={user} />}
      {user && <NotificationSettings />}
      <DisplaySettings />
      <AboutCommunity />
      {user && <AccountActions />}
    </ScrollScreen>
  );
}
