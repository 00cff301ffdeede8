import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import * as v from 'valibot';
import { mapSubjects, SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { withLocation } from './content-error';
import { lawsSchema, syllabusSchema, topicSchema, type TopicSource } from './source-schema';

export interface TopicEntry {
  id: string;
  subjectId: SubjectId;
  fieldId: string;
  kind: 'basic' | 'keypoint';
  file: string;
}

export type Topic = TopicEntry & TopicSource;

export function parseSource<Schema extends v.GenericSchema>(
  yamlText: string,
  schema: Schema,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, parseYaml(yamlText));
  if (result.success) return result.output;
  throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`).join('\n'));
}

export function readSource<Schema extends v.GenericSchema>(
  file: string,
  schema: Schema,
): v.InferOutput<Schema> {
  return withLocation(file, () => parseSource(readFileSync(file, 'utf8'), schema));
}

export function getFieldId(subjectId: SubjectId, localId: string): string {
  return `${subjectId}.${localId}`;
}

/** Questions and figures have ids that are local to their topic file. */
export function qualifyId(topic: TopicEntry, localId: string): string {
  return `${topic.id}.${localId}`;
}

export const syllabi = mapSubjects((subjectId) => readSource(`content/${subjectId}.yaml`, syllabusSchema));
export const laws = readSource('content/laws.yaml', lawsSchema);

export const topicEntries: TopicEntry[] = SUBJECT_IDS.flatMap((subjectId) =>
  syllabi[subjectId].fields.flatMap((field) =>
    [...field.basics, ...field.keypoints].map((id) => ({
      id,
      subjectId,
      fieldId: getFieldId(subjectId, field.id),
      kind: field.basics.includes(id) ? ('basic' as const) : ('keypoint' as const),
      file: `content/${subjectId}/${id}.yaml`,
    })),
  ),
);

export function readTopic(entry: TopicEntry): Topic {
  return { ...entry, ...readSource(entry.file, topicSchema) };
}

/** Resolves topic ids, topic file paths, field ids and subject ids. No selector means every topic. */
export function selectTopicEntries(selectors: string[]): TopicEntry[] {
  if (selectors.length === 0) return topicEntries;
  return selectors.flatMap((selector) => {
    const name = path.basename(selector, '.yaml');
    const matches = topicEntries.filter((entry) => [entry.id, entry.fieldId, entry.subjectId].includes(name));
    if (matches.length === 0) throw new Error(`"${selector}" matches no topic, field or subject`);
    return matches;
  });
}
