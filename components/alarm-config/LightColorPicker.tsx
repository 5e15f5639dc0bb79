import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LIGHT_COLORS, LIGHT_PRESETS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

import { findPresetName } from './config-text';
import { CustomColorSliders } from './CustomColorSliders';
import { GradientBar } from './GradientBar';

const UNLIT_COLOR = '#000000';

interface LightColorPickerProps {
  colorHex: string;
  onChange: (changes: { colorHex: string }) => void;
}

export const LightColorPicker = memo(function LightColorPicker({
  colorHex,
  onChange,
}: LightColorPickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const presetName = findPresetName(colorHex);
  const [isCustom, setIsCustom] = useState(presetName === undefined);
  return (
    <View style={styles.picker}>
      <GradientBar colors={[UNLIT_COLOR, colorHex]} height={44} radius={RADII.sm} />
      <View role="radiogroup" aria-label="Light color" style={styles.swatches}>
        {LIGHT_PRESETS.map((preset) => (
          <Swatch
            key={preset.name}
            label={preset.name}
            colorHex={preset.colorHex}
            isSelected={!isCustom && preset.name === presetName}
            onPress={() => {
              setIsCustom(false);
              onChange({ colorHex: preset.colorHex });
            }}
          />
        ))}
        <Swatch
          label="Custom color"
          icon="droplet"
          colorHex={isCustom ? colorHex : undefined}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && <CustomColorSliders initialColorHex={colorHex} onChange={onChange} />}
    </View>
  );
});

interface SwatchProps {
  label: string;
  colorHex?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ label, colorHex, icon, isSelected, onPress }: SwatchProps): ReactElement {
  const styles = useStyles(createStyles);
  const iconName = icon ?? (isSelected ? 'check' : undefined);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.fill, colorHex !== undefined && { backgroundColor: colorHex }]}>
          {iconName && (
            <Icon name={iconName} size={18} style={colorHex !== undefined && styles.iconOnColor} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { paddingTop: SPACING.sm },
    swatches: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginTop: SPACING.sm,
      marginHorizontal: -SPACING.xs,
    },
    swatch: { width: '25%' },
    ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.primary },
    fill: {
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: RADII.pill,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surfaceContainerHigh,
    },
    iconOnColor: { color: LIGHT_COLORS.onSurface },
  });
