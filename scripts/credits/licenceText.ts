import { readFileSync } from 'node:fs';

/** Reads a licence file and joins its hard-wrapped lines, so that it fits a phone's width. */
export function readLicenceText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\/\/ ?/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=*]{5,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}
