import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/use-theme';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button
            variant="text"
            label={confirmLabel}
            contentColor={isDestructive ? colors.error : colors.primary}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </Dialog>
  );
}
