/** The only words of an error message that a log may hold. None names a place or a person. */
export const ERROR_VOCABULARY: ReadonlySet<string> = new Set(
  `
  a abort aborted access activity after alarm allowed already an and argument array at audio
  authorization available background bad be been before body boolean busy call callable called can
  canceled cancelled cannot certificate channel chapter character closed column connect connection
  constructor context convert copy corrupt could couldn't create current data database date decode
  defined denied depth device did directory disabled disk does doesn't element empty enabled
  encoding end error exact exceeded exception exist exists expected failed failure fetch file for
  foreground format found from full function granted handle has hook hooks host http icon id illegal
  image in index input intent internal invalid is item iterable json key left length limit load
  location locked malformed maximum memory method migration missing module must native nested network
  no not notification null number object of on open operation or out outside parse path permission
  permitted picked play playback player points properties property provider quota range read reading readonly
  received refused registered rejected render rendered request requested required reset resolve resource
  response security service session set share size socket sound space sqlite stack start state status
  stop storage string such terminated the time timed timeout to token too type unable unavailable
  undefined unexpected unknown unsupported unterminated update uri url valid value version view was
  while with writable write
  `
    .trim()
    .split(/\s+/),
);
