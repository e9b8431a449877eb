import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLabel } from '~/hooks/topics/labels';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import type { Draft } from '~/store/topic-draft';
import { Checkable } from '../checkable';
import { Field } from '../field';
import { Icon } from '../icon';
import { Text } from '../text';

type Format = Draft['format'];

interface Props {
  formats: readonly Format[];
  value: Format;
  onChange: (format: Format) => void;
}

/** Every format with what it does, so that the author can choose without trying each. */
export function FormatField({ formats, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const explanations: Record<Format, string> = {
    standard: t('Voters choose, and then watch the results move.'),
    debate: t('For arguing a point. Each comment shows which option its writer chose.'),
    battle: t('Two options go head to head, and voters pick one.'),
  };
  return (
    <Field label={t('Format')}>
      <View role="radiogroup" aria-label={t('Format')} style={styles.formats}>
        {[...new Set([...formats, value])].map((format) => (
          <Checkable
            key={format}
            role="radio"
            aria-label={formatLabel(t, format)}
            accessibilityHint={explanations[format]}
            {...{ 'aria-describedby': id + format }}
            checked={format === value}
            onPress={() => onChange(format)}
            style={({ pressed }) => [
              styles.format,
              format === value && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Icon
              name={format === value ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={format === value ? 'primary' : 'outline'}
            />
            <View style={styles.words}>
              <Text bold>{formatLabel(t, format)}</Text>
              <Text id={id + format} size="secondary" color="textMuted">
                {explanations[format]}
              </Text>
            </View>
          </Checkable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  formats: { gap: space.xs },
  format: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  pressed: { backgroundColor: colors.sunken },
  words: { flex: 1 },
}));
