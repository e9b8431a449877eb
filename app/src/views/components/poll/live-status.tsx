import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTopicLiveStatus } from '~/lib/live';
import { space, themedStyles } from '~/lib/theme';
import { Badge } from '../badge';
import { Fading } from '../fading';
import { Text } from '../text';

/** Whether an open topic's numbers are arriving by themselves. */
export function LiveStatus({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useTopicLiveStatus(topicId);
  if (status === 'connecting') return null;
  if (status === 'paused')
    return <Badge tone="warning" icon="pause" label={t('Live updates paused')} />;
  return (
    <View style={styles.live}>
      <Fading cycleMs={2000} style={styles.dot} />
      <Text size="meta" bold color="danger">
        {t('Live')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  live: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger },
}));
