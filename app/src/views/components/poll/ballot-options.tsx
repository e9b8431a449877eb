import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TopicOutline } from '~/hooks/topics';
import { questionTypes } from '~/hooks/topics/question-types';
import { radius, space, themedStyles, useTheme } from '~/lib/theme';
import { Checkable } from '../checkable';
import { Icon } from '../icon';
import { InlineMessage } from '../inline-message';
import { Text } from '../text';
import { BattleSides, sideColor } from './battle-sides';
import { PickBar } from './split-bar';

interface Props {
  topic: Pick<TopicOutline, 'title' | 'type' | 'format' | 'maxChoices' | 'options'>;
  chosen: readonly string[];
  onChoose: (optionId: string) => void;
  /** The option whose tick was just refused. The reason shows under it, where the tap was. */
  blockedId?: string;
  disabled?: boolean;
  large?: boolean;
}

const marks = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** The radio buttons or checkboxes of a ballot. */
export function BallotOptions({
  topic,
  chosen,
  onChoose,
  blockedId,
  disabled,
  large,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, stacked } = useTheme();
  const styles = useStyles();
  const { role, takesSeveral } = questionTypes[topic.type];
  const battle = topic.format === 'battle';
  const full = takesSeveral && chosen.length >= topic.maxChoices;

  const overLimit = t('You can choose up to {{max}}. Untick one to pick another', {
    max: topic.maxChoices,
  });

  const options = topic.options.map(({ id, label }, position) => {
    const checked = chosen.includes(id);
    const blocked = full && !checked;
    return (
      <Checkable
        key={id}
        role={role}
        aria-label={label}
        checked={checked}
        disabled={disabled}
        onPress={() => onChoose(id)}
        style={({ pressed }) => [
          styles.option,
          large && styles.large,
          battle && [styles.side, !stacked && styles.half],
          blocked && styles.blocked,
          checked && styles.checked,
          pressed && styles.pressed,
        ]}
      >
        {battle && (
          <View style={[styles.stripe, { backgroundColor: colors[sideColor(position)] }]} />
        )}
        <Icon
          name={marks[role][checked ? 'on' : 'off']}
          size={24}
          color={checked ? 'primary' : 'outline'}
        />
        <View style={battle ? styles.sideLabel : styles.label}>
          <Text
            size={large || battle ? 'title' : 'body'}
            bold={battle}
            center={battle}
            color={blocked ? 'textMuted' : 'text'}
          >
            {label}
          </Text>
          <InlineMessage tone="note" message={id === blockedId ? overLimit : null} />
        </View>
      </Checkable>
    );
  });

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={topic.title}
      style={styles.list}
    >
      {battle ? <BattleSides>{options}</BattleSides> : options}
      {battle && <PickBar picked={topic.options.map(({ id }) => chosen.includes(id))} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
  },
  label: { flex: 1, gap: space.xs },
  large: { minHeight: 64, paddingHorizontal: space.lg },
  side: { flexDirection: 'column', gap: space.sm, paddingVertical: space.xl, overflow: 'hidden' },
  half: { flex: 1, minHeight: 132, paddingHorizontal: space.lg },
  sideLabel: { alignSelf: 'stretch' },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 6 },
  blocked: { borderColor: colors.divider },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  pressed: { backgroundColor: colors.sunken },
}));
