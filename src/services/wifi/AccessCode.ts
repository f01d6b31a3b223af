import { createStore } from 'zustand/vanilla';
import type { Device } from '../interfaces/Device';
import { HttpError } from './http/messages';

const DIGIT_COUNT = 6;
export const MAX_WRONG_ATTEMPT_COUNT = 5;
/** Using the bytes from 250 to 255 would favour the digits from 0 to 5. */
const UNBIASED_BYTE_LIMIT = 250;

/** The six digits that the phone shows and that a client must send. */
export class AccessCode {
  /** `code` is empty until the first `renewCode`. */
  readonly store = createStore(() => ({ code: '', isLocked: false }));
  private wrongAttemptCount = 0;

  constructor(private readonly device: Pick<Device, 'getRandomBytes'>) {}

  /** Replaces the code and ends a lockout. */
  async renewCode(): Promise<void> {
    let digits = '';
    while (digits.length < DIGIT_COUNT) {
      for (const byte of await this.device.getRandomBytes(DIGIT_COUNT)) {
        if (byte < UNBIASED_BYTE_LIMIT) digits += byte % 10;
      }
    }
    this.wrongAttemptCount = 0;
    this.store.setState({ code: digits.slice(0, DIGIT_COUNT), isLocked: false });
  }

  /**
   * Throws an HttpError unless `attempt` is the code. A request without a code is no attempt,
   * because any web page can make a browser send one.
   */
  verifyAttempt(attempt: string | undefined): void {
    const { code, isLocked } = this.store.getState();
    if (isLocked) throw new HttpError('locked');
    if (!attempt) throw new HttpError('wrong-code');
    if (attempt === code) return;
    if (++this.wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT) throw new HttpError('wrong-code');
    this.store.setState({ isLocked: true });
    throw new HttpError('locked');
  }
}
