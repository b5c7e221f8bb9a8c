import type { KeyValueStore } from '../src/services/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isReadFailing = false;
  isWriteFailing = false;

  getItem = async (key: string) => {
    if (this.isReadFailing) {
      throw new Error(`getItem failed: key=${key}`);
    }
    return this.values.get(key) ?? null;
  };

  setItem = async (key: string, value: string) => {
    if (this.isWriteFailing) {
      throw new Error(`setItem failed: key=${key}`);
    }
    this.values.set(key, value);
  };

  removeItem = async (key: string) => void this.values.delete(key);

  getAllKeys = async () => [...this.values.keys()];
}
