/** Lets queued writes and background encoding finish. */
export async function flushBackgroundWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(100);
}
