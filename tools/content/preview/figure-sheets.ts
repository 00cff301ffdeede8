import { chunk } from 'es-toolkit';
import type { CompiledSource } from '../compile-source';
import { renderFigure } from './html';
import type { Sheet } from './screenshot';

const FIGURES_PER_SHEET = 8;

export function listFigureSheets(
  compiledSources: CompiledSource[],
  figureIds: string[],
  suffix: string,
): Sheet[] {
  const figures = compiledSources.flatMap((compiled) =>
    Object.keys(compiled.body.figures)
      .filter((id) => figureIds.includes(id))
      .map((id) => ({ compiled, id })),
  );
  return chunk(figures, FIGURES_PER_SHEET).map((sheetFigures, index) => ({
    name: `${compiledSources[0].source.id}-${suffix}-${index + 1}`,
    renderPanels: (colors) => sheetFigures.map(({ compiled, id }) => renderFigure(compiled, id, colors)),
  }));
}
