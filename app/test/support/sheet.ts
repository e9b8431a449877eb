import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

/** Calls `open`, and then picks these choices from the action sheets that follow one another. */
export async function pickFromSheets(open: () => unknown, ...choices: string[]): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS draws the sheet itself.
    const left = [...choices];
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation(({ options }, choose) => choose(options.indexOf(left.shift())));
    await open();
    return waitFor(() => expect(left).toEqual([]));
  }
  await open();
  for (const choice of choices) {
    await screen.findByLabelText(choice);
    // On Android it ignores taps until it has slid in.
    await waitFor(
      () => {
        const option = screen.queryByLabelText(choice);
        if (!option) return;
        fireEvent.press(option);
        throw new Error('The sheet is still open');
      },
      { interval: 500 },
    );
  }
}
