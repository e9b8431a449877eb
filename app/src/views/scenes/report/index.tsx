import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function ReportScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
