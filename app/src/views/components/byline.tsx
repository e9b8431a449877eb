import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Avatar } from './avatar';
import { Badge } from './badge';
import { Text } from './text';

export function ModeratorBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="info" icon="shield-checkmark" label={t('Moderator')} />;
}

interface Props {
  /** Nothing is drawn without one. */
  handle: string | null;
  isModerator?: boolean;
  /** Leaves the avatar out, for a row that has a larger one at its side. */
  bare?: boolean;
  /** What follows on the same line, such as the time. */
  children?: ReactNode;
}

/** Who wrote something: avatar, handle, and a moderator's badge. */
export function Byline({ handle, isModerator, bare, children }: Props): ReactNode {
  if (handle === null) return null;
  return (
    <View style={styles.line}>
      <View style={styles.name}>
        {!bare && <Avatar handle={handle} size={22} />}
        <Text size="secondary" bold>
          {handle}
        </Text>
      </View>
      {isModerator && <ModeratorBadge />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
