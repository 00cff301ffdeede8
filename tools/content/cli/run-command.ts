import { getErrorMessage } from '../content-error';

/** Runs a command-line entry point, printing a failure without a stack trace. */
export async function runCommand(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
