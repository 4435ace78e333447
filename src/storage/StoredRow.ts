import type { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { KeyValueStore } from './KeyValueStore';
import { parseRow, serializeRow } from './rowFormat';
import { ROW_KEYS } from './rowKeys';
import type { WriteQueue } from './WriteQueue';

/** Shared by all rows. */
export interface StorageBackend {
  readonly keyValueStore: KeyValueStore;
  readonly writeQueue: WriteQueue;
}

export type ReadResult<Value> =
  | { readonly status: 'valid'; readonly value: Value }
  | { readonly status: 'missing' }
  /** The text is invalid or of another version, and a backup key holds a copy. */
  | { readonly status: 'backedUp' }
  /** The read or the backup threw, so the row may hold the only copy of the user's work. */
  | { readonly status: 'failed' };

/** One versioned, validated value in the key-value store. No method rejects. */
export class StoredRow<Value extends object> {
  private savedValue: Value | null = null;
  private isBackupPending = false;

  constructor(
    private readonly backend: StorageBackend,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>
  ) {}

  async readValue(): Promise<ReadResult<Value>> {
    let text: string | null;
    try {
      text = await this.backend.keyValueStore.getItemAsync(this.key);
    } catch {
      this.isBackupPending = true;
      return { status: 'failed' };
    }
    if (text === null) return { status: 'missing' };

    const value = parseRow(text, this.schema);
    if (value) {
      this.savedValue = value;
      return { status: 'valid', value };
    }

    const isBackedUp = await this.backend.writeQueue.enqueueWrite(() => this.writeBackup(text));
    this.isBackupPending = !isBackedUp;
    return { status: isBackedUp ? 'backedUp' : 'failed' };
  }

  /** Makes `writeValue` skip `value`, such as the default of a missing row. */
  markValueSaved(value: Value): void {
    this.savedValue = value;
  }

  /**
   * Resolves to whether `value` is saved. The stores are immutable, so a shallow comparison detects
   * an unchanged value, which is neither serialized nor written.
   */
  writeValue(value: Value): Promise<boolean> {
    return this.backend.writeQueue.enqueueWrite(async () => {
      if (!shallow(value, this.savedValue)) await this.replaceValue(value);
    });
  }

  /** Resolves to whether the row was removed. Its backups remain. */
  removeValue(): Promise<boolean> {
    return this.backend.writeQueue.enqueueWrite(() => this.replaceValue(null));
  }

  private async replaceValue(value: Value | null): Promise<void> {
    const { keyValueStore } = this.backend;
    if (this.isBackupPending) await this.retryBackup();
    if (value) await keyValueStore.setItemAsync(this.key, serializeRow(value));
    else await keyValueStore.removeItemAsync(this.key);
    this.savedValue = value;
    this.isBackupPending = false;
  }

  /**
   * Copies the text of a `failed` row before it is replaced, and rejects if that copy fails. A read
   * that throws again leaves nothing to copy; rejecting then would block the key permanently.
   */
  private async retryBackup(): Promise<void> {
    const text = await this.backend.keyValueStore.getItemAsync(this.key).catch(() => null);
    if (text !== null) await this.writeBackup(text);
  }

  /** Copies `text` to the row's first unused backup key, unless an earlier one already holds it. */
  private async writeBackup(text: string): Promise<void> {
    const { keyValueStore } = this.backend;
    for (let backupIndex = 0; ; backupIndex++) {
      const backupKey = ROW_KEYS.getBackupKey(this.key, backupIndex);
      const backupText = await keyValueStore.getItemAsync(backupKey);
      if (backupText === text) return;
      if (backupText === null) return keyValueStore.setItemAsync(backupKey, text);
    }
  }
}
