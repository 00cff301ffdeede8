import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import * as v from 'valibot';
import type { KnowledgeKind, Paper } from '@/rules/content';
import { mapSubjects, SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { withLocation } from './content-error';
import {
  lawsSchema,
  passageSchema,
  syllabusSchema,
  topicSchema,
  type PassageSource,
  type TermSource,
  type TopicSource,
} from './source-schema';

export interface TopicEntry {
  kind: KnowledgeKind;
  id: string;
  subjectId: SubjectId;
  fieldId: string;
  file: string;
}

export interface PassageEntry {
  kind: 'passage';
  id: string;
  subjectId: SubjectId;
  paperId: string;
  paperIndex: number;
  file: string;
}

export type SourceEntry = TopicEntry | PassageEntry;
export type Topic = TopicEntry & TopicSource;
export type PassageFile = PassageEntry & PassageSource;
export type SourceFile = Topic | PassageFile;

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

/** Questions and figures have ids that are local to their source file. */
export function qualifyId(entry: SourceEntry, localId: string): string {
  return `${entry.id}.${localId}`;
}

export function getTermId(topic: TopicEntry, term: TermSource): string {
  return qualifyId(topic, `term.${term.id}`);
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

export const papers: Paper[] = SUBJECT_IDS.flatMap((subjectId) =>
  syllabi[subjectId].papers.map(({ sealed, passages }, index) => ({
    id: `${subjectId}-paper-${index + 1}`,
    subjectId,
    number: index + 1,
    sealed,
    passageIds: passages,
  })),
);

const passageEntries: PassageEntry[] = papers.flatMap(({ id: paperId, subjectId, passageIds }) =>
  passageIds.map((id, paperIndex) => ({
    kind: 'passage',
    id,
    subjectId,
    paperId,
    paperIndex,
    file: `content/${subjectId}/passages/${id}.yaml`,
  })),
);

export const sourceEntries: SourceEntry[] = [...topicEntries, ...passageEntries];

export function findTopicEntry(id: string): TopicEntry | undefined {
  return topicEntries.find((entry) => entry.id === id);
}

export function readSourceFile(entry: SourceEntry): SourceFile {
  return entry.kind === 'passage'
    ? { ...entry, ...readSource(entry.file, passageSchema) }
    : { ...entry, ...readSource(entry.file, topicSchema) };
}

/** Resolves file paths and the ids of topics, passages, fields, papers and subjects. No selector means every file. */
export function selectSourceEntries(selectors: string[]): SourceEntry[] {
  if (selectors.length === 0) return sourceEntries;
  return selectors.flatMap((selector) => {
    const name = path.basename(selector, '.yaml');
    const matches = sourceEntries.filter((entry) =>
      [entry.id, entry.subjectId, entry.kind === 'passage' ? entry.paperId : entry.fieldId].includes(name),
    );
    if (matches.length === 0)
      throw new Error(`"${selector}" matches no topic, passage, field, paper or subject`);
    return matches;
  });
}
