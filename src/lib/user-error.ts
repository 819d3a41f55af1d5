/** An expected failure: `message` is for programmers and `userMessage` is for the screen. */
export class UserError extends Error {
  readonly userMessage: string;

  constructor(message: string, options: { userMessage: string; cause?: unknown }) {
    super(message, { cause: options.cause });
    this.name = 'UserError';
    this.userMessage = options.userMessage;
  }
}

/** Returns text that is safe to show. The message of any other error never reaches a screen. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.userMessage : fallbackMessage;
}
