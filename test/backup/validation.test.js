import fc from 'fast-check';
import { MEGABYTE } from '../../src/constants/limits.js';
import { MAX_BACKUP_MEGABYTES } from '../../src/services/backup/file.js';
import { altered, bytesOf, textOf } from './backupJson.js';
import { createWorkedPhone } from './workedPhone.js';

const project = 'Рыцарь 🐉';

let phone;
let backup;
beforeEach(async () => {
  phone = await createWorkedPhone();
  backup = await phone.backUp();
});

const withValue = (path, value) =>
  altered(backup, (json) => {
    const keys = path.split('.');
    const last = keys.pop();
    keys.reduce((parent, key) => parent[key], json)[last] = value;
  });

async function expectRefusal(bytes, code, values, name) {
  const before = phone.dump();
  const refusal = await phone.pickBackup(bytes, name).catch((error) => error);
  expect([refusal.code, refusal.values]).toEqual([code, values]);
  expect(phone.dump()).toEqual(before);
  return refusal;
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['tabs and CRLF', (text) => JSON.stringify(JSON.parse(text), null, '\t').replace(/\n/g, '\r\n')],
  ['a space typed after a name', (text) => text.replace(project, `${project} `)],
  ['paths in names of files', (text) => text.replace(/"(walk|sir)"/g, '"../$1"')],
  ['another key order', (text) => JSON.stringify(JSON.parse(text), reversedKeys)],
  ['escapes and decimals', (text) => text.replace('Р', '\\u0420').replace(':24,', ':24.0,')],
])('a backup saved again with %s reads the same', async (_, saveAgain) => {
  const saved = bytesOf(saveAgain(textOf(backup)));
  expect(textOf(saved)).not.toBe(textOf(backup));
  expect(await phone.pickBackup(saved)).toEqual(await phone.pickBackup(backup));
  expect(await phone.restore(saved, 'merge')).toEqual([]);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'emptyFile'],
  ['a file cut short', () => backup.slice(0, -9), 'backupDamaged'],
  ['UTF-16', () => bytesOf(`\ufeff${textOf(backup)}`, 'utf16le'), 'otherEncoding'],
  [
    'a code page',
    () => bytesOf(textOf(backup).replace(project, 'héros'), 'latin1'),
    'otherEncoding',
  ],
  ['null', () => bytesOf('null'), 'notBackup'],
  ['a sprites.json', () => bytesOf('{"version":1,"fps":12,"frames":[]}'), 'notBackup'],
])('%s is refused', (_, makeFile, cause) => expectRefusal(makeFile(), 'backupInvalid', { cause }));

test('an image is another kind of file', () =>
  expectRefusal(bytesOf('\x89PNG', 'latin1'), 'backupInvalid', { cause: 'notBackup' }, 'a.png'));

test.each([
  ['version', '2', { cause: 'backupDamaged' }],
  ['createdAt', 9e15, { cause: 'backupDamaged' }],
  ['projects', undefined, { cause: 'backupDamaged' }],
  ['settings.theme', 'sepia', { cause: 'badSettings' }],
  ['projects.0.name', ' ', { cause: 'badNamelessProject', number: 1 }],
  ['projects.1.name', 'a'.repeat(81), { cause: 'badNamelessProject', number: 2 }],
  ['grids.0', null, { cause: 'badNamelessProject', number: 1 }],
])('%s may not be %j', (path, value, values) =>
  expectRefusal(withValue(path, value), 'backupInvalid', values),
);

test.each([
  ['projects.0.id', '../a'],
  ['projects.0.backgroundTolerance', 101],
  ['projects.0.animations.0.name', '..'],
  ['projects.0.animations.0.mode', 'bounce'],
  ['projects.0.animations.0.fps', 0],
  ['projects.0.animations.0.frames.0', 3],
  ['projects.0.sourceHash', '../../kerf.db'],
  ['projects.0.sourceWidth', 8193],
  ['projects.0.favorite', 1],
  ['projects.0.fps', 61],
  ['grids.0.mode', 'free'],
  ['grids.0.marginL', -1],
  ['grids.0.rows', '4'],
  ['frames.0.edited', {}],
])('%s of %j is blamed on its project, with the place in the details', async (path, value) => {
  const values = { cause: 'badProject', project };
  const refusal = await expectRefusal(withValue(path, value), 'backupInvalid', values);
  expect(refusal.cause.message).toContain(path);
});

