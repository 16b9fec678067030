export function fakeSecureStorage() {
  const values = new Map();
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    erase: async (key) => void values.delete(key),
  };
}
