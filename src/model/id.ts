import { customAlphabet } from 'nanoid/non-secure';

/** Returns a unique identifier that is also a valid file name on case-insensitive file systems. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
