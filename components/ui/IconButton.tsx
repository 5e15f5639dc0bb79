import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

const DEFAULT_ICON_SIZES = { plain: 24, tonal: 20, floating: 28 };

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof DEFAULT_ICON_SIZES;
  iconSize?: number;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconSize = DEFAULT_ICON_SIZES[variant],
  color = variant === 'floating' ? 'onPrimary' : 'onSurface',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    plain: { width: 40, height: 40 },
    tonal: { width: 40, height: 40, backgroundColor: colors.surfaceContainerHigh },
    floating: {
      width: 64,
      height: 64,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  });
