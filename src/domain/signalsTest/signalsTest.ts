import { z } from 'zod';
import { encodeHoists } from '../flags/encodeHoists';
import { encodeMorse } from '../morse/morseCode';
import type { Score } from '../progress/score';

export const SIGNALS_PARTS = ['lamp', 'key', 'decode', 'encode', 'meaning', 'lifeSaving'] as const;
export type SignalsPart = (typeof SIGNALS_PARTS)[number];

/** The whole test, or practice in one part. */
export type SignalsMode = 'full' | SignalsPart;

/** The reported speed of the UK signals examination, for reading and for sending. */
export const TEST_WORDS_PER_MINUTE = 3;

/** The whole test sends each lamp group once, and repeats it once. Practice has no limit. */
export const MAX_LAMP_PLAY_COUNT = 2;

const groupItemSchema = z.object({
  part: z.enum(['lamp', 'key', 'decode', 'encode']),
  group: z.string().regex(/^[A-Z0-9]+$/),
});

const choiceItemSchema = z.object({
  part: z.enum(['meaning', 'lifeSaving']),
  /** The id of a flag entry or of a life-saving signal. */
  signalId: z.string(),
  optionIds: z.array(z.string()).min(2),
});

export const signalsTestSchema = z
  .object({
    items: z.array(z.union([groupItemSchema, choiceItemSchema])).min(1),
    /** In the form of `getExpectedAnswer`. */
    answers: z.array(z.string()),
    /** Equal to the length of `items` once the test is finished. */
    itemIndex: z.int().min(0),
    /** What has been keyed or hoisted for the current item. */
    draft: z.string(),
    /** How often the lamp has been started for the current item. */
    playCount: z.int().min(0),
  })
  .refine(
    ({ items, answers, itemIndex }) =>
      itemIndex <= answers.length && answers.length <= items.length,
    'Expected itemIndex <= answers.length <= items.length',
  );

export type GroupItem = z.infer<typeof groupItemSchema>;
export type ChoiceItem = z.infer<typeof choiceItemSchema>;
export type SignalsItem = GroupItem | ChoiceItem;
export type SignalsTest = z.infer<typeof signalsTestSchema>;

interface GradedItem {
  item: SignalsItem;
  isCorrect: boolean;
}

export function isTestFinished({ items, itemIndex }: SignalsTest): boolean {
  return itemIndex === items.length;
}

/** From the top down, with substitutes. */
export function listHoistFlagIds(group: string): string[] {
  return encodeHoists(group).hoists.flatMap(hoist => hoist.map(({ flagId }) => flagId));
}

/** Returns the Morse codes or the flag ids of an answer or a draft. */
export function splitAnswer(answer: string): string[] {
  return answer.split(' ').filter(Boolean);
}

/** Returns the group, the signal's id, or Morse codes or flag ids separated by spaces. */
export function getExpectedAnswer(item: SignalsItem): string {
  switch (item.part) {
    case 'lamp':
    case 'decode':
      return item.group;
    case 'key':
      return encodeMorse(item.group)
        .flatMap(word => word.map(({ code }) => code))
        .join(' ');
    case 'encode':
      return listHoistFlagIds(item.group).join(' ');
    case 'meaning':
    case 'lifeSaving':
      return item.signalId;
  }
}

/** Grades the answered items. */
export function gradeItems({ items, answers }: SignalsTest): GradedItem[] {
  return items
    .slice(0, answers.length)
    .map((item, index) => ({ item, isCorrect: answers[index] === getExpectedAnswer(item) }));
}

export function scoreGrades(grades: readonly GradedItem[]): Score {
  return {
    correctCount: grades.filter(grade => grade.isCorrect).length,
    totalCount: grades.length,
  };
}
