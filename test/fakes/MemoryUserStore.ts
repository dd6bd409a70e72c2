import type { UserStore } from '@/types/services';

type Operation = 'read' | 'write' | 'listKeys';

/** An exact key or a pattern. Without one, a failure applies to every key. */
type KeyFilter = string | RegExp;

interface Failure {
  operation: Operation;
  keyFilter?: KeyFilter;
  isPersistent: boolean;
}

/** A read is `get`. A write is `set` or `remove`, and changes nothing when it fails. */
export class MemoryUserStore implements UserStore {
  readonly values: Map<string, string>;
  private failures: Failure[] = [];
  private writeDelaysMs: number[] = [];

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async get(key: string) {
    this.throwPendingFailure('read', key);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    await this.beginWrite(key);
    this.values.set(key, value);
  }

  async remove(key: string) {
    await this.beginWrite(key);
    this.values.delete(key);
  }

  async listKeys() {
    this.throwPendingFailure('listKeys', '*');
    return [...this.values.keys()];
  }

  failNextRead(keyFilter?: KeyFilter) {
    this.failures.push({ operation: 'read', keyFilter, isPersistent: false });
  }

  failNextWrite(keyFilter?: KeyFilter) {
    this.failures.push({ operation: 'write', keyFilter, isPersistent: false });
  }

  failNextListKeys() {
    this.failures.push({ operation: 'listKeys', isPersistent: false });
  }

  /** Applies until `clearFailures`. */
  failReads(keyFilter?: KeyFilter) {
    this.failures.push({ operation: 'read', keyFilter, isPersistent: true });
  }

  /** Applies until `clearFailures`. */
  failWrites(keyFilter?: KeyFilter) {
    this.failures.push({ operation: 'write', keyFilter, isPersistent: true });
  }

  clearFailures() {
    this.failures = [];
  }

  /** Successive writes take successive delays, and the last delay repeats. */
  delayWrites(...delaysMs: number[]) {
    this.writeDelaysMs = delaysMs;
  }

  private async beginWrite(key: string) {
    const delayMs =
      this.writeDelaysMs.length > 1 ? this.writeDelaysMs.shift() : this.writeDelaysMs[0];
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    this.throwPendingFailure('write', key);
  }

  private throwPendingFailure(operation: Operation, key: string) {
    const failure = this.failures.find(
      (candidate) => candidate.operation === operation && matchesKey(candidate.keyFilter, key),
    );
    if (!failure) return;
    if (!failure.isPersistent) this.failures.splice(this.failures.indexOf(failure), 1);
    throw new Error(`Simulated ${operation} failure for key "${key}"`);
  }
}

function matchesKey(keyFilter: KeyFilter | undefined, key: string) {
  if (keyFilter === undefined) return true;
  return typeof keyFilter === 'string' ? keyFilter === key : keyFilter.test(key);
}
