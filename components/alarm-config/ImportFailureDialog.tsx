import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { describeImportFailure, type ImportFailure } from '@/domain/media-import';

interface ImportFailureDialogProps {
  failures: ImportFailure[];
  onClose: () => void;
}

export function ImportFailureDialog({
  failures,
  onClose,
}: ImportFailureDialogProps): ReactElement | null {
  if (failures.length === 0) return null;
  return (
    <Dialog
      isOpen
      title={
        failures.length === 1 ? 'One file wasn’t added' : `${failures.length} files weren’t added`
      }
      onClose={onClose}
      actions={<Button variant="text" label="OK" onPress={onClose} />}
    >
      {failures.map((failure, index) => (
        <View key={index}>
          <Text weight="medium">{failure.fileName}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {describeImportFailure(failure)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
