/** Record files in a map. After `writesLeft` more changes, the disk is full. */
export function memoryDisk(initial = {}) {
  const files = new Map(Object.entries(initial));
  const disk = { files, writes: 0, writesLeft: Infinity };

  function change() {
    if (disk.writesLeft <= 0) throw new Error('No space left');
    disk.writesLeft--;
    disk.writes++;
  }

  return Object.assign(disk, {
    recordFiles: {
      readAll: async () => [...files].map(([name, text]) => ({ name, text })),
      async write(name, text) {
        change();
        files.set(name, text);
      },
      async rename(from, to) {
        change();
        files.set(to, files.get(from)).delete(from);
      },
      async remove(name) {
        change();
        files.delete(name);
      },
    },
  });
}

export function memoryKeyValues() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
