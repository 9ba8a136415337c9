/** A long computation that yields wherever it may be suspended. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** Half a 60 Hz frame, so touches and audio buffers are handled in between. */
const SLICE_DURATION_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `task` on the JavaScript thread without blocking it. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
): Promise<Result> {
  let deadlineMs = Date.now() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done) {
    if (Date.now() >= deadlineMs) {
      await yieldToEventLoop();
      deadlineMs = Date.now() + SLICE_DURATION_MS;
    }
    step = task.next();
  }
  return step.value;
}
