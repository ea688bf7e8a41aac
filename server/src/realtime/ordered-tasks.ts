/** Runs the tasks of one key in order, and different keys side by side. */
export class OrderedTasks<Key> {
  private readonly tails = new Map<Key, Promise<void>>();

  add(key: Key, task: () => Promise<void>, onFailure: (error: unknown) => void): void {
    const tail = (this.tails.get(key) ?? Promise.resolve())
      .then(task)
      .catch(onFailure)
      .finally(() => {
        if (this.tails.get(key) === tail) this.tails.delete(key);
      });
    this.tails.set(key, tail);
  }

  async finished(): Promise<void> {
    while (this.tails.size > 0) await Promise.all(this.tails.values());
  }
}
