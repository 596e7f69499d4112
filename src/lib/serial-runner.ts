/** Returns a function that runs tasks one at a time, in the order of the calls. A failure does not stop later tasks. */
export function createSerialRunner(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
