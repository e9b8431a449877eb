import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function PulseScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
