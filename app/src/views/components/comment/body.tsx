import { hasTallStack } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, type GestureResponderEvent } from 'react-native';
import { splitLinks } from '~/lib/links';
import { space } from '~/lib/theme';
import { showToast } from '~/lib/toast';
import { Button } from '../button';
import { Text } from '../text';

const linesShown = 6;
/** Hiding fewer would save no more room than the button takes. */
const leastLinesFolded = 3;

/** The start of a text of many lines. Any other text is returned whole. */
function folded(text: string): string {
  const lines = text.split('\n');
  if (lines.length < linesShown + leastLinesFolded) return text;
  return `${lines.slice(0, linesShown).join('\n').trimEnd()}…`;
}

/** A comment as it is quoted in a row that opens it: folded, with its links shortened and plain. */
export function excerptOf(text: string): string {
  return splitLinks(folded(text))
    .map((part) => part.text)
    .join('');
}

function Link({ text, href }: { text: string; href: string }): ReactNode {
  const { t } = useTranslation();
  const open = (event: GestureResponderEvent): void => {
    event.preventDefault();
    Linking.openURL(href).catch(() => showToast(t('Could not open this link')));
  };
  return (
    // On the web `href` makes it an anchor, which the keyboard can follow.
    <Text role="link" color="info" onPress={open} style={styles.link} {...{ href }}>
      {text}
    </Text>
  );
}

/** A comment's text, with its links. Many short lines fold behind "More". */
export function CommentBody({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const start = folded(text);
  const shown = unfolded ? text : start;
  return (
    <>
      {/* Clipped here too, because a link inside it cannot clip its own marks. */}
      <Text selectable style={hasTallStack(shown) && styles.clipped}>
        {splitLinks(shown).map(({ text, href }, place) =>
          href ? <Link key={place} text={text} href={href} /> : text,
        )}
      </Text>
      {start !== text && (
        <Button
          small
          kind="plain"
          label={unfolded ? t('Less') : t('More')}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  link: { textDecorationLine: 'underline' },
  more: { alignSelf: 'flex-start', marginLeft: -space.md },
});
