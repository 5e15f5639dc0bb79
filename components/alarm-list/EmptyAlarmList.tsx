import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '@/components/alarm-list/StorageNotice';
import { useListActions } from '@/components/alarm-list/use-list-actions';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';

export function EmptyAlarmList(): ReactElement {
  const { addAlarm } = useListActions();
  return (
    <EmptyState
      header={
        <View style={styles.notice}>
          <StorageNotice />
        </View>
      }
      title="No alarms yet"
      message="Wake up to music and light that rise slowly before your alarm."
      action={{ label: 'Add alarm', icon: 'plus', onPress: addAlarm }}
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg } });
