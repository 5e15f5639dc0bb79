import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useIsCompactHeight } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import type { DismissProps } from '@/components/wake-up/dismiss-props';
import { Keypad } from '@/components/wake-up/Keypad';
import { FOCUS_DELAY_MS } from '@/components/wake-up/SnoozeButton';
import { RADII, SPACING } from '@/constants/spacing';
import { SECOND_MS } from '@/domain/durations';
import { createSumChallenge, isCorrectAnswer, MAX_ANSWER_LENGTH } from '@/domain/sum-challenge';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useServices } from '@/hooks/use-services';

/** The focus on Snooze would interrupt an earlier announcement. */
const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + SECOND_MS;
const PROMPT = 'Solve to dismiss';
const WRONG_ANSWER_PROMPT = 'Not quite. Try again';

export function SolveToDismiss({ colors, onDismiss }: DismissProps): ReactElement {
  const { playHaptic } = useServices();
  const isCompactHeight = useIsCompactHeight();
  const isAnnouncementDue = useHasElapsed(ANNOUNCEMENT_DELAY_MS);
  const [challenge] = useState(() => createSumChallenge(Math.random));
  const [answer, setAnswer] = useState('');
  const [wasAnswerWrong, setWasAnswerWrong] = useState(false);
  const spokenSum = `What is ${challenge.firstOperand} plus ${challenge.secondOperand}?`;

  useEffect(() => {
    if (isAnnouncementDue) AccessibilityInfo.announceForAccessibility(`${PROMPT}. ${spokenSum}`);
  }, [isAnnouncementDue, spokenSum]);

  function editAnswer(edit: (current: string) => string): void {
    playHaptic('selection');
    setWasAnswerWrong(false);
    setAnswer((current) => edit(current).slice(0, MAX_ANSWER_LENGTH));
  }

  function submitAnswer(): void {
    if (isCorrectAnswer(challenge, answer)) return onDismiss();
    playHaptic('error');
    setWasAnswerWrong(true);
    setAnswer('');
    AccessibilityInfo.announceForAccessibility(`${WRONG_ANSWER_PROMPT}. ${spokenSum}`);
  }

  const sumProps = {
    variant: 'time',
    isTabular: true,
    maxFontSizeMultiplier: 1,
    style: { fontSize: isCompactHeight ? 32 : 42 },
  } as const;

  return (
    <View
      style={[
        styles.panel,
        isCompactHeight && styles.compactPanel,
        { backgroundColor: colors.container, borderColor: colors.outline },
      ]}
    >
      <View
        accessible
        role="group"
        aria-label={answer === '' ? spokenSum : `${spokenSum} Your answer: ${answer}`}
      >
        <ControlText
          variant="bodySmall"
          color={wasAnswerWrong ? colors.accent : colors.onContainer}
        >
          {wasAnswerWrong ? WRONG_ANSWER_PROMPT : PROMPT}
        </ControlText>
        <View style={styles.equation}>
          <ControlText {...sumProps} color={colors.onContainer}>
            {challenge.firstOperand} + {challenge.secondOperand} =
          </ControlText>
          <View style={[styles.answer, { borderColor: colors.accent }]}>
            <ControlText {...sumProps} color={colors.accent}>
              {answer}
            </ControlText>
          </View>
        </View>
      </View>
      <Keypad
        colors={colors}
        onDigit={(digit) => editAnswer((current) => current + digit)}
        onDelete={() => editAnswer((current) => current.slice(0, -1))}
        onSubmit={submitAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: SPACING.lg, borderWidth: 1, borderRadius: 32 },
  compactPanel: { gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.card + SPACING.xs },
  equation: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  answer: { minWidth: 64, borderBottomWidth: 2, marginBottom: -2 },
});
