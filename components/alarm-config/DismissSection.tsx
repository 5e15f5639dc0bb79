import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/spacing';
import { MAX_SNOOZES_RANGE, SNOOZE_MIN_RANGE } from '@/domain/limits';

import { Caption } from './Caption';
import {
  DISMISS_METHOD_OPTIONS,
  formatMaxSnoozes,
  formatMinutes,
  summarizeDismissConfig,
} from './config-text';
import type { SectionProps } from './section-props';

const VOLUME_KEY_OPTIONS = [
  { value: 'none', label: 'Do nothing' },
  { value: 'snooze', label: 'Snooze' },
  { value: 'dismiss', label: 'Dismiss' },
] as const;

export const DismissSection = memo(function DismissSection({
  value,
  onChange,
}: SectionProps<'dismissConfig'>): ReactElement {
  return (
    <Section icon="moon" title="Dismiss and snooze" summary={summarizeDismissConfig(value)}>
      <SegmentedControl
        label="How to dismiss"
        options={DISMISS_METHOD_OPTIONS}
        value={value.method}
        onChange={(method) => onChange({ method })}
      />
      <SwitchRow
        label="Snooze"
        value={value.snoozeEnabled}
        onChange={(snoozeEnabled) => onChange({ snoozeEnabled })}
      />
      {value.snoozeEnabled && (
        <>
          <SliderRow
            label="Snooze length"
            value={value.snoozeMin}
            range={SNOOZE_MIN_RANGE}
            formatValue={formatMinutes}
            onChange={(snoozeMin) => onChange({ snoozeMin })}
          />
          <SliderRow
            label="Max snoozes"
            value={value.maxSnoozes}
            range={MAX_SNOOZES_RANGE}
            formatValue={formatMaxSnoozes}
            onChange={(maxSnoozes) => onChange({ maxSnoozes })}
          />
        </>
      )}
      <Divider style={styles.divider} />
      <Caption>Volume buttons while it rings</Caption>
      <SegmentedControl
        label="Volume buttons"
        options={VOLUME_KEY_OPTIONS}
        value={value.volumeKeyAction}
        onChange={(volumeKeyAction) => onChange({ volumeKeyAction })}
      />
      {value.volumeKeyAction === 'snooze' && !value.snoozeEnabled && (
        <Caption>Snooze is off, so the volume buttons will do nothing.</Caption>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({ divider: { marginVertical: SPACING.sm } });
