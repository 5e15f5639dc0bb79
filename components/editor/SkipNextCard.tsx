import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/spacing';
import { formatDate } from '@/domain/format';

import type { TimedForecast } from './use-draft-forecast';

interface SkipNextCardProps {
  /** Undefined while the switch follows `storedSkipNext`. */
  skipNext: boolean | undefined;
  storedSkipNext: boolean;
  forecast: TimedForecast;
  onChange: (changes: { skipNext: boolean | undefined }) => void;
}

export const SkipNextCard = memo(function SkipNextCard({
  skipNext,
  storedSkipNext,
  forecast: { mainAtMs, skippedAtMs, time },
  onChange,
}: SkipNextCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SwitchRow
        label="Skip next alarm"
        description={
          skippedAtMs === null
            ? `Sleep in on ${formatDate(mainAtMs, time, 'short')}`
            : `Won’t ring on ${formatDate(skippedAtMs, time, 'short')}`
        }
        value={skipNext ?? storedSkipNext}
        onChange={(value) => onChange({ skipNext: value === storedSkipNext ? undefined : value })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
