import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { showPulseView, type PulseView } from '~/store/pulse-position';
import { Checkable } from '~/views/components/checkable';
import { Column } from '~/views/components/column';
import { Text } from '~/views/components/text';
import { useCramped } from '~/views/components/use-cramped';

const views = ['today', 'answered'] as const;

/** Continues the header. Chips would not do here, since a chosen one is the header's own orange. */
export function ViewTabs({ view }: { view: PulseView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const labels = { today: t('Today'), answered: t('Answered') };
  return (
    <View style={styles.band}>
      <Column role="tablist" aria-label={t('Pulse')} style={styles.tabs}>
        {views.map((each) => (
          <Checkable
            key={each}
            role="tab"
            checked={each === view}
            onPress={() => each !== view && showPulseView(each)}
            style={({ pressed }) => [
              styles.tab,
              cramped && styles.fitted,
              each === view && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Text center bold={each === view} color={each === view ? 'onChrome' : 'onChromeMuted'}>
              {labels[each]}
            </Text>
          </Checkable>
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.chrome, paddingBottom: space.xs },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: `${colors.onChrome}33`,
  },
  fitted: { flexBasis: 'auto' },
  chosen: { borderBottomColor: colors.onChrome },
  pressed: { backgroundColor: `${colors.onChrome}22` },
}));
