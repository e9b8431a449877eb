import type { ReactNode } from 'react';
import { Card } from '~/views/components/card';
import { Skeleton } from '~/views/components/skeleton';

export function TopicSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton width="45%" />
      <Skeleton width="90%" height={26} />
      <Skeleton width="30%" />
      <Skeleton height={52} />
      <Skeleton height={52} />
      <Skeleton height={52} />
    </Card>
  );
}
