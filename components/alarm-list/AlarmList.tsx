import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createAlarmListItems, type AlarmListItem } from '@/components/alarm-list/alarm-list-items';
import { AlarmCard } from '@/components/alarm-list/AlarmCard';
import { AlarmListHeader } from '@/components/alarm-list/AlarmListHeader';
import { AlarmMenu } from '@/components/alarm-list/AlarmMenu';
import { useListActions } from '@/components/alarm-list/use-list-actions';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';
import type { AlarmSnapshot } from '@/services/snapshot-store';

/** Lets the last card scroll clear of the add button. */
const BOTTOM_PADDING = 96;
/** Anchoring to the first card would push a new notice or a restored alarm out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item: AlarmListItem): string => item.alarm.id;

export const AlarmList = memo(function AlarmList(): ReactElement {
  const insets = useSafeAreaInsets();
  const { getTime, playHaptic } = useServices();
  const { addAlarm } = useListActions();
  const items = useSnapshot(
    useCallback(({ state }: AlarmSnapshot) => createAlarmListItems(state, getTime()), [getTime]),
  );
  const [menuAlarmId, setMenuAlarmId] = useState<string | null>(null);
  const menuItem = items.find((item) => item.alarm.id === menuAlarmId);

  const openMenu = useCallback(
    (alarmId: string) => {
      playHaptic('impact');
      setMenuAlarmId(alarmId);
    },
    [playHaptic],
  );
  const renderItem = useCallback(
    ({ item }: { item: AlarmListItem }) => <AlarmCard item={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={AlarmListHeader}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      />
      <View style={[styles.addButton, { bottom: insets.bottom + SPACING.lg }]}>
        <IconButton variant="floating" icon="plus" label="Add alarm" onPress={addAlarm} />
      </View>
      {menuItem && <AlarmMenu item={menuItem} onClose={() => setMenuAlarmId(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  addButton: { position: 'absolute', alignSelf: 'center' },
});
