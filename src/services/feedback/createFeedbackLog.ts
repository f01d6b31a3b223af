import { version } from '../../../package.json';
import { getDiagnosticLog } from '../diagnosticLog';
import type { Device } from '../interfaces/Device';

/** Holds versions, operation names and error codes, and never audio, titles or file names. */
export function createFeedbackLog({ system, systemVersion }: Device): string {
  return `Pitchloom ${version}, ${system} ${systemVersion}\n${getDiagnosticLog()}`.trim();
}
