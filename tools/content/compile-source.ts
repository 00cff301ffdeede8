import type { PassageBody, TopicBody } from '@/typesetting/bodies';
import type { GlyphTable } from '@/typesetting/rich-text';
import { compilePassage } from './compile-passage';
import { compileTopic } from './compile-topic';
import { listPlainTexts, type PlainText } from './plain-text';
import type { PassageFile, SourceFile, Topic } from './sources';

export type CompiledSource = (
  | { kind: 'topic'; source: Topic; body: TopicBody }
  | { kind: 'passage'; source: PassageFile; body: PassageBody }
) & { glyphs: GlyphTable; plainTexts: PlainText[] };

export function compileSource(source: SourceFile): CompiledSource {
  const glyphs: GlyphTable = {};
  const context = { sourceId: source.id, glyphs };
  const compiled =
    source.kind === 'passage'
      ? { kind: 'passage' as const, source, body: compilePassage(source, context) }
      : { kind: 'topic' as const, source, body: compileTopic(source, context) };
  return { ...compiled, glyphs, plainTexts: listPlainTexts(source) };
}
