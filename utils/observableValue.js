/** Holds a value that components can read through `useSyncExternalStore`. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,

    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
