import type { ReactNode } from 'react';
import { Screen } from '~/views/components/screen';

export function CommentsScene(): ReactNode {
  return <Screen>{null}</Screen>;
}
