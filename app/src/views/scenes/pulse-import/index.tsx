import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '~/hooks/pulse-import';
import type { SceneProps } from '~/lib/nav/routes';
import { showToast } from '~/lib/toast';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { SheetPreview } from './sheet-preview';
import { Sources } from './sources';

export function PulseImportScene({ navigation }: SceneProps<'PulseImport'>): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<Sheet>();

  const finish = (count: number): void => {
    // None is new when the reply to an earlier try was lost.
    showToast(
      count > 0
        ? t('{{count, number}} questions scheduled', { count })
        : t('All of these are already scheduled'),
    );
    navigation.popTo('PulseSchedule');
  };

  return (
    <ModeratorsOnly>
      {sheet ? (
        <SheetPreview sheet={sheet} onChange={setSheet} onImported={finish} />
      ) : (
        <Sources onChosen={setSheet} />
      )}
    </ModeratorsOnly>
  );
}
