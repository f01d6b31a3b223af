const ERROR_CODES = [
  'unreadable',
  'no-audio',
  'too-long',
  'too-large',
  'too-many-tracks',
  'cancelled',
  'storage-full',
  'device',
  'io',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Has the engine's message format, `[code] message`, so that `getErrorCode` reads both. */
export class AppError extends Error {
  constructor(code: ErrorCode, message: string) {
    super(`[${code}] ${message}`);
  }
}

/** Returns the first code in the message of `error`, or `io` if it has none. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = new RegExp(`\\[(${ERROR_CODES.join('|')})\\]`).exec(String(error))?.[1];
  return ERROR_CODES.find(candidate => candidate === code) ?? 'io';
}
