import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function MutesScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
