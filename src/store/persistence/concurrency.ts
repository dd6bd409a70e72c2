export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Tasks run one at a time, in call order. A rejection reaches only that task's caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Unlike `Promise.all` alone, rejects only after every operation has settled. */
export async function waitForAll(operations: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
