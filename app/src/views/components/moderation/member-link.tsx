import type { User } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import { Badge } from '../badge';
import { Byline } from '../byline';
import { Icon } from '../icon';
import { Text } from '../text';

export function StatusBadge({ status }: Pick<User, 'status'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return <Badge tone="warning" label={t(status === 'suspended' ? 'Suspended' : 'Being deleted')} />;
}

/** A member's byline, which opens their page. */
export function MemberLink({ member }: { member: User | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  if (!member)
    return (
      <Text size="secondary" color="textMuted">
        {t('Deleted account')}
      </Text>
    );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Member', { userId: member.id })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Byline handle={member.handle} isModerator={member.role === 'moderator'}>
        <StatusBadge status={member.status} />
      </Byline>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    minHeight: touchTarget,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.sunken },
}));
