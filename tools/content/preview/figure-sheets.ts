import type { CompiledTopic } from '../compile-topic';
import { renderFigure } from './html';
import type { Sheet } from './screenshot';

const FIGURES_PER_SHEET = 8;

export function listFigureSheets(
  topics: CompiledTopic[],
  listFigureIds: (topic: CompiledTopic) => string[],
  suffix: string,
): Sheet[] {
  const figures = topics.flatMap((topic) => [...new Set(listFigureIds(topic))].map((id) => ({ topic, id })));
  return Array.from({ length: Math.ceil(figures.length / FIGURES_PER_SHEET) }, (_, index) => ({
    name: `${topics[0].topic.id}-${suffix}-${index + 1}`,
    renderPanels: (colors) =>
      figures
        .slice(index * FIGURES_PER_SHEET, (index + 1) * FIGURES_PER_SHEET)
        .map(({ topic, id }) => renderFigure(topic, id, colors)),
  }));
}
