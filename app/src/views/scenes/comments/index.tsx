import type { Comment } from '@live-topic-voting/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTopic } from '~/hooks/topics';
import type { SceneProps } from '~/lib/nav/routes';
import { requireSignIn } from '~/hooks/session/sign-in-gate';
import { editCommentDraft } from '~/store/comment-drafts';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { Screen, ScrollScreen } from '~/views/components/screen';
import { TopicUnavailable } from '~/views/components/topic/unavailable';
import { CommentBox } from './comment-box';
import { Threads } from './threads';

export function CommentsScene({ route }: SceneProps<'Comments'>): ReactNode {
  const { topicId } = route.params;
  const query = useTopic(topicId);
  const topic = query.data;
  const [boxWanted, setBoxWanted] = useState(false);
  const [lastThreadId, setLastThreadId] = useState<string>();
  const onFocused = useCallback(() => setBoxWanted(false), []);

  if (!topic || topic.status === 'hidden') {
    return (
      <ScrollScreen flush>
        {topic ? <TopicUnavailable /> : <LoadState query={query} skeleton={<FullRowsSkeleton />} />}
      </ScrollScreen>
    );
  }

  const goToBox = (): void => requireSignIn(() => setBoxWanted(true));
  const replyTo = ({ id, authorHandle }: Comment): void => {
    editCommentDraft(topicId, { replyTo: { id, handle: authorHandle ?? '' } });
    goToBox();
  };

  return (
    <Screen>
      <Threads topic={topic} lastThreadId={lastThreadId} onReply={replyTo} />
      <CommentBox
        topic={topic}
        wantsFocus={boxWanted}
        onFocused={onFocused}
        onGuest={goToBox}
        onNewThread={setLastThreadId}
      />
    </Screen>
  );
}
