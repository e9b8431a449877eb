import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function PulseScheduleScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
