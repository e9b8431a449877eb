import { limits } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '~/hooks/activity';
import { themedStyles } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { IconButton } from './icon-button';
import { Text } from './text';

/** The server stops counting at its limit, so that many may be more. */
const mostShown = limits.activity.unread - 1;

function Bell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const unread = count > mostShown ? `${mostShown}+` : String(count);
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('Activity, {{unread}} unread', { unread }) : t('Activity')}
        color="onChrome"
        onPress={() => navigation.navigate('Activity')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text bold tabular color="chrome" allowFontScaling={false} style={styles.count}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

/** For a header. A guest has no activity, and gets no bell. */
export function ActivityBell(): ReactNode {
  return useUser() && <Bell />;
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.chrome,
    backgroundColor: colors.onChrome,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, lineHeight: 16 },
}));
