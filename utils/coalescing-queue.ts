/** Runs tasks one at a time. A call made while another task is waiting shares that task and its result. */
export type CoalescingQueue<Result> = (task: () => Promise<Result>) => Promise<Result>;

export function createCoalescingQueue<Result>(): CoalescingQueue<Result> {
  let lastResult: Promise<Result> | null = null;
  let waitingResult: Promise<Result> | null = null;

  async function runAfter(previous: Promise<Result> | null, task: () => Promise<Result>): Promise<Result> {
    await Promise.allSettled([previous]);
    waitingResult = null;
    return task();
  }

  return (task) => {
    waitingResult ??= runAfter(lastResult, task);
    lastResult = waitingResult;
    return waitingResult;
  };
}
