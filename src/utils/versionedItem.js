/**
 * Wraps one key of a string storage as a JSON value with a format version.
 * `read` resolves to null for a value that is missing, malformed or of another version.
 *
 * @param {{getItem: Function, setItem: Function, removeItem: Function}} storage
 * @param {string} key
 * @param {number} version
 */
export function createVersionedItem(storage, key, version) {
  return {
    async read() {
      const json = await storage.getItem(key);
      try {
        const item = JSON.parse(json);
        return item?.version === version ? item.value : null;
      } catch {
        return null;
      }
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}
