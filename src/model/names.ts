import { MAX_NAME_LENGTH } from './limits';

/** Returns a title or track name on one line, without surrounding space, within the length limit. */
export function normalizeName(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Returns `name`, or else the first of "name 2", "name 3" and so on that is not in `usedNames`. */
export function createUniqueName(name: string, usedNames: string[]): string {
  let uniqueName = normalizeName(name);
  for (let number = 2; usedNames.includes(uniqueName); number++) {
    const suffix = ` ${number}`;
    const baseName = Array.from(normalizeName(name)).slice(0, MAX_NAME_LENGTH - suffix.length);
    uniqueName = baseName.join('').trim() + suffix;
  }
  return uniqueName;
}

/** Separators, characters that some file system reserves, and control or direction characters. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** At four UTF-8 bytes each, this leaves room for an extension within the limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 56;

/** Returns `text` as one path component that is neither hidden nor relative. It may be empty. */
export function createSafeFileName(text: string): string {
  const name = normalizeName(text.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ')).replace(/^[. ]+/, '');
  return Array.from(name)
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
}
