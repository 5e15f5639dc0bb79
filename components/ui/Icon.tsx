import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'onSurface',
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
