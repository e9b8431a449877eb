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
  const current = useCurrentQuestion();
  const { query, currentId, others, isConfirmed } = current;
  const [hasMoved, setHasMoved] = useState(false);

  if (currentId) {
    return (
      <Question
        key={currentId}
        {...current}
        id={currentId}
        takesFocus={hasMoved}
        onMove={() => setHasMoved(true)}
      />
    );
  }
  return (
    <Panel left={others} isConfirmed={isConfirmed}>
      <Card>
        {isConfirmed && others === 0 ? (
          <CaughtUp nextAt={query.data?.nextAt} />
        ) : (
          <LoadState query={query} skeleton={<QuestionSkeleton />} />
        )}
      </Card>
    </Panel>
  );
}
