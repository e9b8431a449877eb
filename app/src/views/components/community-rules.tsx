import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '~/lib/theme';
import { useCommunity } from '~/store/community';
import { Text } from './text';

/** Draws nothing for a community that has no rules. */
export function CommunityRules(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rules = useCommunity((community) => community.rules);
  if (!rules) return null;
  return (
    <View style={styles.panel}>
      <Text heading bold>
        {t('Community rules')}
      </Text>
      <Text size="secondary">{rules}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
}));
