import type { ReactElement } from 'react';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import { formatAlarmName, type AlarmListItem } from '@/components/alarm-list/alarm-list-items';
import { useListActions } from '@/components/alarm-list/use-list-actions';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { isRepeating } from '@/domain/alarm';

interface AlarmMenuProps {
  item: AlarmListItem;
  onClose: () => void;
}

/** The long-press menu of a card. */
export function AlarmMenu({ item: { alarm, use24h }, onClose }: AlarmMenuProps): ReactElement {
  const { deleteAlarm } = useAlarmActions();
  const { editAlarm, setSkipNext } = useListActions();

  const createPressHandler = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen title={formatAlarmName(alarm, use24h)} onClose={onClose}>
      {alarm.enabled && isRepeating(alarm) && (
        <MenuRow
          icon={alarm.skipNext ? 'rotate-ccw' : 'skip-forward'}
          label={alarm.skipNext ? 'Don’t skip' : 'Skip next'}
          description={alarm.skipNext ? 'Rings as usual again' : 'Stays quiet once, then repeats'}
          onPress={createPressHandler(() => setSkipNext(alarm.id, !alarm.skipNext))}
        />
      )}
      <MenuRow icon="edit-2" label="Edit" onPress={createPressHandler(() => editAlarm(alarm.id))} />
      <MenuRow
        icon="trash-2"
        label="Delete"
        isDestructive
        onPress={createPressHandler(() => void deleteAlarm(alarm.id))}
      />
    </Sheet>
  );
}
