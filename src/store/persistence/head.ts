import * as v from 'valibot';
import { tryParse, tryParseJson } from '@/rules/parsing';
import { userDataSchema } from '@/rules/user-data';
import { encodedSessionsSchema } from './session-codec';

export const STORAGE_VERSION = 1;

/** The one record that every save rewrites. Older sessions are sealed in the chunks that it counts. */
const headSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  revision: v.number(),
  installId: v.string(),
  historyId: v.string(),
  chunkCount: v.number(),
  questionIds: v.array(v.string()),
  recentSessions: encodedSessionsSchema,
  data: v.omit(userDataSchema, ['sessions']),
});

export type Head = v.InferOutput<typeof headSchema>;

export class NewerVersionError extends Error {}

const newerHeadSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });

/** Returns null for a damaged head, and throws for one that a later release wrote. */
export function parseHead(text: string): Head | null {
  const json = tryParseJson(text);
  const newerHead = tryParse(newerHeadSchema, json);
  if (newerHead)
    throw new NewerVersionError(`Storage version ${newerHead.version} is newer than ${STORAGE_VERSION}`);
  return tryParse(headSchema, json) ?? null;
}
