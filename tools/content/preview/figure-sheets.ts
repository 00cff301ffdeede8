import type { CompiledTopic } from '../compile-topic';
import { renderFigure } from './html';
import { savePanels, type RenderPanel } from './screenshot';

export const PREVIEW_DIRECTORY = '.cache/preview';
const FIGURES_PER_SHEET = 8;

export async function saveFigureSheets(
  topics: CompiledTopic[],
  listFigureIds: (topic: CompiledTopic) => string[],
  suffix: string,
): Promise<void> {
  const panels = topics.flatMap((topic) =>
    [...new Set(listFigureIds(topic))].map(
      (id): RenderPanel =>
        (colors) =>
          renderFigure(topic, id, colors),
    ),
  );
  await savePanels(panels, FIGURES_PER_SHEET, `${PREVIEW_DIRECTORY}/${topics[0].topic.id}-${suffix}`);
}
