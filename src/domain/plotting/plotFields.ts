import {
  collectValues,
  defineChoiceField,
  defineNumberField,
  parseFields,
  type FieldResults,
  type FieldTexts,
} from '../forms/fields';
import type { PlotAnswers } from './gradePlot';

export const PLOT_FIELDS = {
  cpaNm: defineNumberField({ min: 0, max: 24 }),
  tcpaMinutes: defineNumberField({ min: 0, max: 99 }),
  targetCourseDeg: defineNumberField({ min: 0, max: 360 }),
  targetSpeedKn: defineNumberField({ min: 0, max: 60 }),
  aspectDeg: defineNumberField({ min: 0, max: 180 }),
  aspectSide: defineChoiceField(['none', 'port', 'starboard']),
  newCourseDeg: defineNumberField({ min: 0, max: 360 }),
};

export type PlotFields = typeof PLOT_FIELDS;
export type PlotTexts = Partial<FieldTexts<PlotFields>>;

/** An aspect of 0° or 180° has no side. */
export function isAspectSideMissing({ aspectDeg, aspectSide }: FieldResults<PlotFields>): boolean {
  return aspectSide.value === 'none' && aspectDeg.ok && aspectDeg.value % 180 !== 0;
}

/** Returns null if an answer is missing or invalid. */
export function readPlotAnswers(texts: PlotTexts): PlotAnswers | null {
  const results = parseFields(PLOT_FIELDS, texts);
  const values = collectValues<PlotFields>(results);
  if (!values || isAspectSideMissing(results)) return null;
  const { aspectSide, aspectDeg, ...answers } = values;
  return { ...answers, aspectDeg: aspectSide === 'port' ? -aspectDeg : aspectDeg };
}
