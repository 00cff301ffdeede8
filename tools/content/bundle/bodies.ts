import type { GlyphTable } from '@/typesetting/rich-text';
import type { CompiledSource } from '../compile-source';

const GLYPH_HASH = /(?<= )[0-9a-f]+(?=,)/g;

/** Serializes each body, and merges the glyph tables under short ids. */
export function bundleBodies(compiledSources: CompiledSource[]) {
  const glyphs: GlyphTable = {};
  const shortIds = new Map<string, string>();
  const bodies: Record<string, string> = {};
  for (const compiled of compiledSources) {
    const shortenId = (hash: string) => {
      const shortId = shortIds.get(hash) ?? shortIds.size.toString(36);
      shortIds.set(hash, shortId);
      glyphs[shortId] = compiled.glyphs[hash];
      return shortId;
    };
    bodies[compiled.source.id] = JSON.stringify(compiled.body, (key, value: unknown) =>
      key === 'math' ? String(value).replace(GLYPH_HASH, shortenId) : value,
    );
  }
  return { bodies, glyphs };
}
