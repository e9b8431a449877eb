import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function ModerationScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
