import { flagCatalog } from '../../catalog/flags';
import { oralSummaryCatalog } from '../../catalog/orals';
import { examFormatCatalog, questionSummaryCatalog } from '../../catalog/questions';
import { ruleHeadingCatalog } from '../../catalog/rules';
import { CHOICE_CATALOGS } from '../../catalog/signalsTest';
import { isKnownBodyId } from '../../catalog/stars';
import type { OralSession } from '../../domain/oral/oralSession';
import type { Quiz, QuizConfig } from '../../domain/quiz/quiz';
import { splitAnswer, type SignalsTest } from '../../domain/signalsTest/signalsTest';
import type { RootState } from '../rootReducer';

function isKnownConfig(config: QuizConfig): boolean {
  if (config.mode === 'exam') return examFormatCatalog.findById(config.formatId) !== undefined;
  if (config.mode === 'rule') return ruleHeadingCatalog.findById(config.ruleId) !== undefined;
  return true;
}

function isKnownQuiz({ config, items }: Quiz): boolean {
  return (
    isKnownConfig(config) && items.every(item => questionSummaryCatalog.findById(item.questionId))
  );
}

function isKnownOral(session: OralSession | null): boolean {
  return !session || session.cardIds.every(oralSummaryCatalog.findById);
}

function isKnownFlag(flagId: string): boolean {
  const entry = flagCatalog.findById(flagId);
  return entry !== undefined && entry.kind !== 'signal';
}

function isKnownSignalsTest({ items, answers, itemIndex, draft }: SignalsTest): boolean {
  const hoistedIds =
    items[itemIndex]?.part === 'encode' ? splitAnswer(answers[itemIndex] ?? draft) : [];
  return (
    hoistedIds.every(isKnownFlag) &&
    items.every(
      item =>
        'group' in item ||
        [item.signalId, ...item.optionIds].every(CHOICE_CATALOGS[item.part].findById),
    )
  );
}

function isKeyedById(recordsById: Record<string, { id: string }>): boolean {
  return Object.entries(recordsById).every(([key, { id }]) => key === id);
}

/**
 * Checks each id in `slices` that the app resolves with `getById`, which throws for an unknown one.
 * The app skips any other unknown id, such as a bookmark's.
 */
export function hasValidReferences(slices: Partial<RootState>): boolean {
  const { oral, passages = {}, quizHistory = {}, quizzes = {} } = slices;
  const sessions = Object.values(quizHistory).flat();
  return (
    isKeyedById(passages) &&
    isKeyedById(quizzes) &&
    Object.values(quizzes).every(isKnownQuiz) &&
    sessions.every(session => isKnownConfig(session.config)) &&
    Object.values(slices.signalsTests ?? {}).every(isKnownSignalsTest) &&
    (slices.sightLog?.sights ?? []).every(({ bodyId }) => isKnownBodyId(bodyId)) &&
    (!oral || [...Object.values(oral.sessions), ...oral.reports].every(isKnownOral))
  );
}
