const TIME_SLICE_MS = 25;

/** Returns a function to await inside a long loop, so that input is handled meanwhile. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
  };
}
