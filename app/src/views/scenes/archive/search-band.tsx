import { limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { Icon } from '~/views/components/icon';
import { IconButton } from '~/views/components/icon-button';
import { Input } from '~/views/components/input';

interface Props {
  value: string;
  onChange: (search: string) => void;
}

/** A white field on a band that continues the header. */
export function SearchBand({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingLeft: left, paddingRight: right }]}>
      <Column style={styles.column}>
        <View>
          <Input
            hideLabel
            label={t('Search the archive')}
            placeholder={t('Search')}
            value={value}
            onChangeText={(text) => onChange([...text].slice(0, limits.search.max).join(''))}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
          <View style={[styles.inset, styles.start]}>
            <Icon name="search" color="textMuted" />
          </View>
          {value !== '' && (
            <View style={[styles.inset, styles.end]}>
              <IconButton
                icon="close-circle"
                color="textMuted"
                label={t('Clear search')}
                onPress={() => onChange('')}
              />
            </View>
          )}
        </View>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.chrome },
  column: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  input: {
    minHeight: touchTarget,
    paddingVertical: space.sm,
    paddingHorizontal: touchTarget,
    borderColor: colors.onChromeMuted,
  },
  inset: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { start: 0, pointerEvents: 'none' },
  end: { end: 0 },
}));
