import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

type Choice = { onPress: () => void } | undefined;

export const ChooseContext = createContext<(choice: Choice) => void>(() => undefined);

/**
 * Runs a sheet's choice in the commit that draws the sheet closed. Until then, the library drops a
 * request for another sheet.
 */
export function ActionSheetHost({ children }: { children: ReactElement }): ReactNode {
  const [choice, choose] = useState<Choice>();
  useEffect(() => void choice?.onPress(), [choice]);
  return (
    <ChooseContext value={choose}>
      <ActionSheetProvider>{children}</ActionSheetProvider>
    </ChooseContext>
  );
}
