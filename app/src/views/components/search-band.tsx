import { cleanLine, limits } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Column } from './column';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

const typingPauseMs = 300;

interface TypedSearch {
  typed: string;
  /** What to search for: the text as it stood at the last pause in typing. */
  q: string;
  type: (text: string) => void;
  /** Skips the pause, and returns what is searched for. */
  searchNow: (text: string) => string;
}

export function useTypedSearch(): TypedSearch {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const setAfterPause = useDebouncedCallback(setQ, typingPauseMs);
  const type = (text: string): void => {
    setTyped(text);
    setAfterPause(cleanLine(text));
    if (text === '') setAfterPause.flush();
  };
  const searchNow = (text: string): string => {
    type(text);
    setAfterPause.flush();
    return cleanLine(text);
  };
  return { typed, q, type, searchNow };
}

interface Props {
  label: string;
  value: string;
  onChange: (search: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

/** A white field on a band that continues the header. */
export function SearchBand({ label, value, onChange, onSubmit, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingLeft: left, paddingRight: right }]}>
      <Column style={styles.column}>
        <View>
          <Input
            hideLabel
            label={label}
            autoFocus={autoFocus}
            onSubmitEditing={onSubmit}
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
