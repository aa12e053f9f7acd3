/** `offer({ name, bytes }, …)` sets what the next pick returns. Without an offer it is cancelled. */
export function createFakePicker(files) {
  let offered = [];
  const pick = () =>
    offered.splice(0).map(({ name, bytes }) => ({ name, uri: files.addTemporary(bytes) }));

  return {
    offer(...picks) {
      offered = picks;
    },
    pickImages: async () => pick(),
    pickBackup: async () => pick()[0] ?? null,
  };
}
