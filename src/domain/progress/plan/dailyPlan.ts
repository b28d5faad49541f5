import { z } from 'zod';
import { categorySchema } from '../../category';

const taskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cards'), dueCount: z.int().min(0), newCount: z.int().min(0) }),
  z.object({ kind: z.literal('rules'), ruleIds: z.array(z.string()).min(1) }),
  z.object({ kind: z.literal('recall'), ruleId: z.string() }),
  z.object({
    kind: z.literal('practice'),
    category: categorySchema,
    quizCount: z.int().positive(),
  }),
  z.object({ kind: z.literal('chapters'), chapterIds: z.array(z.string()).min(1) }),
  z.object({ kind: z.literal('trainer') }),
  z.object({ kind: z.literal('mock'), formatId: z.string() }),
  z.object({ kind: z.literal('oral') }),
]);

const stepSchema = z.object({
  task: taskSchema,
  durationMinutes: z.int().min(0),
  isDone: z.boolean(),
});

export const dailyPlanSchema = z.object({
  date: z.iso.date(),
  /** True if the days left are too few to cover everything. */
  isTimeShort: z.boolean(),
  steps: z.array(stepSchema),
});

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
