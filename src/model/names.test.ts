import fc from 'fast-check';
import path from 'node:path';
import { MAX_NAME_LENGTH } from './limits';
import { createSafeFileName, createUniqueName, normalizeName } from './names';

test('normalizeName collapses white space', () => {
  expect(normalizeName('  Verse\n\t2\u00a0 ')).toBe('Verse 2');
});

test.each([
  ['Canción 歌 100% #1', 'Canción 歌 100% #1'],
  ['AC/DC: live?', 'AC DC live'],
  ['../../database', 'database'],
  ['Take 1...', 'Take 1'],
  ['///', ''],
])('createSafeFileName turns %j into %j', (text, expected) => {
  expect(createSafeFileName(text)).toBe(expected);
});

test('any safe file name with an extension is one path component of at most 255 bytes', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', '\0', 'a') }),
  );
  const property = fc.property(textArbitrary, text => {
    const fileName = `${createSafeFileName(text)}.flac`;

    expect(path.dirname(path.join('/exports', fileName))).toBe('/exports');
    expect(fileName).not.toContain('\0');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [[], 'Song'],
  [['Song'], 'Song 2'],
  [['Song', 'Song 2'], 'Song 3'],
])('createUniqueName among %j returns "%s"', (usedNames, expectedName) => {
  expect(createUniqueName('Song', usedNames)).toBe(expectedName);
});

test('createUniqueName shortens a name that leaves no room for its number', () => {
  const name = 'a'.repeat(MAX_NAME_LENGTH);

  expect(createUniqueName(name, [name])).toBe(`${name.slice(2)} 2`);
});
