const WRITE_PATTERN =
  /^\s*(BEGIN|COMMIT|INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|PRAGMA user_version =)/;

/** Makes each write for which shouldFail(writeIndex) holds reject. Returns restoreWrites(). */
export function injectWriteFailures(connection, shouldFail = () => true) {
  const { runAsync, execAsync } = connection;
  let writeCount = 0;
  const wrapMethod = (method) => async (sql, params) => {
    const isFailing = WRITE_PATTERN.test(sql) && shouldFail(writeCount++);
    if (!isFailing) {
      return method(sql, params);
    }
    if (sql === 'BEGIN') {
      // Gives the caller's ROLLBACK a transaction to end, so that this error is the one reported.
      await method(sql);
    }
    throw new Error('database or disk is full');
  };
  Object.assign(connection, { runAsync: wrapMethod(runAsync), execAsync: wrapMethod(execAsync) });
  return () => Object.assign(connection, { runAsync, execAsync });
}

/** Silences console.warn for the tests of the enclosing block, whose failures are logged on purpose. */
export function silenceWarnings() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => spy.mockRestore());
}
