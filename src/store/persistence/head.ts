import { z } from 'zod';
import { tryParseJson } from '@/rules/json';
import { userDataSchema } from '@/rules/user-data';
import { encodedSessionsSchema } from './session-codec';

export const STORAGE_VERSION = 1;

/** The one record that every save rewrites. Older sessions are sealed in the chunks that it counts. */
const headSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  revision: z.int(),
  installId: z.string(),
  historyId: z.string(),
  chunkCount: z.int(),
  questionIds: z.array(z.string()),
  recentSessions: encodedSessionsSchema,
  data: userDataSchema.omit({ sessions: true }),
});

export type Head = z.infer<typeof headSchema>;

export class NewerVersionError extends Error {}

const newerHeadSchema = z.object({ version: z.number().gt(STORAGE_VERSION) });

/** Returns null for a damaged head, and throws for one that a later release wrote. */
export function parseHead(text: string): Head | null {
  const json = tryParseJson(text);
  const newerHead = newerHeadSchema.safeParse(json).data;
  if (newerHead)
    throw new NewerVersionError(`Storage version ${newerHead.version} is newer than ${STORAGE_VERSION}`);
  return headSchema.safeParse(json).data ?? null;
}
