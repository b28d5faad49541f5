import type { FastifyBaseLogger } from 'fastify';
import {
  askMessageSchema,
  MAX_QUESTION_LENGTH,
  type AskMessage,
  type InstructorErrorCode,
  type InstructorEvent,
} from '../../protocol/instructor';
import { MINUTE_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import { FairQueue } from '../fairShare/FairQueue';
import { createAddressBuckets } from '../rateLimits';
import type { Connection } from '../sockets/Connection';
import { createMessageHandler, type MessageHandler } from '../sockets/messageHandler';
import type { InstructorModel } from './InstructorModel';
import type { InstructorSettings } from './instructorSettings';
import { queueAnswer } from './queueAnswer';
import { relayAnswer } from './relayAnswer';
import { retrieveExcerpts } from './retrieveExcerpts';

interface InstructorOptions {
  settings: InstructorSettings;
  model: InstructorModel | null;
  clock: Clock;
  log: FastifyBaseLogger;
}

export function createInstructorHandler(options: InstructorOptions): MessageHandler {
  const { settings, model, clock, log } = options;
  const queue = new FairQueue(settings.INSTRUCTOR_MAX_CONCURRENT_ANSWERS);
  const askingConnections = new Set<Connection<InstructorEvent>>();
  const getQuestionBucket = createAddressBuckets(
    { maxCount: settings.INSTRUCTOR_MAX_QUESTIONS_PER_MINUTE, windowMs: MINUTE_MS },
    clock,
  );
  const logFailure = (reason: string) => log.warn({ reason }, 'An instructor answer failed');

  async function handleAsk(connection: Connection<InstructorEvent>, message: AskMessage) {
    const { question, language, canQueue = false } = message;
    const sendError = (errorCode: InstructorErrorCode) =>
      connection.sendMessage({ type: 'error', errorCode });
    if (!model) return sendError('instructor_unavailable');
    if (question.length > MAX_QUESTION_LENGTH) return sendError('question_too_long');
    if (askingConnections.has(connection)) return sendError('server_busy');
    if (!getQuestionBucket(connection.address).takeToken()) return sendError('rate_limited');

    const sendAnswer = async () => {
      const excerpts = retrieveExcerpts(message);
      connection.sendMessage({ type: 'sources', passages: excerpts.map(({ ref }) => ref) });
      await relayAnswer(connection, { question, language, excerpts }, { model, clock, logFailure });
    };
    const removeUsageCheck = connection.addUsageCheck(() => true);
    askingConnections.add(connection);
    try {
      await queueAnswer(connection, sendAnswer, { queue, clock, canQueue });
    } finally {
      askingConnections.delete(connection);
      removeUsageCheck();
    }
  }

  return createMessageHandler(askMessageSchema, handleAsk);
}
