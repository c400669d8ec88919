/** Holds one version of a value per key. Concurrent callers share a load; a failure is not kept. */
export class KeyedCache<Value> {
  private readonly entries = new Map<string, { version: string; value: Promise<Value> }>();

  get(key: string, version: string, loadValue: () => Promise<Value>): Promise<Value> {
    const entry = this.entries.get(key);
    if (entry?.version === version) return entry.value;
    const value = loadValue().catch((error: unknown) => {
      this.entries.delete(key);
      throw error;
    });
    this.entries.set(key, { version, value });
    return value;
  }
}
