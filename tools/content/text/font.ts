import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { createOutline, joinRuns, type GlyphRun } from '../math/glyph-run';

export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
};

const IDEOGRAPH_ASCENT = 850;
const IDEOGRAPH_DEPTH = 120;

const font = create(readFileSync(FONT_FILES.regular)) as Font;

export function hasGlyph(character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

export function assertGlyphs(text: string): void {
  const missing = [...text].find((character) => !hasGlyph(character));
  if (missing) throw new Error(`the app font has no glyph for ${JSON.stringify(missing)}; write it in TeX`);
}

/** For titles and names, which list rows show without typesetting. */
export function assertPlainText(text: string): void {
  if (/[$\\*]/.test(text)) throw new Error(`"${text}" must be plain text, without TeX or bold`);
  assertGlyphs(text);
}

/** Converts plain text to outlines of the app font. */
export function outlineText(text: string, scale = 1): GlyphRun {
  assertGlyphs(text);
  return joinRuns(
    font.glyphsForString(text).map((glyph) => ({
      width: glyph.advanceWidth * scale,
      ascent: IDEOGRAPH_ASCENT * scale,
      depth: IDEOGRAPH_DEPTH * scale,
      glyphs: [{ outline: createOutline(glyph.path.toSVG(), scale, -scale), x: 0, y: 0 }],
    })),
  );
}

/** Returns the width in em of each character that is not full width, by character code. */
export function measureCharacters(
  characters: string,
  weight: keyof typeof FONT_FILES,
): Record<number, number> {
  const weightFont = create(readFileSync(FONT_FILES[weight])) as Font;
  const widths = [...characters].map(
    (character) =>
      [
        character.charCodeAt(0),
        weightFont.glyphsForString(character)[0].advanceWidth / weightFont.unitsPerEm,
      ] as const,
  );
  return Object.fromEntries(widths.filter(([, width]) => width !== 1));
}
