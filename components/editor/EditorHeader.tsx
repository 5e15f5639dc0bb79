import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface EditorHeaderProps {
  isNew: boolean;
  onCancel: () => void;
  onDelete?: () => void;
}

export const EditorHeader = memo(function EditorHeader({
  isNew,
  onCancel,
  onDelete,
}: EditorHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={isNew ? 'New alarm' : 'Edit alarm'}
      leading={<IconButton icon="x" label="Cancel" onPress={onCancel} />}
      trailing={onDelete && <IconButton icon="trash-2" label="Delete alarm" onPress={onDelete} />}
    />
  );
});
