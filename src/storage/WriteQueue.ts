/** Runs writes one at a time, in call order. The native store runs its calls concurrently. */
export class WriteQueue {
  private lastResult = Promise.resolve(true);

  /** Resolves to whether `write` succeeded, and never rejects. */
  enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    this.lastResult = this.lastResult.then(write).then(
      () => true,
      () => false
    );
    return this.lastResult;
  }
}
