import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { FONT_FAMILIES } from '@/constants/typography';
import { formatCountdown } from '@/domain/format';
import type { TimeOfDay } from '@/domain/local-time';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-snapshot';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

import { useDraftForecast, type DraftSchedule } from '../use-draft-forecast';
import {
  formatField,
  getFieldValue,
  parseField,
  setFieldValue,
  TIME_FIELD_LABELS,
  type TimeField,
} from './time-fields';
import { TimeDial } from './TimeDial';
import { TimeFieldRow } from './TimeFieldRow';
import { useTimeEntry } from './use-time-entry';

interface TimePickerDialogProps {
  schedule: DraftSchedule;
  onConfirm: (timeOfDay: TimeOfDay) => void;
  onCancel: () => void;
}

/** Mounted for one choice, starting from the time of `schedule`. */
export function TimePickerDialog({
  schedule,
  onConfirm,
  onCancel,
}: TimePickerDialogProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { playHaptic } = useServices();
  const { use24h } = useSettings();
  const entry = useTimeEntry(schedule, use24h);
  const { timeOfDay, activeField, typedText, errorMessage } = entry;
  const { mainAtMs, snoozeEndsAtMs, time } = useDraftForecast({ ...schedule, ...timeOfDay });
  const minuteInputRef = useRef<TextInput>(null);
  const dialValue = getFieldValue(timeOfDay, activeField, use24h);

  function changeDialValue(value: number) {
    if (value === dialValue) return;
    playHaptic('selection');
    entry.setTimeOfDay(setFieldValue(timeOfDay, activeField, value, use24h));
  }

  function confirmTime() {
    if (errorMessage === null) onConfirm(timeOfDay);
  }

  function renderField(field: TimeField) {
    const digitStyle = [styles.digits, field === activeField && styles.activeDigits];
    if (typedText === null) {
      const digits = formatField(timeOfDay, field, use24h);
      return (
        <Touchable
          aria-label={`${TIME_FIELD_LABELS[field]}, ${digits}`}
          onPress={() => entry.setActiveField(field)}
          style={styles.field}
        >
          <Text allowFontScaling={false} isTabular style={digitStyle}>
            {digits}
          </Text>
        </Touchable>
      );
    }
    const isHour = field === 'hour';
    const focusMinute = () => minuteInputRef.current?.focus();
    return (
      <TextInput
        ref={isHour ? undefined : minuteInputRef}
        aria-label={TIME_FIELD_LABELS[field]}
        value={typedText[field]}
        inputMode="numeric"
        maxLength={2}
        enterKeyHint={isHour ? 'next' : 'done'}
        submitBehavior="submit"
        autoFocus={isHour}
        selectTextOnFocus
        allowFontScaling={false}
        cursorColor={colors.primary}
        onFocus={() => entry.setActiveField(field)}
        onSubmitEditing={isHour ? focusMinute : confirmTime}
        onChangeText={(text) => {
          entry.typeText(field, text);
          if (isHour && text.length === 2 && parseField(text, field, use24h) !== null)
            focusMinute();
        }}
        style={[styles.field, digitStyle]}
      />
    );
  }

  return (
    <Dialog
      isOpen
      title="Wake up at"
      hasCompactTitle
      hasTextInput={typedText !== null}
      onClose={onCancel}
      actions={
        <>
          <IconButton
            icon={typedText ? 'clock' : 'edit-3'}
            iconSize={20}
            color="onSurfaceVariant"
            label={typedText ? 'Use the dial' : 'Type the time'}
            onPress={entry.toggleKeyboardEntry}
            style={styles.modeButton}
          />
          <Button variant="text" label="Cancel" onPress={onCancel} />
          <Button
            variant="text"
            label="OK"
            disabled={errorMessage !== null}
            onPress={confirmTime}
          />
        </>
      }
    >
      <View style={styles.readout}>
        <TimeFieldRow
          timeOfDay={timeOfDay}
          use24h={use24h}
          activeField={activeField}
          renderField={renderField}
          onChange={entry.setTimeOfDay}
        />
        <View aria-live="polite" collapsable={false}>
          <Text
            variant="bodySmall"
            weight="medium"
            color={errorMessage === null ? 'primary' : 'error'}
            isTabular
            style={styles.status}
          >
            {errorMessage ??
              `Rings in ${formatCountdown((snoozeEndsAtMs ?? mainAtMs) - time.nowMs)}`}
          </Text>
        </View>
      </View>
      {typedText === null && (
        <TimeDial
          scale={{ field: activeField, use24h }}
          value={dialValue}
          onChange={changeDialValue}
          onCommit={() => entry.setActiveField('minute')}
        />
      )}
    </Dialog>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    readout: { gap: SPACING.md },
    field: { flex: 1, width: '100%', padding: 0, borderRadius: RADII.sm },
    digits: {
      textAlign: 'center',
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 52,
      includeFontPadding: false,
      color: colors.onSurface,
    },
    activeDigits: { color: colors.primary },
    status: { textAlign: 'center' },
    modeButton: { marginRight: 'auto' },
  });
