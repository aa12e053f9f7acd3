/** Keeps count of overlapping writes, and of the first one that fails. */
export function createWritePool() {
  const running = new Set();
  const failures = [];
  return {
    add(write) {
      const watched = write
        .catch((error) => failures.push(error))
        .then(() => running.delete(watched));
      running.add(watched);
    },

    /** Waits until fewer than `limit` writes run. Throws if any has failed. */
    async fewerThan(limit) {
      while (running.size >= limit) await Promise.race([...running]);
      if (failures.length > 0) throw failures[0];
    },
  };
}
