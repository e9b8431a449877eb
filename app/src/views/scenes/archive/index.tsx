import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function ArchiveScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
