import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Text } from '../text';

interface Props {
  mine: boolean;
  leading: boolean;
}

/** The words that keep colour from being the only cue. */
export const ResultTags = memo(function ResultTags({ mine, leading }: Props): ReactNode {
  const { t } = useTranslation();
  if (!mine && !leading) return null;
  return (
    <View style={styles.tags}>
      {mine && (
        <Text size="meta" bold color="primaryText">
          {t('Your vote')}
        </Text>
      )}
      {leading && (
        <Text size="meta" bold color="info">
          {t('Leading')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
