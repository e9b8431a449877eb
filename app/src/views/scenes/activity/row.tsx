import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { FullRow, PressableRow } from '~/views/components/full-row';
import { Icon, type IconName } from '~/views/components/icon';
import { Text } from '~/views/components/text';
import { TimeAgo } from '~/views/components/time-ago';
import { useCramped } from '~/views/components/use-cramped';

export const pictureSize = 36;

/** Stands where a member's avatar would, in a row that comes from no member. */
export function KindIcon({ name }: { name: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={name} size={20} color="info" />
    </View>
  );
}

export function OnTopic({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text size="secondary" color="textMuted">
      {t('On “{{title}}”', { title: title })}
    </Text>
  );
}

interface Props {
  picture: ReactNode;
  headline: string;
  /** Follows the headline. */
  badge?: ReactNode;
  at: string;
  isNew: boolean;
  /** Left out when there is nothing to open. */
  onPress?: () => void;
  children?: ReactNode;
}

/** What every kind of activity has in common. */
export function ActivityRow(props: Props): ReactNode {
  const { picture, headline, badge, at, isNew, onPress, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const style = [styles.row, isNew && styles.unread];
  const content = (
    <>
      {!cramped && picture}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text size="secondary" bold>
            {headline}
          </Text>
          {badge}
          <TimeAgo at={at} />
        </View>
        {children}
      </View>
      {isNew && <View role="img" aria-label={t('Unread')} style={styles.dot} />}
    </>
  );
  return onPress ? (
    <PressableRow onPress={onPress} style={style}>
      {content}
    </PressableRow>
  ) : (
    <FullRow role="article" style={style}>
      {content}
    </FullRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  unread: { backgroundColor: colors.tint },
  // In the row's padding, so that a row keeps its height once it has been read.
  dot: {
    position: 'absolute',
    top: space.lg,
    left: space.xs,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  disc: {
    width: pictureSize,
    height: pictureSize,
    borderRadius: pictureSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sunken,
  },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
