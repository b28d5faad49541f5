import type { z } from 'zod';
import { HttpStatusError, UpstreamError } from './upstreamErrors';

const MAX_RESPONSE_BYTES = 20_000_000;

async function readBody({ body }: Response): Promise<string> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (;;) {
    const chunk = (await reader?.read())?.value;
    if (!chunk) return Buffer.concat(chunks).toString();
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES)
      throw new UpstreamError(`response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
}

/** Follows no redirect, so the server contacts only the addresses that its operator has set. */
export async function downloadJson<Value>(
  url: URL,
  schema: z.ZodType<Value>,
  signal: AbortSignal,
  operatorContact: string | undefined,
): Promise<Value> {
  const response = await fetch(url, {
    signal,
    redirect: 'manual',
    headers: { 'User-Agent': operatorContact ? `Rubban (${operatorContact})` : 'Rubban' },
  });
  const body = await readBody(response);
  if (response.status !== 200) {
    throw new HttpStatusError(response.status, response.headers.get('Retry-After'), body);
  }
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new UpstreamError('malformed response body');
  }
}
