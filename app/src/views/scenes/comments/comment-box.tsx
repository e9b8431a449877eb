import { commentBodySchema, debateTag, limits, type Comment } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { useIsSuspended } from '~/hooks/account/suspension';
import { namedAuthorOf, useFirstBlocked } from '~/hooks/blocks';
import { usePostComment } from '~/hooks/comments';
import { withThreadStart, type ThreadRow } from '~/hooks/comments/threads';
import type { TopicOutline } from '~/hooks/topics';
import { space, themedStyles } from '~/lib/theme';
import { editCommentDraft, useCommentDraft } from '~/store/comment-drafts';
import { useUser } from '~/store/credentials';
import { BlockButton } from '~/views/components/block-button';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/column';
import { IconButton } from '~/views/components/icon-button';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { useBottomInset } from '~/views/components/screen';
import { SuspensionNotice } from '~/views/components/suspension-notice';
import { Text } from '~/views/components/text';
import { useCramped } from '~/views/components/use-cramped';

/** A Debate tag makes a private vote public, so the box says so before anything is sent. */
function DebateWarning({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const choice = debateTag(topic, topic.myOptionIds);
  return (
    <Text size="secondary" color="info">
      {choice
        ? t('Everyone will see your choice on your comment: {{option}}', {
            option: choice.label,
          })
        : t('In a Debate, a comment written after voting shows its writer’s choice.')}
    </Text>
  );
}

interface Props {
  topic: TopicOutline;
  rows: ThreadRow[];
  /** The box takes the keyboard as soon as its screen is in front, and calls `onFocused`. */
  wantsFocus: boolean;
  onFocused: () => void;
  onGuest: () => void;
  onPosted: (comment: Comment) => void;
}

export function CommentBox({
  topic,
  rows,
  wantsFocus,
  onFocused,
  onGuest,
  onPosted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const suspended = useIsSuspended();
  const cramped = useCramped();
  const inFront = useIsFocused();
  const paddingBottom = useBottomInset() + space.sm;
  const input = useRef<TextInput>(null);
  const { body, replyTo } = useCommentDraft(topic.id);
  // Only my own blocks. Saying beforehand that someone has blocked me would announce it.
  const blocked = useFirstBlocked(
    [topic, ...withThreadStart(rows, replyTo?.id)].map(namedAuthorOf),
  );
  const { run, busy, problem } = usePostComment(topic.id, { onDone: onPosted });
  const [tried, setTried] = useState(false);
  const invalid = commentBodySchema.safeParse(body).error?.issues[0]?.message;

  useEffect(() => {
    if (!wantsFocus || !inFront) return;
    input.current?.focus();
    onFocused();
  }, [wantsFocus, inFront, onFocused]);

  const send = (): void => {
    if (!user) return onGuest();
    setTried(invalid !== undefined);
    if (!invalid) run();
  };

  // Where the warning would crowd out the thread, it waits for the first letter.
  const warns = topic.format === 'debate' && (!cramped || body !== '');

  // The draft is kept, for when the suspension ends.
  if (suspended) {
    return (
      <ScrollView style={[styles.bar, styles.noticeBar]}>
        <Column style={[styles.content, { paddingBottom }]}>
          <SuspensionNotice />
        </Column>
      </ScrollView>
    );
  }

  return (
    // With large text and the keyboard up, the box can be taller than the room that is left.
    <ScrollView style={styles.bar} keyboardShouldPersistTaps="handled">
      <Column style={[styles.content, { paddingBottom }]}>
        {replyTo && (
          <View style={styles.replyTo}>
            <Text bold size="secondary">
              {t('Replying to {{handle}}', { handle: replyTo.handle })}
            </Text>
            <IconButton
              icon="close"
              label={t('Cancel reply')}
              onPress={() => editCommentDraft(topic.id, { replyTo: null })}
            />
          </View>
        )}
        {blocked ? (
          <View style={[styles.form, styles.centred]}>
            <Text size="secondary" color="textMuted" style={styles.field}>
              {t('You blocked {{handle}}, so you cannot comment here', { handle: blocked.handle })}
            </Text>
            <BlockButton small member={blocked} />
          </View>
        ) : (
          <>
            {warns && <DebateWarning topic={topic} />}
            <InlineMessage message={problem} />
            <View style={styles.form}>
              <View style={styles.field}>
                <Input
                  ref={input}
                  hideLabel
                  label={t('Your comment')}
                  placeholder={t('Write a comment')}
                  value={body}
                  onChangeText={(typed) => editCommentDraft(topic.id, { body: typed })}
                  limit={limits.comment.max}
                  error={tried && invalid ? t(invalid) : null}
                  style={styles.input}
                  multiline
                />
              </View>
              <Button writes label={t('Comment')} busy={busy} onPress={send} />
            </View>
          </>
        )}
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  noticeBar: { maxHeight: '40%' },
  content: { padding: space.sm, gap: space.sm },
  replyTo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
  form: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  centred: { alignItems: 'center' },
  field: { flexGrow: 1, flexBasis: 170 },
  input: { maxHeight: 132 },
}));
