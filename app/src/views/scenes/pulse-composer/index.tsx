import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function PulseComposerScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
