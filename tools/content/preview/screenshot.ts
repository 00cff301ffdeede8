import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { getChromiumOptions } from '../../chromium';
import { FONT_FILES } from '../text/font';

/** Renders one phone-width panel of HTML in the given theme. */
export type RenderPanel = (colors: Colors) => string;

const PANEL_WIDTH_PX = 360;
const STYLES = `
  body { margin: 0; display: flex; flex-wrap: wrap; font: 16px/1.7 App, sans-serif }
  section { box-sizing: border-box; width: ${PANEL_WIDTH_PX}px; padding: 4px 10px 10px; border-bottom: 1px solid gray }
  p { margin: 4px 0 }
  .equation { text-align: center }
  .figure { display: block; margin: auto; stroke-linejoin: round; stroke-linecap: round }`;

function renderThemes(renderPanel: RenderPanel): string {
  return [LIGHT_COLORS, DARK_COLORS]
    .map(
      (colors) =>
        `<section style="background:${colors.surface};color:${colors.ink}">${renderPanel(colors)}</section>`,
    )
    .join('');
}

/** Saves panels, light beside dark, as `<filePrefix>-<n>.png`, and prints each path. */
export async function savePanels(
  panels: RenderPanel[],
  panelsPerFile: number,
  filePrefix: string,
): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const columnCount = 2 * Math.min(2, panelsPerFile, panels.length || 1);
    const page = await browser.newPage({ viewport: { width: PANEL_WIDTH_PX * columnCount, height: 100 } });
    const fontFace = `@font-face { font-family: App; src: url(data:font/ttf;base64,${readFileSync(FONT_FILES.regular, 'base64')}) }`;
    for (let start = 0; start < panels.length; start += panelsPerFile) {
      const html = panels
        .slice(start, start + panelsPerFile)
        .map(renderThemes)
        .join('');
      // Figure labels are outlines, so only pages with paragraphs need the font.
      await page.setContent(
        `<!doctype html><style>${html.includes('<p ') ? fontFace : ''}${STYLES}</style>${html}`,
      );
      await page.evaluate('document.fonts.ready');
      const path = `${filePrefix}-${start / panelsPerFile + 1}.png`;
      await page.screenshot({ path, fullPage: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}
