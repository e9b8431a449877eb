import { useState, type ReactNode } from 'react';
import { useCurrentQuestion } from '~/hooks/pulse';
import { Card } from '~/views/components/card';
import { LoadState } from '~/views/components/load-state';
import { Skeleton } from '~/views/components/skeleton';
import { CaughtUp } from './caught-up';
import { Panel } from './panel';
import { Question } from './question';

function QuestionSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="45%" />
      <Skeleton height={30} />
      <Skeleton width="60%" height={30} />
      {[0, 1, 2].map((option) => (
        <Skeleton key={option} height={64} />
      ))}
    </>
  );
}

export function Today(): ReactNode {
  const { query, currentId, upNext, others } = useCurrentQuestion();
  const [hasMoved, setHasMoved] = useState(false);
  const nextAt = query.data?.nextAt ?? null;

  if (currentId) {
    return (
      <Question
        key={currentId}
        id={currentId}
        upNext={upNext}
        others={others}
        nextAt={nextAt}
        takesFocus={hasMoved}
        onMove={() => setHasMoved(true)}
      />
    );
  }
  const isEmpty = query.data && others === 0;
  return (
    <Panel left={query.data && others}>
      <Card>
        {isEmpty ? (
          <CaughtUp nextAt={nextAt} />
        ) : (
          <LoadState query={query} skeleton={<QuestionSkeleton />} />
        )}
      </Card>
    </Panel>
  );
}
