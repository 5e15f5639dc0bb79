/** A refusal whose `userMessage` tells the user what to do. `message` is for developers. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

/** Returns the sentence to show for a failed action. */
export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.userMessage
    : 'Something went wrong. Please try again.';
}
