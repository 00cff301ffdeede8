import type { Catalog } from '@/rules/content';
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

export function describeCatalog({ knowledge, questions, passages, terms }: Catalog): string {
  return `${knowledge.length} topics, ${questions.length} questions, ${passages.length} passages and ${terms.length} terms`;
}
