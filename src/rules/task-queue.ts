/** Returns a function that runs each task once every earlier one has settled, and settles with that task. */
export function createTaskQueue(): (runTask: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return (runTask) => {
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
