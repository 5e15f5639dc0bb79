import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import {
  describeAlarmListItem,
  formatAlarmName,
  type AlarmListItem,
} from '@/components/alarm-list/alarm-list-items';
import { AlarmSummary } from '@/components/alarm-list/AlarmSummary';
import { AlarmSwitch } from '@/components/alarm-list/AlarmSwitch';
import { SwipeToDelete } from '@/components/alarm-list/SwipeToDelete';
import { useListActions } from '@/components/alarm-list/use-list-actions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SWITCH_WIDTH } from '@/components/ui/SwitchTrack';
import { CARD_GAP, RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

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
  const styles = useStyles(createStyles);
  const { alarm, use24h, snoozedOccurrenceId } = item;
  const { deleteAlarm } = useAlarmActions();
  const { editAlarm, openRing } = useListActions();
  const swipeOffsetX = useSharedValue(0);
  /** A release that ends a swipe, or a tap on a card that is sliding out, is not a press. */
  const isSwiping = (): boolean => swipeOffsetX.get() < 0;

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
            <Pressable
              role="button"
              aria-label={describeAlarmListItem(item)}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={handleAccessibilityAction}
              onPress={handlePress}
              onLongPress={() => onOpenMenu(alarm.id)}
              style={({ pressed }) => [styles.summary, pressed && styles.pressedSummary]}
            >
              <AlarmSummary item={item} />
            </Pressable>
            {/* The switch overlays the button because screen readers skip a nested control. */}
            <View style={styles.switch}>
              <AlarmSwitch
                alarmId={alarm.id}
                label={`Alarm ${formatAlarmName(alarm, use24h)}`}
                isSwiping={isSwiping}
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

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { paddingHorizontal: SPACING.lg, paddingBottom: CARD_GAP },
    body: { justifyContent: 'center' },
    summary: {
      flexDirection: 'row',
      gap: 14,
      paddingVertical: 14,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.lg + SWITCH_WIDTH + SPACING.xs,
      borderRadius: RADII.card,
    },
    pressedSummary: { backgroundColor: colors.surfaceContainer },
    switch: { position: 'absolute', right: SPACING.lg },
    snoozeActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  });
