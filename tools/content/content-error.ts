/** Runs `action` and prefixes each line of any error with `location`, so that messages name file, id and cause. */
export function withLocation<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const lines = getErrorMessage(error).split('\n');
    throw new Error(lines.map((line) => `${location}: ${line}`).join('\n'));
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function throwIfAny(messages: string[]): void {
  if (messages.length > 0) throw new Error(messages.join('\n'));
}

/** Like `Array.map`, but visits every item and then throws all failures together. */
export function mapCollectingErrors<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Result[] {
  const messages: string[] = [];
  const results = items.flatMap((item, index) => {
    try {
      return [convert(item, index)];
    } catch (error) {
      messages.push(getErrorMessage(error));
      return [];
    }
  });
  throwIfAny(messages);
  return results;
}
