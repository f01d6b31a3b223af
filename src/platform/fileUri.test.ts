import { convertPathToUri, convertUriToPath } from './fileUri';

const PATH = '/cache/Canción #1 (100%)?.m4a';
const URI = 'file:///cache/Canci%C3%B3n%20%231%20(100%25)%3F.m4a';

test('convertPathToUri escapes the characters that end or corrupt a URI path', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

test('convertUriToPath decodes a percent-encoded URI', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});
