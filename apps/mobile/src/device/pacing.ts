// Lets the interface draw and answer touches during a long job.
const LONGEST_RUN_MS = 40;

let lastPause = 0;

/** Pauses only when the last pause was a while ago, as a timer costs a whole frame on a phone. */
export async function letInterfaceRun(): Promise<void> {
  if (performance.now() - lastPause < LONGEST_RUN_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  lastPause = performance.now();
}
