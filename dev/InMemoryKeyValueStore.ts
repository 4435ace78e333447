import type { KeyValueStore } from '@/storage/KeyValueStore';

export type StoreOperation = 'read' | 'write' | 'remove';

interface FailureRule {
  readonly operation: StoreOperation;
  /** Undefined matches every key. */
  readonly key?: string;
}

/** A fake of `expo-sqlite/kv-store`. Records writes, and fails operations on demand. */
export class InMemoryKeyValueStore implements KeyValueStore {
  readonly items: Map<string, string>;
  /** The key of each successful write, in order. */
  readonly writtenKeys: string[] = [];
  private failureRules: FailureRule[] = [];

  constructor(items: Readonly<Record<string, string>> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItemAsync(key: string): Promise<string | null> {
    this.throwIfFailing('read', key);
    return this.items.get(key) ?? null;
  }

  async setItemAsync(key: string, value: string): Promise<void> {
    this.throwIfFailing('write', key);
    this.items.set(key, value);
    this.writtenKeys.push(key);
  }

  async removeItemAsync(key: string): Promise<boolean> {
    this.throwIfFailing('remove', key);
    return this.items.delete(key);
  }

  /** Makes `operation` reject for `key`, or for every key if omitted, until `clearFailures`. */
  failOperation(operation: StoreOperation, key?: string): void {
    this.failureRules.push({ operation, key });
  }

  clearFailures(): void {
    this.failureRules = [];
  }

  private throwIfFailing(operation: StoreOperation, key: string): void {
    const isFailing = this.failureRules.some(
      (rule) => rule.operation === operation && (rule.key === undefined || rule.key === key)
    );
    if (isFailing) throw new Error(`simulated ${operation} failure for key ${key}`);
  }
}
