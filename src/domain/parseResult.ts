interface ParseFailure<ErrorCode extends string = string> {
  ok: false;
  errorCode: ErrorCode;
  /** The exception behind `errorCode`, if any. Pure code returns it for its caller to log. */
  cause?: unknown;
}

/** The result of any operation that can refuse its input. `Details` adds fields to the failure. */
export type ParseResult<Value, ErrorCode extends string = string, Details = unknown> =
  { ok: true; value: Value } | (ParseFailure<ErrorCode> & Details);
