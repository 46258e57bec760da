export type SerialQueue = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs each operation after the previous one settles. */
export function createSerialQueue(): SerialQueue {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  };
}
