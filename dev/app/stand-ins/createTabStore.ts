import type { Unsubscribe } from '@tapak/mobile/src/ports';

export interface TabStore<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** A value in sessionStorage, which the dev panel and the app's iframe share within one tab. */
export function createTabStore<Value>(key: string, defaultValue: Value): TabStore<Value> {
  const listeners = new Set<() => void>();
  let currentValue = readStoredValue();

  function readStoredValue(): Value {
    const json = sessionStorage.getItem(key);
    return json === null ? defaultValue : (JSON.parse(json) as Value);
  }

  function publishValue(value: Value): void {
    currentValue = value;
    for (const listener of listeners) listener();
  }

  window.addEventListener('storage', (event) => {
    if (event.key === key) publishValue(readStoredValue());
  });

  return {
    getValue: () => currentValue,
    setValue(value) {
      sessionStorage.setItem(key, JSON.stringify(value));
      publishValue(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
