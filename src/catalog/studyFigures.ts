import type { StudyFigureReference } from '../domain/studyFigure';
import { buoyCatalog } from './buoys';
import { drawingCatalog } from './drawings';
import { flagCatalog, listEntryFlags } from './flags';
import { shapeCatalog } from './shapes';
import { signalCatalog } from './signals';
import { vesselCatalog } from './vessels';

/**
 * Joins `figure` with its records. Returns undefined if one is missing, as it can be in a question
 * from a challenge server with newer content.
 */
export function resolveStudyFigure(figure: StudyFigureReference) {
  switch (figure.kind) {
    case 'lights':
    case 'vesselByDay': {
      const vessel = vesselCatalog.findById(figure.vesselId);
      return vessel && { ...figure, vessel };
    }
    case 'shape': {
      const shape = shapeCatalog.findById(figure.shapeId);
      return shape && { ...figure, shape };
    }
    case 'buoy': {
      const buoy = buoyCatalog.findById(figure.buoyId);
      return buoy && { ...figure, buoy };
    }
    case 'rhythm': {
      const rhythms = buoyCatalog.findById(figure.buoyId)?.rhythms;
      const rhythm = rhythms?.find(({ notation }) => notation === figure.notation);
      return rhythm && { ...figure, rhythm };
    }
    case 'flags': {
      const entries = figure.flagIds.flatMap(flagId => flagCatalog.findById(flagId) ?? []);
      if (entries.length < figure.flagIds.length) return undefined;
      return { ...figure, flags: entries.flatMap(listEntryFlags) };
    }
    case 'sound': {
      const signal = signalCatalog.findById(figure.signalId);
      return signal && { ...figure, signal };
    }
    case 'drawing': {
      const drawing = drawingCatalog.findById(figure.drawingId);
      return drawing && { ...figure, drawing };
    }
  }
}

export type ResolvedStudyFigure = NonNullable<ReturnType<typeof resolveStudyFigure>>;
