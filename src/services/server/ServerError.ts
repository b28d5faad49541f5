/** A failed call to the server. `code` is an HTTP status or an error code. */
export class ServerError extends Error {
  override name = 'ServerError';

  constructor(readonly code: number | string) {
    super('The request failed');
  }
}
