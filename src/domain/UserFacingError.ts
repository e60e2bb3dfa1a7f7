/** A rejected input or edit. `message` is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
