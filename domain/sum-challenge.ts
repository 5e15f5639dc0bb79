/** The sum that the dismiss method `math` asks for. */
export interface SumChallenge {
  firstOperand: number;
  secondOperand: number;
}

const MIN_OPERAND = 11;
const MAX_OPERAND = 59;

export const MAX_ANSWER_LENGTH = String(2 * MAX_OPERAND).length;

/** `getRandomFraction` returns a number from 0 up to, but not including, 1. */
export function createSumChallenge(getRandomFraction: () => number): SumChallenge {
  const createOperand = (): number =>
    MIN_OPERAND + Math.floor(getRandomFraction() * (MAX_OPERAND - MIN_OPERAND + 1));
  return { firstOperand: createOperand(), secondOperand: createOperand() };
}

export function isCorrectAnswer(challenge: SumChallenge, answer: string): boolean {
  return Number(answer) === challenge.firstOperand + challenge.secondOperand;
}
