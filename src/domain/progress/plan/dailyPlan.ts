import type { z } from 'zod';
import type { taskSchema, stepSchema, dailyPlanSchema } from './dailyPlanSchema';

export type PlanTask = z.infer<typeof taskSchema>;
export type PlanStep = z.infer<typeof stepSchema>;
export type DailyPlan = z.infer<typeof dailyPlanSchema>;

/** Prefers the practice of the same category, which would otherwise be listed twice. */
function findReplacedStep({ steps }: DailyPlan, doneTask: PlanTask): PlanStep | undefined {
  const getCategory = (task: PlanTask) => (task.kind === 'practice' ? task.category : undefined);
  const candidates = steps.filter(({ task }) => task.kind === doneTask.kind);
  return (
    candidates.find(({ task }) => getCategory(task) === getCategory(doneTask)) ?? candidates[0]
  );
}

/** Returns `plan` with the steps that were done in `previousPlan`, which replace those of their kind. */
export function keepDoneSteps(plan: DailyPlan, previousPlan: DailyPlan): DailyPlan {
  const doneSteps = previousPlan.steps.filter(step => step.isDone);
  const replacedSteps = doneSteps.map(({ task }) => findReplacedStep(plan, task));
  return {
    ...plan,
    steps: [...doneSteps, ...plan.steps.filter(step => !replacedSteps.includes(step))],
  };
}
