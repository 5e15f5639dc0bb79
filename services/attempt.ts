import type { SystemPort } from './ports';

/** Runs `action`. If it fails, logs the error under `operation` and resolves to undefined. */
export async function attemptAction<Result>(
  system: SystemPort,
  operation: string,
  action: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    system.logError(operation, error);
    return undefined;
  }
}
