interface Remembered<Value> {
  /** Loads on first use, and again after a failure or a `forget`. */
  get(): Promise<Value>;
  forget(): void;
  /** Loads it afresh. Meanwhile `get` gives the old value, so that nobody waits. */
  refresh(): Promise<void>;
}

export function remembered<Value>(load: () => Promise<Value>): Remembered<Value> {
  let value: Promise<Value> | undefined;
  let latestRefresh: Promise<Value> | undefined;

  function forget(): void {
    value = undefined;
  }

  function get(): Promise<Value> {
    if (!value) {
      value = load();
      value.catch(forget);
    }
    return value;
  }

  async function refresh(): Promise<void> {
    if (!value) return;
    const fresh = load();
    latestRefresh = fresh;
    try {
      await fresh;
      if (fresh === latestRefresh) value = fresh;
    } catch {
      // The next `get` tries again, and reports what goes wrong.
      forget();
    }
  }

  return { get, forget, refresh };
}
