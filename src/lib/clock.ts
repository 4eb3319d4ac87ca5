export interface Clock {
  /** The phone's own time, which may be anything. */
  now(): number;
  /** Gives the function that cancels. Setting the phone's clock does not move a timer. */
  after(ms: number, run: () => void): () => void;
  /** Lets the screen draw during long work. */
  breathe(): Promise<void>;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  breathe: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
