/** Replacements for the device adapters that a browser lacks. */
export const browserServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
};
