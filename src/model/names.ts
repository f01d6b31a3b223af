import { MAX_NAME_LENGTH } from './limits';

/** Returns a title or track name on one line, without surrounding space, within the length limit. */
export function normalizeName(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_NAME_LENGTH).join('').trim();
}
