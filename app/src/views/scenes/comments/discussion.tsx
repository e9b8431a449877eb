import type { Comment } from '@live-topic-voting/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useNewComments,
  useRemovals,
  useThreads,
  type CommentView,
} from '~/hooks/comments/reading';
import type { ThreadRow } from '~/hooks/comments/threads';
import { requireSignIn } from '~/hooks/session/sign-in-gate';
import type { TopicOutline } from '~/hooks/topics';
import { errorMessage } from '~/lib/http/api-error';
import { editCommentDraft } from '~/store/comment-drafts';
import { FloatingPill } from '~/views/components/floating-pill';
import { Screen } from '~/views/components/screen';
import { CommentBox } from './comment-box';
import { ThreadsHeader } from './header';
import { Threads } from './threads';
import { useSpotlight } from './use-spotlight';

interface Props {
  topic: TopicOutline;
  /** The comment to open at. A new object means that a link was followed again. */
  link: { commentId?: string };
  onLink: (commentId: string | undefined) => void;
}

export function Discussion({ topic, link, onLink }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const [view, setView] = useState<CommentView>({ sort: 'newest' });
  const [boxWanted, setBoxWanted] = useState(false);
  const onFocused = useCallback(() => setBoxWanted(false), []);
  const threads = useThreads(topic.id, view, link);
  const { query, rows, linkError } = threads;
  const { count, overflows, show } = useNewComments(topic, view, threads);
  useRemovals(topic, rows);
  const spotlight = useSpotlight(list, threads, link);

  const changeView = (next: CommentView): void => {
    setView(next);
    onLink(undefined);
  };
  const showNew = (): void => {
    const ids = show();
    if (!overflows) return spotlight.moveTo(ids);
    changeView({ ...view, sort: 'newest' });
    list.current?.scrollToTop();
  };
  const showPosted = ({ id, parentId }: Comment): void => {
    // A kept draft may answer a thread that is not among those loaded.
    if (parentId && !rows.some(({ key }) => key === parentId)) onLink(id);
    else spotlight.moveTo([id]);
  };
  const goToBox = (): void => requireSignIn(() => setBoxWanted(true));
  const replyTo = ({ id, authorHandle }: Comment): void => {
    editCommentDraft(topic.id, { replyTo: { id, handle: authorHandle ?? '' } });
    goToBox();
  };

  return (
    <Screen>
      <View style={styles.list}>
        {(count > 0 || overflows) && (
          <FloatingPill
            label={overflows ? t('New comments') : t('{{count, number}} new comments', { count })}
            icon="chatbubbles"
            onPress={showNew}
          />
        )}
        <Threads
          ref={list}
          topic={topic}
          query={query}
          rows={rows}
          markedIds={spotlight.ids}
          filtered={!!view.side}
          onReply={replyTo}
          header={
            <ThreadsHeader
              topic={topic}
              view={view}
              onChange={changeView}
              problem={linkError ? errorMessage(linkError) : undefined}
            />
          }
        />
      </View>
      <CommentBox
        topic={topic}
        rows={rows}
        wantsFocus={boxWanted}
        onFocused={onFocused}
        onGuest={goToBox}
        onPosted={showPosted}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
