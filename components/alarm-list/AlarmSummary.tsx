import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlarmListItem } from '@/components/alarm-list/alarm-list-items';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { formatRepeatDays, formatTimeParts } from '@/domain/format';
import { useTheme } from '@/hooks/use-theme';

/** The accent bar, time, label, days and badges of a card. */
export function AlarmSummary({ item }: { item: AlarmListItem }): ReactElement {
  const { colors } = useTheme();
  const { alarm, use24h, badges } = item;
  const { digits, period } = formatTimeParts(alarm, use24h);
  const repeatText = formatRepeatDays(alarm.repeatDays);
  const accentColor = alarm.enabled ? alarm.screenLight.colorHex : colors.outlineVariant;

  return (
    <>
      <View style={[styles.accentBar, { backgroundColor: accentColor }]} />
      <View style={styles.details}>
        <View style={styles.time}>
          <Text
            variant="time"
            weight={alarm.enabled ? 'regular' : 'light'}
            color={alarm.enabled ? 'onSurface' : 'outline'}
          >
            {digits}
          </Text>
          {period !== null && <Text color="onSurfaceVariant">{period}</Text>}
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {alarm.label === '' ? repeatText : `${alarm.label} · ${repeatText}`}
        </Text>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(({ label, tone, icon }) => (
              <Badge key={icon} label={label} tone={tone} icon={icon} />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  accentBar: { width: 5, borderRadius: RADII.pill },
  details: { flex: 1 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
});
