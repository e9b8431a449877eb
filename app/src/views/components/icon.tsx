// By its own path, so that no other icon font is bundled.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTheme, type ColorName } from '~/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
