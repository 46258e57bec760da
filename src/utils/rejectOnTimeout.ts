export class TimeoutError extends Error {}

/** Settles like promise, or rejects with TimeoutError after timeoutMs. */
export function rejectOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new TimeoutError(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
