export const textOf = (bytes) => Buffer.from(bytes).toString();

export const bytesOf = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

/** A backup file after `change(json)` has altered its JSON in place. */
export function altered(bytes, change) {
  const json = JSON.parse(textOf(bytes));
  change(json);
  return bytesOf(JSON.stringify(json));
}
