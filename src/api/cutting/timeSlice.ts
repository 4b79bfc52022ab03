const TIME_SLICE_MS = 12;

/** Awaited between short steps of a long computation. Rejects once the computation is aborted. */
export type YieldIfDue = () => Promise<void>;

/** The clock decides only when the event loop gets a turn, so it never affects a result. */
export function createTimeSlicer(signal?: AbortSignal): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted)
      throw Object.assign(new Error('signal was aborted'), { name: 'AbortError' });
  };
}
