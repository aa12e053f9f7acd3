// A fit keeps a million candidates, so their signals are packed as rows of numbers.

export function toTable(candidates) {
  const names = Object.keys(candidates[0]?.signals ?? {});
  const values = new Float32Array(candidates.length * names.length);
  const rows = candidates.map(({ signals, ...rest }, row) => {
    names.forEach((name, column) => (values[row * names.length + column] = signals[name]));
    return rest;
  });
  return { names, values, rows };
}

export const fromTable = ({ names, values, rows }) =>
  rows.map(({ layout }, row) => {
    const signals = Object.create(null);
    names.forEach((name, column) => (signals[name] = values[row * names.length + column]));
    return { layout, signals };
  });
