const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20000;

/** For tests without screens, which have no `waitFor`. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
