import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

/** All the controls must fit on the screen at once, also at the largest system font size. */
const MAX_FONT_SCALE = 1.4;

interface ControlTextProps extends Omit<ComponentProps<typeof Text>, 'color'> {
  /** A color value, not a role. */
  color: string;
}

export function ControlText({ color, style, ...textProps }: ControlTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color, textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
