import { createOperationQueue } from '../createOperationQueue.js';

/**
 * Wraps an expo-sqlite connection so that operations run one at a time, in call order. On the bare
 * connection, a concurrent query would join whichever transaction is open.
 */
export function createUserDatabase(initialConnection) {
  const listeners = new Set();
  const enqueueOperation = createOperationQueue();
  let connection = initialConnection;
  let resetCount = 0;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  return {
    getAllAsync: (sql, params = []) => enqueueOperation(() => connection.getAllAsync(sql, params)),
    getFirstAsync: (sql, params = []) =>
      enqueueOperation(() => connection.getFirstAsync(sql, params)),

    /** Runs operation(connection) alone and outside a transaction, as VACUUM requires. */
    runExclusively: (operation) => enqueueOperation(() => operation(connection)),

    /** Runs task(transaction) atomically, notifies subscribers, and resolves to the task's result. */
    async write(task) {
      let result;
      await enqueueOperation(() =>
        connection.withTransactionAsync(async () => {
          result = await task(connection);
        }),
      );
      notifyListeners();
      return result;
    },

    /** Runs eraseData(connection) alone. It resolves to the empty connection to use from then on. */
    async reset(eraseData) {
      await enqueueOperation(async () => {
        connection = await eraseData(connection);
        resetCount += 1;
      });
      notifyListeners();
    },

    /** A delayed write compares this with its earlier value, to avoid restoring erased data. */
    getResetCount: () => resetCount,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
