import { z } from 'zod';
import { parseBoundedQuantity, type QuantityLimits } from '../text/parseBoundedQuantity';
import { PLOT_QUANTITIES, type PlotAnswers, type PlotQuantity } from './gradePlot';
import { sideSchema } from './plottingProblem';

export const plotDraftSchema = z.object({
  texts: z.partialRecord(z.enum(PLOT_QUANTITIES), z.string()),
  aspectSide: sideSchema.nullable(),
});

/** The answers as typed. */
export type PlotDraft = z.infer<typeof plotDraftSchema>;

export const PLOT_ANSWER_LIMITS: Record<PlotQuantity, QuantityLimits> = {
  cpaNm: { min: 0, max: 24 },
  tcpaMinutes: { min: 0, max: 99 },
  targetCourseDeg: { min: 0, max: 360 },
  targetSpeedKn: { min: 0, max: 60 },
  aspectDeg: { min: 0, max: 180 },
  newCourseDeg: { min: 0, max: 360 },
};

function parseAnswer({ texts }: PlotDraft, quantity: PlotQuantity) {
  return parseBoundedQuantity(texts[quantity] ?? '', PLOT_ANSWER_LIMITS[quantity]);
}

/** An aspect of 0° or 180° has no side. */
export function isAspectSideMissing(draft: PlotDraft): boolean {
  const aspect = parseAnswer(draft, 'aspectDeg');
  return draft.aspectSide === null && aspect.ok && aspect.value % 180 !== 0;
}

/** Returns undefined if an answer is missing or invalid. */
export function parsePlotDraft(draft: PlotDraft): PlotAnswers | undefined {
  if (isAspectSideMissing(draft)) return undefined;
  const answers: Partial<PlotAnswers> = {};
  for (const quantity of PLOT_QUANTITIES) {
    const result = parseAnswer(draft, quantity);
    if (!result.ok) return undefined;
    const isNegative = quantity === 'aspectDeg' && draft.aspectSide === 'port';
    answers[quantity] = isNegative ? -result.value : result.value;
  }
  return answers as PlotAnswers;
}
