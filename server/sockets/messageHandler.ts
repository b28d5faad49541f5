import type { z } from 'zod';
import type { Connection } from './Connection';

/** Returns false, without side effects, if `data` is not one of the handler's messages. */
export type MessageHandler = (
  connection: Connection<unknown>,
  data: unknown,
  onError: (error: unknown) => void,
) => boolean;

/** Calls `handleMessage`, which may be asynchronous, with each message that `schema` accepts. */
export function createMessageHandler<Incoming, Outgoing>(
  schema: z.ZodType<Incoming>,
  handleMessage: (connection: Connection<Outgoing>, message: Incoming) => void | Promise<void>,
): MessageHandler {
  return (connection, data, onError) => {
    try {
      const result = schema.safeParse(data);
      if (!result.success) return false;
      handleMessage(connection, result.data)?.catch(onError);
    } catch (error) {
      onError(error);
    }
    return true;
  };
}
