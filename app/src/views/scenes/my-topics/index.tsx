import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function MyTopicsScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
