import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import { parseFrame } from '../../protocol/socket';
import { isBusyStatus } from '../../src/domain/callFailure';
import { buildPrompt } from './buildPrompt';
import { ModelError, type InstructorModel } from './InstructorModel';

const END_OF_STREAM = '[DONE]';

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
}

/** Only `finish_reason: "stop"` marks a whole answer: servers also send `[DONE]` after an error. */
async function* readTokens(body: NonNullable<Response['body']>): AsyncGenerator<string> {
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) {
    if (data === END_OF_STREAM) break;
    const chunk = chunkSchema.safeParse(parseFrame(data));
    if (!chunk.success) throw new ModelError('The stream has an error event or a malformed chunk');
    const [choice] = chunk.data.choices;
    if (choice?.delta?.content) yield choice.delta.content;
    if (choice?.finish_reason === 'stop') return;
    if (choice?.finish_reason === 'length') {
      throw new ModelError('The answer reached INSTRUCTOR_MAX_TOKENS', 'answer_truncated');
    }
    if (choice?.finish_reason) throw new ModelError(`finish_reason is "${choice.finish_reason}"`);
  }
  throw new ModelError('The stream ended without a finish_reason');
}

/** Streams from an OpenAI-compatible `/chat/completions` endpoint. */
export function createChatCompletionsModel(options: EndpointOptions): InstructorModel {
  const { baseUrl, modelName, apiKey, maxTokenCount } = options;
  return {
    async *streamAnswer(request, signal) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey !== undefined && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model: modelName,
          messages: buildPrompt(request),
          stream: true,
          max_tokens: maxTokenCount,
        }),
        // The question goes only to the address that the operator set.
        redirect: 'manual',
        signal,
      });
      if (!response.ok || !response.body) {
        const errorCode = isBusyStatus(response.status) ? 'server_busy' : 'answer_failed';
        throw new ModelError(`HTTP status ${response.status}`, errorCode);
      }
      yield* readTokens(response.body);
    },
  };
}
