const SLICE_DURATION_MS = 12;

/** Divides long synchronous work, so that input and rendering get the thread in between. */
export class TimeSlice {
  private deadline = Date.now() + SLICE_DURATION_MS;

  get isExpired(): boolean {
    return Date.now() >= this.deadline;
  }

  /** Resolves in a later task, at the start of a new slice. */
  async yieldThread(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.deadline = Date.now() + SLICE_DURATION_MS;
  }
}
