import type { Block } from '@live-topic-voting/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsBlocked } from '~/hooks/blocks';
import { space } from '~/lib/theme';
import { Avatar } from '~/views/components/avatar';
import { BlockButton } from '~/views/components/block-button';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';
import { whatBlockingDoes } from '~/views/components/use-block-actions';

function BlockOffer({ member }: { member: Block }): ReactNode {
  const { t } = useTranslation();
  const { handle } = member;
  const blocked = useIsBlocked(member);
  return (
    <Card>
      <View style={styles.member}>
        <Avatar handle={handle} />
        <Text heading size="title" aria-live="polite">
          {blocked ? t('You blocked {{handle}}', { handle }) : t('Block {{handle}}?', { handle })}
        </Text>
      </View>
      <Text color="textMuted">{whatBlockingDoes(t)}</Text>
      <BlockButton member={member} />
    </Card>
  );
}

interface Props {
  author: Block | undefined;
  onDone: () => void;
}

/** The end of a report: what happens next, and the offer to block its author. */
export function ReportSent({ author, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const thanks = t('Thank you. A moderator will review your report');
  useEffect(() => AccessibilityInfo.announceForAccessibility(thanks), [thanks]);
  return (
    <>
      <Card role="alert" style={styles.thanks}>
        <Icon name="checkmark-circle" size={44} color="primaryText" />
        <Text heading center size="subheading">
          {thanks}
        </Text>
        <Text center color="textMuted">
          {t(
            'What you reported is now collapsed for you. Activity will tell you if it is acted on.',
          )}
        </Text>
      </Card>
      {author && <BlockOffer member={author} />}
      <Button label={t('Done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  thanks: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  member: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
