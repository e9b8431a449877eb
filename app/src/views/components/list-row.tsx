import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { isSecondTap } from '~/lib/second-tap';
import { space, themedStyles, useTheme } from '~/lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useCramped } from './use-cramped';

interface LabelProps {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

function RowLabel({ label, detail, icon, destructive }: LabelProps): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <>
      {icon && !cramped && <Icon name={icon} color={destructive ? 'danger' : 'primaryText'} />}
      <View style={styles.label}>
        <Text color={destructive ? 'danger' : 'text'}>{label}</Text>
        {!!detail && (
          <Text size="secondary" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends LabelProps {
  value?: string;
  onPress: () => void;
  /** False for a row that acts in place, and so has no chevron. */
  navigates?: boolean;
  /** For a row that shows and hides what is under it. */
  unfolded?: boolean;
}

export function ListRow({
  value,
  onPress,
  navigates = true,
  unfolded,
  ...label
}: ListRowProps): ReactNode {
  const { stacked } = useTheme();
  const fold = unfolded ? 'chevron-up' : 'chevron-down';
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-expanded={unfolded}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowLabel detail={stacked ? value : undefined} {...label} />
      {!!value && !stacked && <Text color="textMuted">{value}</Text>}
      {navigates && (
        <Icon
          name={unfolded === undefined ? 'chevron-forward' : fold}
          size={18}
          color="textMuted"
        />
      )}
    </Pressable>
  );
}

interface SwitchRowProps extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* A switch alone is a small target. Keyboards and screen readers stop only at the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.switchLabel}
      >
        <RowLabel {...label} />
      </Pressable>
      <Switch
        aria-label={label.label}
        value={value}
        onValueChange={(on) => {
          if (!isSecondTap()) onChange(on);
        }}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onChrome}
        // The web build colours the thumb of a switch that is on by a prop of its own.
        {...{ activeThumbColor: colors.onChrome }}
      />
    </View>
  );
}

/** The bold label above a group of rows. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text heading bold size="secondary" color="textMuted" style={styles.section}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.sunken },
  label: { flex: 1 },
  switchLabel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  section: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
}));
