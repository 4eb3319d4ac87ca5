const ROWS_PER_SLICE = 1000;

/** Long work that can stop after any step. Each step yields the number of rows that it handled. */
export type Steps = Generator<number, void>;

export async function inSlices(steps: Steps, pause: () => Promise<void>): Promise<void> {
  let rows = 0;
  for (const handled of steps) {
    if ((rows += handled) < ROWS_PER_SLICE) continue;
    rows = 0;
    await pause();
  }
}
