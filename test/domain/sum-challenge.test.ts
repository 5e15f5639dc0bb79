import { createSumChallenge, isCorrectAnswer, MAX_ANSWER_LENGTH } from '@/domain/sum-challenge';

it.each([
  [0, 11],
  [0.9999, 59],
])('turns the random fraction %f into the operand %i', (fraction, expectedOperand) => {
  expect(createSumChallenge(() => fraction)).toEqual({
    firstOperand: expectedOperand,
    secondOperand: expectedOperand,
  });
});

it('leaves room for the largest answer', () => {
  expect(MAX_ANSWER_LENGTH).toBe('118'.length);
});

it.each([
  ['73', true],
  ['72', false],
  ['', false],
])('judges "%s" for 27 + 46 as %s', (answer, expectedCorrect) => {
  expect(isCorrectAnswer({ firstOperand: 27, secondOperand: 46 }, answer)).toBe(expectedCorrect);
});
