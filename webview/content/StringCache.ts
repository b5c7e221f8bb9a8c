/** Evicts the least recently used entries once their total length exceeds `maxLength`. */
export class StringCache {
  private readonly entries = new Map<string, string>();
  private totalLength = 0;

  constructor(private readonly maxLength: number) {}

  get(key: string): string | undefined {
    const value = this.entries.get(key);
    if (value !== undefined) {
      this.set(key, value);
    }
    return value;
  }

  set(key: string, value: string): void {
    this.delete(key);
    this.entries.set(key, value);
    this.totalLength += value.length;
    for (const oldestKey of this.entries.keys()) {
      if (this.totalLength <= this.maxLength) {
        break;
      }
      this.delete(oldestKey);
    }
  }

  private delete(key: string): void {
    this.totalLength -= this.entries.get(key)?.length ?? 0;
    this.entries.delete(key);
  }
}
