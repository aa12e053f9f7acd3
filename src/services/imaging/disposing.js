/** Runs `work(own)`, then disposes every Skia object that it passed to `own`. */
export function disposing(work) {
  const owned = [];
  try {
    return work((object) => {
      owned.unshift(object);
      return object;
    });
  } finally {
    for (const object of owned) object?.dispose();
  }
}