test.each([
  ['frames.0.count', 4097, { cause: 'tooManyFrames', limit: 4096 }],
  ['grids.0.frameW', 300, { cause: 'badGrid' }],
  ['grids.0.cols', 9, { cause: 'badGrid' }],
  ['frames.0.count', 31, { cause: 'framesMismatch' }],
  ['frames.0.excluded', [32], { cause: 'framesMismatch' }],
  ['frames.0.excluded', [3, 3], { cause: 'framesMismatch' }],
  ['frames.0.excluded', ['3'], { cause: 'framesMismatch' }],
  ['frames.0.edited.1', [8, 0, 0, 1, 1], { cause: 'framesMismatch' }],
  ['frames.0.edited.0', [9, 0, 0, 1], { cause: 'framesMismatch' }],
  ['frames.0.edited.0', [9, 0, 0, 257, 1], { cause: 'frameOutside', index: 9 }],
  ['frames.0.edited.0', [9, 0, 0, 1, 129], { cause: 'frameOutside', index: 9 }],
  ['frames.0.edited.0', [9, -1, 0, 1, 1], { cause: 'frameOutside', index: 9 }],
  ['frames.0.edited.0', [9, 5, 0, 5, 1], { cause: 'frameOutside', index: 9 }],
  ['frames.0.edited.0', [9, 0, 0.5, 1, 1], { cause: 'frameOutside', index: 9 }],
  ['projects.0.cover.right', 257, { cause: 'badProject' }],
  ['projects.0.animations.0.name', 'УДАР', { cause: 'badAnimations' }],
  ['projects.0.animations.0.frames', [], { cause: 'badAnimations' }],
  ['projects.0.animations.0.frames.0', [0, 8], { cause: 'badAnimations' }],
  ['projects.0.animations.0.frames.0', [5, 4], { cause: 'badAnimations' }],
  ['projects.0.animations.0.frames.0', [30, 32], { cause: 'badAnimations' }],
  ['projects.0.animations.1.frames.0', [20, 21], { cause: 'badAnimations' }],
])('%s of %j does not fit its project', (path, value, values) =>
  expectRefusal(withValue(path, value), 'backupInvalid', { ...values, project }),
);

test.each([
  ['a project twice', (json) => json.projects.push(json.projects[0])],
  ['two grids of one id', (json) => (json.grids[1].id = json.grids[0].id)],
  ['frames twice', (json) => json.frames.push(json.frames[0])],
  ['a project without a grid', (json) => json.grids.shift()],
  ['a project without frames', (json) => json.frames.shift()],
  ['a grid without a project', (json) => json.projects.shift()],
  ['a gridId of no grid', (json) => (json.grids[0].id = 'other')],
])('%s is refused', (_, change) =>
  expectRefusal(altered(backup, change), 'backupInvalid', { cause: 'backupDamaged' }),
);

test('a newer version says so, whatever its shape', () =>
  expectRefusal(bytesOf('{"format":"kerf-backup","version":3}'), 'backupNewer', {}));

test('a file past the limit is refused before it is read', () => {
  phone.files.sizeOf = async () => MAX_BACKUP_MEGABYTES * MEGABYTE + 1;
  phone.files.failOn('readUri');
  return expectRefusal(backup, 'backupTooLarge', { limit: MAX_BACKUP_MEGABYTES });
});

const pathsIn = (value) =>
  Object.entries((typeof value === 'object' && value) || {}).flatMap(([key, child]) => [
    key,
    ...pathsIn(child).map((path) => `${key}.${path}`),
  ]);

test('with any one value changed, a backup is refused or restores into a sound library', () => {
  const anyPath = fc.constantFrom(...pathsIn(JSON.parse(textOf(backup))));
  const anyValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.nat(300), fc.string());
  const property = fc.asyncProperty(anyPath, anyValue, async (path, value) => {
    const outcome = await phone.restore(withValue(path, value), 'replace').catch((error) => error);
    if (Array.isArray(outcome)) await phone.backUp();
    else expect(['backupInvalid', 'backupNewer']).toContain(outcome.code);
  });
  return fc.assert(property, { seed: 6, numRuns: 400 });
});
