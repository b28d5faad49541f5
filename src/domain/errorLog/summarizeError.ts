import { z } from 'zod';
import { ERROR_VOCABULARY } from './errorVocabulary';
import type { ErrorSummary } from './logEntry';

const MAX_MESSAGE_LENGTH = 300;
const MAX_CAUSE_DEPTH = 2;
const MAX_STACK_FRAME_COUNT = 8;
const REDACTION_MARK = '…';

/** From an opening quote or bracket to the last closing one, or to the end if there is none. */
const QUOTED_SPAN = /(?:\B'|["`“‘«<[{])(?:[\s\S]*['"`”’»>\]}]|[\s\S]*)/;
/** A JavaScript or Java error class, such as `TypeError` or `java.io.IOException`. */
const ERROR_CLASS_NAME = /^(?:[a-z]{1,20}\.){0,6}[A-Za-z]{0,60}(?:Error|Exception)$/;
const QUALIFIED_EXCEPTION_NAME = /^(?:java|android)x?\.[A-Za-z.]+Exception$/;
/** A frame of V8 or Hermes. It captures the function's name, and the line and column. */
const STACK_FRAME = /^ +at (?:(?:async |new )?([\w$.<>]{1,80}) .*?|.*?):(\d{1,9}:\d{1,9})\)?$/;

/** Native modules also reject with plain objects, so the fields are read without `instanceof`. */
const errorFieldsSchema = z.object({
  name: z.string().regex(ERROR_CLASS_NAME).catch('Error'),
  code: z
    .union([z.int(), z.string().regex(/^(?:[A-Z_]{1,40}|[a-z_]{1,40})$/)])
    .optional()
    .catch(undefined),
  message: z.string().catch(''),
  stack: z.string().catch(''),
  cause: z.unknown().optional(),
});

type ErrorFields = z.infer<typeof errorFieldsSchema>;

function readErrorFields(error: unknown): ErrorFields {
  const message = typeof error === 'string' ? error : '';
  return errorFieldsSchema.safeParse(error).data ?? { name: 'Error', message, stack: '' };
}

function isAllowedWord(word: string): boolean {
  const bareWord = word.replace(/^\(|[).,:;!]+$/g, '');
  return ERROR_VOCABULARY.has(bareWord.toLowerCase()) || QUALIFIED_EXCEPTION_NAME.test(bareWord);
}

/**
 * Libraries copy their input into messages, with or without quotes. An allowlist therefore decides
 * what stays, and no number, URL, path or quoted text does.
 */
function redactMessage(message: string): string {
  return message
    .replace(QUOTED_SPAN, ` ${REDACTION_MARK} `)
    .slice(0, MAX_MESSAGE_LENGTH)
    .split(/\s+/)
    .filter(word => word !== '')
    .map(word => (isAllowedWord(word) ? word : REDACTION_MARK))
    .filter((word, index, words) => word !== REDACTION_MARK || words[index - 1] !== REDACTION_MARK)
    .join(' ');
}

function describeError({ name, code, message, cause }: ErrorFields, causeDepth = 0): string {
  const heading = code === undefined ? name : `${name} [${code}]`;
  const description = message ? `${heading}: ${redactMessage(message)}` : heading;
  if (!cause || causeDepth === MAX_CAUSE_DEPTH) return description;
  return `${description}\nCaused by ${describeError(readErrorFields(cause), causeDepth + 1)}`;
}

function listStackFrames({ stack, message }: ErrorFields): string[] {
  // `stack` starts with the unredacted message, whose own lines could match STACK_FRAME.
  const lines = stack.split('\n').slice(message.split('\n').length);
  return lines
    .flatMap(line => {
      const [, functionName = 'anonymous', lineAndColumn] = STACK_FRAME.exec(line) ?? [];
      return lineAndColumn ? [`${functionName} (${lineAndColumn})`] : [];
    })
    .slice(0, MAX_STACK_FRAME_COUNT);
}

/** Describes any thrown value in bounded text that holds no position, address or user input. */
export function summarizeError(error: unknown): ErrorSummary {
  const fields = readErrorFields(error);
  return { description: describeError(fields), stackFrames: listStackFrames(fields) };
}

export function formatErrorSummary({ description, stackFrames }: ErrorSummary): string {
  return [description, ...stackFrames.map(frame => `  at ${frame}`)].join('\n');
}
