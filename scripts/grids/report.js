import { startTable } from '../support/report.js';
import { sameLayouts } from './examples.js';

export function printTable(title, heads, rows) {
  const addRow = startTable(title);
  for (const row of rows) addRow(Object.fromEntries(heads.map((head, at) => [head, row[at]])));
}

export function rate(items, holds) {
  const count = items.filter(holds).length;
  return `${count} (${((100 * count) / items.length).toFixed(1)}%)`;
}

const groupsBy = (results, field) =>
  [...new Set(results.map((result) => result[field]))]
    .sort()
    .map((value) => [value, results.filter((result) => result[field] === value)]);

// A result is an image's description with `ranked`: the layouts suggested for it, best first.
const placeOf = ({ ranked, truth }) => ranked.findIndex((layouts) => sameLayouts(layouts, truth));
const isFirst = (result) => placeOf(result) === 0;
const isInTopThree = (result) => placeOf(result) >= 0;
const gotNone = ({ ranked }) => ranked.length === 0;

export function printAccuracy(title, results, fields) {
  const groups = [['**all**', results], ...fields.flatMap((field) => groupsBy(results, field))];
  printTable(
    title,
    ['Sheets', 'Count', 'First', 'Top three', 'No suggestion'],
    groups.map(([label, group]) => [
      label,
      group.length,
      ...[isFirst, isInTopThree, gotNone].map((holds) => rate(group, holds)),
    ]),
  );
}

const describe = (layouts) =>
  ['size', 'margin', 'spacing']
    .filter((field) => layouts.some((layout) => layout[field] > 0))
    .map((field) => `${field} ${layouts.map((layout) => layout[field]).join('×')}`)
    .join(', ');

export function printMisses(title, results) {
  const misses = results.filter((result) => !isFirst(result));
  if (misses.length === 0) return;
  printTable(
    title,
    ['Sheet', 'Declared', 'Its place', 'Suggested first'],
    misses.map((miss) => [
      miss.name,
      describe(miss.truth),
      placeOf(miss) + 1 || 'none',
      gotNone(miss) ? 'nothing' : describe(miss.ranked[0]),
    ]),
  );
}

export function printRestraint(title, results) {
  printTable(
    title,
    ['Images', 'Count', 'No suggestion'],
    groupsBy(results, 'kind').map(([kind, group]) => [kind, group.length, rate(group, gotNone)]),
  );
}
