import { getErrorCode } from './AppError';

const MAX_LINE_COUNT = 200;
const lines: string[] = [];

/**
 * Records a failed operation for the feedback form's log. The error's message is left out, because
 * it can contain a title or a file name.
 */
export function logFailure(operation: string, error: unknown): void {
  lines.push(`${new Date().toISOString()} ${operation} failed: ${getErrorCode(error)}`);
  if (lines.length > MAX_LINE_COUNT) lines.shift();
}

export function getDiagnosticLog(): string {
  return lines.join('\n');
}
