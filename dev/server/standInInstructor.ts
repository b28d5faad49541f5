import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { InstructorModel } from '../../server/instructor/InstructorModel';

const WORD_INTERVAL_MS = 15;
const QUOTED_EXCERPT_COUNT = 2;
const INTRODUCTIONS = {
  en: 'This is a stand-in for the instructor, not a model. It quotes the best passages found:',
  ar: 'هذا بديل تجريبي للمدرّب، وليس نموذجًا لغويًا. وهو يقتبس أقرب الفقرات إلى سؤالك:',
};

export const standInInstructor: InstructorModel = {
  async *streamAnswer({ language, excerpts }, signal) {
    const quotations = excerpts.slice(0, QUOTED_EXCERPT_COUNT).map(({ text }) => text);
    for (const word of [INTRODUCTIONS[language], ...quotations].join('\n\n').split(/(?= )/)) {
      await waitForDelay(WORD_INTERVAL_MS, undefined, { signal });
      yield word;
    }
  },
};
