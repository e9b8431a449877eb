import { displayable, hasTallStack } from '@live-topic-voting/contract';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontSizes, useTheme, type ColorName } from '~/lib/theme';

interface TextProps extends NativeTextProps {
  /** From `title` up, text is bold unless `bold` says otherwise. */
  size?: keyof typeof fontSizes;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** Digits of equal width, for numbers that change in place. */
  tabular?: boolean;
  /** Marks a heading below the screen's title. */
  heading?: boolean;
}

/** Lets text wrap within its parent, even in the middle of a word too long for the line. */
const wrapping = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

const headingProps = { role: 'heading', 'aria-level': 2 } as const;

/**
 * All text goes through here, so that "larger text" is applied in one place, and no member's text
 * reverses or draws over what is around it.
 */
export function Text({
  size = 'body',
  color = 'text',
  bold = fontSizes[size] >= fontSizes.title,
  center,
  tabular,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const fontSize = Math.round(fontSizes[size] * textScale);
  const parts = Children.toArray(children).map((part) =>
    typeof part === 'string' ? displayable(part) : part,
  );
  const isTall = parts.some((part) => typeof part === 'string' && hasTallStack(part));
  return (
    <NativeText
      {...(heading && headingProps)}
      {...props}
      style={[
        wrapping,
        { fontSize, lineHeight: Math.round(fontSize * 1.35), color: colors[color] },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        isTall && { overflow: 'hidden' },
        style,
      ]}
    >
      {parts}
    </NativeText>
  );
}
