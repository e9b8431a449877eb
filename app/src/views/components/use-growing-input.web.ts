import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';

/** Makes a textarea as tall as its text, as a multiline input is on a phone. */
export function useGrowingInput(ref: Ref<TextInput> | undefined, text: string): Ref<TextInput> {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useLayoutEffect(() => {
    const element: unknown = input.current;
    if (!(element instanceof HTMLTextAreaElement)) return;
    element.style.height = '0';
    const borders = element.offsetHeight - element.clientHeight;
    element.style.height = `${element.scrollHeight + borders}px`;
  }, [text]);
  return input;
}
