import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { getChromiumOptions } from '../../chromium';
import { FONT_FILES } from '../text/font';

export interface Sheet {
  name: string;
  /** Returns phone-width panels of HTML in the given theme. */
  renderPanels: (colors: Colors) => string[];
}

const OUTPUT_DIRECTORY = '.cache/preview';
const PANEL_WIDTH_PX = 360;
const COLUMN_COUNT = 4;
const STYLES = `
  body { margin: 0; display: flex; flex-wrap: wrap; font: 16px/1.7 App, sans-serif }
  section { box-sizing: border-box; width: ${PANEL_WIDTH_PX}px; padding: 4px 10px 10px; border-bottom: 1px solid gray }
  p { margin: 4px 0 }
  .heading { font-weight: bold; margin-top: 12px }
  .equations { text-align: center }
  .figure { display: block; margin: auto; stroke-linejoin: round; stroke-linecap: round }`;

function renderSheet({ renderPanels }: Sheet): string {
  const [light, dark] = [LIGHT_COLORS, DARK_COLORS].map((colors) =>
    renderPanels(colors).map(
      (panel) => `<section style="background:${colors.surface};color:${colors.ink}">${panel}</section>`,
    ),
  );
  return light.map((panel, index) => panel + dark[index]).join('');
}

/** Saves each sheet as a PNG, every panel light beside dark, and prints its path. */
export async function saveSheets(sheets: Sheet[]): Promise<void> {
  if (sheets.length === 0) return;
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ viewport: { width: PANEL_WIDTH_PX * COLUMN_COUNT, height: 100 } });
    const fontFace = `@font-face { font-family: App; src: url(data:font/ttf;base64,${readFileSync(FONT_FILES.regular, 'base64')}) }`;
    for (const sheet of sheets) {
      const html = renderSheet(sheet);
      // Figure labels are outlines, so only sheets with paragraphs need the font.
      await page.setContent(
        `<!doctype html><style>${html.includes('<p ') ? fontFace : ''}${STYLES}</style>${html}`,
      );
      await page.evaluate('document.fonts.ready');
      const path = `${OUTPUT_DIRECTORY}/${sheet.name}.png`;
      await page.screenshot({ path, fullPage: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}
