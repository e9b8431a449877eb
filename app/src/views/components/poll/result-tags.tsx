import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { placeLabel, type OptionResult } from '~/hooks/topics/standing';
import { space } from '~/lib/theme';
import { Text } from '../text';

type Props = Pick<OptionResult, 'mine' | 'leading' | 'final'>;

/** The words that keep colour from being the only cue. */
export const ResultTags = memo(function ResultTags({ mine, leading, final }: Props): ReactNode {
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
          {placeLabel(t, { final })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
