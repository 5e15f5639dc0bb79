import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

const PREVIEW_HEIGHT = 148;

const PLACEHOLDERS = {
  empty: {
    icon: 'image',
    color: 'primary',
    title: 'No image yet',
    message: 'Until you choose one, the light uses its color.',
  },
  missing: {
    icon: 'alert-triangle',
    color: 'error',
    title: 'Image not found',
    message: 'The light will use its color instead.',
  },
} as const;

interface LightImagePickerProps {
  imageUri: string | null;
  isMissing: boolean;
  isImporting: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function LightImagePicker({
  imageUri,
  isMissing,
  isImporting,
  onPick,
  onRemove,
}: LightImagePickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const hasImage = imageUri !== null && !isMissing;
  const { icon, color, title, message } = PLACEHOLDERS[isMissing ? 'missing' : 'empty'];
  return (
    <View style={styles.picker}>
      {hasImage ? (
        <Image
          accessible
          alt="Your wake-up image"
          source={{ uri: imageUri }}
          resizeMethod="resize"
          style={styles.image}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon name={icon} size={28} color={color} />
          <Text weight="medium">{title}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {isImporting && (
          <View accessible role="progressbar" aria-label="Adding image">
            <ActivityIndicator aria-hidden color={colors.primary} />
          </View>
        )}
        <Button
          variant="tonal"
          size="small"
          label={hasImage ? 'Change image' : 'Choose image'}
          disabled={isImporting}
          onPress={onPick}
        />
        {imageUri !== null && (
          <Button
            variant="text"
            size="small"
            label="Remove"
            aria-label="Remove image"
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { gap: SPACING.xs, paddingTop: SPACING.sm },
    image: {
      height: PREVIEW_HEIGHT,
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainer,
    },
    placeholder: {
      minHeight: PREVIEW_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.lg,
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainer,
    },
    message: { textAlign: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  });
