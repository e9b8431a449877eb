import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function LanguageScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
