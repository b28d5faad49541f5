import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import { parseFrame } from '../../protocol/socket';
import { isBusyStatus } from '../../src/domain/callFailure';
import { buildPrompt } from './buildPrompt';
import { ModelError, type InstructorModel } from './InstructorModel';

const END_OF_STREAM = '[DONE]';

/** The values of `finish_reason` with which the various servers end a whole answer. */
const COMPLETE_FINISH_REASONS = ['stop', 'eos', 'eos_token', 'stop_sequence', 'end_turn'];

/** An error's `message` can quote the question, so only its identifiers are logged. */
const identifierSchema = z
  .union([z.int(), z.string().regex(/^[\w.-]{1,64}$/)])
  .optional()
  .catch(undefined);
const providerErrorSchema = z.object({
  error: z.object({ code: identifierSchema, type: identifierSchema, param: identifierSchema }),
});

/** An error event, which can follow HTTP 200, does not match. Reasoning fields are ignored. */
const chunkSchema = z.object({
  error: z.null().optional(),
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

interface EndpointOptions {
  /** Without a trailing slash; it usually ends in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  maxTokenCount: number;
  /** Added to the request's body. A null removes its field. */
  extraFields: Record<string, unknown>;
}

function describeFailure(summary: string, body: unknown): string {
  const identifiers = Object.entries(providerErrorSchema.safeParse(body).data?.error ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`);
  return [summary, ...identifiers].join(', ');
}

function buildOptionalFields({ maxTokenCount, extraFields }: EndpointOptions) {
  // A model that needs `max_completion_tokens` refuses a request that also has `max_tokens`.
  const fields = {
    max_tokens: extraFields.max_completion_tokens ? null : maxTokenCount,
    ...extraFields,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

/** Only a `finish_reason` marks a whole answer: servers also send `[DONE]` after an error. */
async function* readTokens(body: NonNullable<Response['body']>): AsyncGenerator<string> {
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) {
    if (data === END_OF_STREAM) break;
    const json = parseFrame(data);
    const chunk = chunkSchema.safeParse(json);
    if (!chunk.success) {
      throw new ModelError(
        describeFailure('The stream has an error event or a malformed chunk', json),
      );
    }
    const [choice] = chunk.data.choices;
    if (choice?.delta?.content) yield choice.delta.content;
    if (COMPLETE_FINISH_REASONS.includes(choice?.finish_reason ?? '')) return;
    if (choice?.finish_reason === 'length') {
      throw new ModelError('The answer reached its token limit', 'answer_truncated');
    }
    if (choice?.finish_reason) {
      const reason = identifierSchema.parse(choice.finish_reason) ?? 'malformed';
      throw new ModelError(`finish_reason is "${reason}"`);
    }
  }
  throw new ModelError('The stream ended without a finish_reason');
}

/** Streams from an OpenAI-compatible `/chat/completions` endpoint. */
export function createChatCompletionsModel(options: EndpointOptions): InstructorModel {
  const { baseUrl, modelName, apiKey } = options;
  return {
    async *streamAnswer(request, signal) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey !== undefined && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          ...buildOptionalFields(options),
          model: modelName,
          messages: buildPrompt(request),
          stream: true,
        }),
        // The question goes only to the address that the operator set.
        redirect: 'manual',
        signal,
      });
      if (!response.ok || !response.body) {
        const errorCode = isBusyStatus(response.status) ? 'server_busy' : 'answer_failed';
        const body = parseFrame(await response.text());
        throw new ModelError(describeFailure(`HTTP status ${response.status}`, body), errorCode);
      }
      yield* readTokens(response.body);
    },
  };
}
