import type { SearchDocument } from '@/rules/search/search-index';
import type { PassageBody, TopicBody } from '@/typesetting/bodies';
import type { GlyphTable } from '@/typesetting/rich-text';
import { compilePassage } from './compile-passage';
import { compileTopic } from './compile-topic';
import { listSearchDocuments } from './search-documents';
import type { PassageFile, SourceFile, Topic } from './sources';

export type CompiledSource = (
  | { kind: 'topic'; source: Topic; body: TopicBody }
  | { kind: 'passage'; source: PassageFile; body: PassageBody }
) & { glyphs: GlyphTable; searchDocuments: SearchDocument[] };

export function compileSource(source: SourceFile): CompiledSource {
  const glyphs: GlyphTable = {};
  const context = { sourceId: source.id, glyphs };
  const compiled =
    source.kind === 'passage'
      ? { kind: 'passage' as const, source, body: compilePassage(source, context) }
      : { kind: 'topic' as const, source, body: compileTopic(source, context) };
  return { ...compiled, glyphs, searchDocuments: listSearchDocuments(source) };
}
