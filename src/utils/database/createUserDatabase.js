/**
 * Wraps an expo-sqlite connection so that operations run one at a time, in call order. On the bare
 * connection, a concurrent query would join whichever transaction is open.
 */
export function createUserDatabase(connection) {
  const listeners = new Set();
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(() => operation(connection));
    // The caller receives the rejection through result; the queue itself continues.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    getAllAsync: (sql, params = []) => enqueueOperation(() => connection.getAllAsync(sql, params)),
    getFirstAsync: (sql, params = []) =>
      enqueueOperation(() => connection.getFirstAsync(sql, params)),

    /** Runs operation(connection) alone and outside a transaction, as VACUUM requires. */
    runExclusively: enqueueOperation,

    /** Runs task(transaction) atomically, notifies subscribers, and resolves to the task's result. */
    async write(task) {
      let result;
      await enqueueOperation(() =>
        connection.withTransactionAsync(async () => {
          result = await task(connection);
        }),
      );
      listeners.forEach((listener) => listener());
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
