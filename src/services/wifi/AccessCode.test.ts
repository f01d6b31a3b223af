import { AccessCode, MAX_WRONG_ATTEMPT_COUNT } from './AccessCode';

async function createAccessCode(...randomBytes: number[]) {
  const accessCode = new AccessCode({
    getRandomBytes: async byteCount => Uint8Array.from(randomBytes.splice(0, byteCount)),
  });
  await accessCode.renewCode();
  return accessCode;
}

function failAttempts(accessCode: AccessCode, attempt: string | undefined, count: number) {
  for (let index = 0; index < count; index++) {
    expect(() => accessCode.verifyAttempt(attempt)).toThrow();
  }
}

test("the code comes from the device's random bytes, without those that would bias it", async () => {
  const accessCode = await createAccessCode(0, 11, 250, 249, 255, 103, 7, 8, 9, 9, 9, 9);

  expect(accessCode.store.getState().code).toBe('019378');
});

test('too many wrong attempts lock out the right code as well', async () => {
  const accessCode = await createAccessCode(1, 2, 3, 4, 5, 6);

  failAttempts(accessCode, '000000', MAX_WRONG_ATTEMPT_COUNT);

  expect(() => accessCode.verifyAttempt('123456')).toThrow('locked');
});

test('requests without a code do not count as attempts', async () => {
  const accessCode = await createAccessCode(1, 2, 3, 4, 5, 6);

  failAttempts(accessCode, undefined, MAX_WRONG_ATTEMPT_COUNT);

  expect(() => accessCode.verifyAttempt('123456')).not.toThrow();
});

test('a new code ends the lockout and replaces the old code', async () => {
  const accessCode = await createAccessCode(1, 2, 3, 4, 5, 6, 6, 5, 4, 3, 2, 1);
  failAttempts(accessCode, '000000', MAX_WRONG_ATTEMPT_COUNT);

  await accessCode.renewCode();

  expect(() => accessCode.verifyAttempt('123456')).toThrow('wrong-code');
  expect(() => accessCode.verifyAttempt('654321')).not.toThrow();
});
