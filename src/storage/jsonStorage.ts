import pLimit from 'p-limit';
import type { ZodType } from 'zod';
import type { KeyValueStore } from '../services/KeyValueStore';
import { logFailure } from '../utils/logFailure';
import { applyRename, isWithinUri, type UriRename } from '../utils/uri';

const BACKUP_KEY_PREFIX = 'backup:';

/**
 * Validated JSON values in a `KeyValueStore`. Operations run in call order, and
 * a value that could not be read is never destroyed.
 */
export class JsonStorage {
  private readonly runSerially = pLimit(1);
  private readonly unreadableKeys = new Set<string>();

  constructor(private readonly store: KeyValueStore) {}

  /** Returns null if `key` is missing, unreadable, or does not match `schema`. */
  readValue<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    return this.runSerially(async () => {
      try {
        const json = await this.store.getItem(key);
        const value =
          json === null ? null : await this.parseOrBackUp(key, json, schema);
        this.unreadableKeys.delete(key);
        return value;
      } catch (error) {
        logFailure(`readValue key=${key}`, error);
        this.unreadableKeys.add(key);
        return null;
      }
    });
  }

  /** Throws if the last read of `key` failed. */
  assertReadable(key: string): void {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`The last read of key=${key} failed`);
    }
  }

  /** Rejects if the last read of `key` failed. */
  writeValue(key: string, value: unknown): Promise<void> {
    return this.modifyKey(key, () =>
      this.store.setItem(key, JSON.stringify(value)),
    );
  }

  /** Rejects if the last read of `key` failed. */
  removeValue(key: string): Promise<void> {
    return this.modifyKey(key, () => this.store.removeItem(key));
  }

  /** Returns the `uri` of every key of the form `<keyPrefix><uri>`. */
  listUris(keyPrefix: string): Promise<string[]> {
    return this.runSerially(() => this.readUris(keyPrefix));
  }

  /** Reads every `<keyPrefix><uri>` value. `isComplete` is false if any of them could not be read. */
  async readValuesByUri<Value>(
    keyPrefix: string,
    schema: ZodType<Value>,
  ): Promise<{ valuesByUri: Map<string, Value>; isComplete: boolean }> {
    const uris = await this.listUris(keyPrefix);
    const valuesByUri = new Map<string, Value>();
    for (const uri of uris) {
      const value = await this.readValue(keyPrefix + uri, schema);
      if (value !== null) {
        valuesByUri.set(uri, value);
      }
    }
    return { valuesByUri, isComplete: valuesByUri.size === uris.length };
  }

  /** Moves the `<keyPrefix><uri>` values of a renamed entry and its descendants. */
  moveValues(keyPrefix: string, rename: UriRename): Promise<void> {
    return this.runSerially(async () => {
      const uris = await this.readUris(keyPrefix);
      for (const uri of uris.filter(candidate =>
        isWithinUri(candidate, rename.oldUri),
      )) {
        const json = await this.store.getItem(keyPrefix + uri);
        if (json !== null) {
          await this.store.setItem(keyPrefix + applyRename(uri, rename), json);
          await this.store.removeItem(keyPrefix + uri);
        }
      }
    });
  }

  private async readUris(keyPrefix: string): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  private async parseOrBackUp<Value>(
    key: string,
    json: string,
    schema: ZodType<Value>,
  ): Promise<Value | null> {
    try {
      return schema.parse(JSON.parse(json));
    } catch (error) {
      logFailure(`parse key=${key}`, error);
      await this.store.setItem(BACKUP_KEY_PREFIX + key, json);
      return null;
    }
  }

  private modifyKey(
    key: string,
    applyModification: () => Promise<void>,
  ): Promise<void> {
    return this.runSerially(() => {
      this.assertReadable(key);
      return applyModification();
    });
  }
}
