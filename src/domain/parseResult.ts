export type ParseResult<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; errorCode: ErrorCode };
