import type { TextInputProps } from 'react-native';

/** The key code of an Enter that ends an input method's composition, in Safari. */
const composing = 229;

/** react-native-web submits a multiline input only by dropping its focus, so Enter is read here. */
export function enterSubmits(onSubmit: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const press: unknown = event.nativeEvent;
      if (!(press instanceof KeyboardEvent) || press.key !== 'Enter' || press.shiftKey) return;
      if (press.isComposing || press.keyCode === composing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
