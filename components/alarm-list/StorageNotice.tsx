import type { ReactElement } from 'react';

import { useEditableSettings } from '@/components/settings/use-editable-settings';
import { Notice } from '@/components/ui/Notice';
import type { CollectionName, StorageProblem } from '@/domain/settings';

const DAMAGE_MESSAGES: Record<CollectionName, string> = {
  alarms: 'Your alarms couldn’t be read. Please set them again.',
  tracks: 'Some of your tracks couldn’t be read. Please add them again.',
  settings: 'Your settings couldn’t be read, so they were reset.',
  ringSessions: 'A snooze may have been lost.',
};

function describeProblem({ collection, cause }: StorageProblem): string {
  if (cause === 'newerVersion') {
    return 'It was saved by a newer version of Dawnsong. Please check your alarms and settings.';
  }
  if (cause === 'invalidRecords' && collection === 'alarms') {
    return 'Some of your alarms couldn’t be read. Please check that none is missing.';
  }
  return DAMAGE_MESSAGES[collection];
}

export function StorageNotice(): ReactElement | null {
  const { settings, updateSettings } = useEditableSettings();
  if (settings.storageProblems.length === 0) return null;

  const sentences = new Set(settings.storageProblems.map(describeProblem));
  return (
    <Notice
      icon="alert-triangle"
      title="There’s a problem with saved data"
      message={[...sentences, 'A copy of the old data was kept on this phone.'].join(' ')}
      action={{ label: 'OK', onPress: () => updateSettings({ storageProblems: [] }) }}
    />
  );
}
