import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useArchiveOnDevice } from '~/hooks/archive';
import { queryClient } from '~/lib/query-client';
import { keepCacheStored, restoreCache } from '~/lib/stored-cache';

function Restored({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => keepCacheStored(), []);
  useArchiveOnDevice();
  return children;
}

/** Provides the query client once the stored cache is in it, so that the first screen has data. */
export function StoredCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreCache().then(() => setRestored(true)), []);
  return (
    <QueryClientProvider client={queryClient}>
      {restored && <Restored>{children}</Restored>}
    </QueryClientProvider>
  );
}
