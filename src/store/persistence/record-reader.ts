import type { KeyValueStorage } from '@/services/services';

/** Reads stored values, and remembers those that are missing or do not parse. A failed read rejects. */
export class RecordReader {
  /** The text under each key that could not be parsed; null if the key was missing. */
  readonly corruptValues = new Map<string, string | null>();

  constructor(private readonly storage: KeyValueStorage) {}

  async readValue<Value>(key: string, parseJson: (json: unknown) => Value): Promise<Value | undefined> {
    const text = await this.storage.getItem(key);
    try {
      return parseJson(JSON.parse(text ?? ''));
    } catch (error) {
      return this.reportCorruptValue(key, text, error);
    }
  }

  /** Parses one part of a value that has been read already. */
  parsePart<Value>(name: string, json: unknown, parseJson: (json: unknown) => Value): Value | undefined {
    try {
      return parseJson(json);
    } catch (error) {
      return this.reportCorruptValue(name, JSON.stringify(json ?? null), error);
    }
  }

  private reportCorruptValue(key: string, text: string | null, cause: unknown): undefined {
    console.warn(`Stored value ${key} is ${text === null ? 'missing' : 'corrupt'}`, cause);
    this.corruptValues.set(key, text);
  }
}
