/** Returns enqueueOperation(operation), which runs async operations one at a time, in call order. */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(operation) {
    const result = lastOperation.then(() => operation());
    // The caller receives the rejection through result; the queue itself continues.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
