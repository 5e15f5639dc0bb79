import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import {
  describeAlarmListItem,
  formatAlarmName,
  type AlarmListItem,
} from '@/components/alarm-list/alarm-list-items';
import { AlarmSummary } from '@/components/alarm-list/AlarmSummary';
import { SwipeToDelete } from '@/components/alarm-list/SwipeToDelete';
import { useEnabledMutation } from '@/components/alarm-list/use-enabled-mutation';
import { useListActions } from '@/components/alarm-list/use-list-actions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Switch } from '@/components/ui/Switch';
import { SWITCH_WIDTH } from '@/components/ui/SwitchTrack';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_GAP, SPACING } from '@/constants/spacing';

const ACCESSIBILITY_ACTIONS = [
  { name: 'delete', label: 'Delete alarm' },
  { name: 'longpress', label: 'More options' },
];

interface AlarmCardProps {
  item: AlarmListItem;
  onOpenMenu: (alarmId: string) => void;
}

export const AlarmCard = memo(function AlarmCard({
  item,
  onOpenMenu,
}: AlarmCardProps): ReactElement {
  const { alarm, use24h, snoozedOccurrenceId } = item;
  const { deleteAlarm } = useAlarmActions();
  const { editAlarm, openRing } = useListActions();
  const { mutate, isPending, variables } = useEnabledMutation();
  // The id is compared because a recycled cell keeps the mutation of its previous alarm.
  const isSwitchOn =
    isPending && variables.alarmId === alarm.id ? variables.enabled : alarm.enabled;

  const swipeOffsetX = useSharedValue(0);
  /** A release that ends a swipe, or a tap on a card that is sliding out, is not a press. */
  const isSwiping = (): boolean => swipeOffsetX.get() < 0;

  function handleSwitchChange(enabled: boolean): void {
    if (!isSwiping()) mutate({ alarmId: alarm.id, enabled });
  }

  function handleEditPress(): void {
    if (!isSwiping()) editAlarm(alarm.id);
  }

  function handlePress(): void {
    if (isSwiping()) return;
    if (snoozedOccurrenceId === null) editAlarm(alarm.id);
    else openRing(snoozedOccurrenceId);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void deleteAlarm(alarm.id);
    if (nativeEvent.actionName === 'longpress') onOpenMenu(alarm.id);
  }

  return (
    <View style={styles.cell}>
      <SwipeToDelete itemId={alarm.id} offsetX={swipeOffsetX} onDelete={deleteAlarm}>
        <Card>
          <View style={styles.body}>
            <Touchable
              aria-label={describeAlarmListItem(item)}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={handleAccessibilityAction}
              onPress={handlePress}
              onLongPress={() => onOpenMenu(alarm.id)}
              style={styles.summary}
            >
              <AlarmSummary item={item} />
            </Touchable>
            {/* The switch overlays the button because screen readers skip a nested control. */}
            <View style={styles.switch}>
              <Switch
                label={`Alarm ${formatAlarmName(alarm, use24h)}`}
                value={isSwitchOn}
                onChange={handleSwitchChange}
              />
            </View>
          </View>
          {snoozedOccurrenceId !== null && (
            <>
              <Divider />
              <View style={styles.snoozeActions}>
                <Button variant="text" size="small" label="Show countdown" onPress={handlePress} />
                <Button variant="text" size="small" label="Edit alarm" onPress={handleEditPress} />
              </View>
            </>
          )}
        </Card>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: CARD_GAP },
  body: { justifyContent: 'center' },
  summary: {
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 14,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg + SWITCH_WIDTH + SPACING.xs,
  },
  switch: { position: 'absolute', right: SPACING.lg },
  snoozeActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
