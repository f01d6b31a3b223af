export const MAX_FEEDBACK_LENGTH = 5000;

/** Both systems block plain HTTP in release builds. A developer's loopback server may use it. */
const ENDPOINT_PATTERN =
  /^(?:https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)*)|http:\/\/(localhost|127\.0\.0\.1))(?::\d{1,5})?(?:[/?]\S*)?$/i;

/** Returns the host name of `url`, or null if `url` cannot be the feedback endpoint. */
export function getEndpointHost(url: string): string | null {
  const match = ENDPOINT_PATTERN.exec(url);
  return match && (match[1] ?? match[2]);
}
