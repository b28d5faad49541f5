import { z } from 'zod';

/** The shapes of one hoist, from the top down. */
export const shapeFormsSchema = z
  .array(z.enum(['ball', 'coneUp', 'coneDown', 'conesTogether', 'cylinder', 'diamond', 'flagA']))
  .min(1);

export type ShapeForm = z.infer<typeof shapeFormsSchema>[number];

/** Annex I 6(a). The replica of flag A is 1 m high (Rule 27(e)(ii)), against a 0.6 m ball. */
const FORM_HEIGHTS_IN_DIAMETERS: Record<ShapeForm, number> = {
  ball: 1,
  coneUp: 1,
  coneDown: 1,
  conesTogether: 2,
  cylinder: 2,
  diamond: 2,
  flagA: 1 / 0.6,
};

/** The 1.5 m of Annex I 6(b), for shapes 1.5 m in diameter. */
const GAP_IN_DIAMETERS = 1;

/** Returns the top of each shape below the top of the hoist, and the total height, in diameters. */
export function layOutHoist(forms: readonly ShapeForm[]) {
  let nextTop = 0;
  const shapes = forms.map(form => {
    const top = nextTop;
    nextTop += FORM_HEIGHTS_IN_DIAMETERS[form] + GAP_IN_DIAMETERS;
    return { form, top };
  });
  return { shapes, height: nextTop - GAP_IN_DIAMETERS };
}
