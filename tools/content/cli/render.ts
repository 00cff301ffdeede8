import { parseArgs } from 'node:util';
import { loadSources } from '../load-sources';
import { listFigureSheets } from '../preview/figure-sheets';
import { renderTexts } from '../preview/html';
import { listPanels, PANEL_KINDS } from '../preview/panels';
import { saveSheets } from '../preview/screenshot';
import { runCommand } from './run-command';
import { listFigureIds } from '@/typesetting/rich-text';
import type { CompiledSource } from '../compile-source';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { figures: { type: 'boolean' }, only: { type: 'string', default: PANEL_KINDS.join() } },
    allowPositionals: true,
  });
  const compiledSources = await loadSources(positionals);
  const listSelectedPanels = (compiled: CompiledSource) =>
    listPanels(compiled).filter(({ kind }) => values.only.split(',').includes(kind));
  const figureIds = compiledSources
    .flatMap(listSelectedPanels)
    .flatMap(({ texts }) => texts.flatMap(listFigureIds));
  await saveSheets(
    values.figures
      ? listFigureSheets(compiledSources, figureIds, 'figures')
      : compiledSources.map((compiled) => ({
          name: compiled.source.id,
          renderPanels: (colors) =>
            listSelectedPanels(compiled).map(({ texts }) => renderTexts(texts, compiled, colors)),
        })),
  );
});
