import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs curl against a loopback server. Rejects when curl gets no complete response. */
export async function runCurl(url: string, ...args: string[]) {
  const options = [
    '--silent',
    '--show-error',
    '--noproxy',
    '*',
    '--write-out',
    '\n%{http_code} %{size_upload}',
  ];
  const { stdout } = await promisify(execFile)('curl', [...options, ...args, url]);
  const separatorIndex = stdout.lastIndexOf('\n');
  const [statusCode, sentByteCount] = stdout
    .slice(separatorIndex + 1)
    .split(' ')
    .map(Number);
  return { statusCode, sentByteCount, body: stdout.slice(0, separatorIndex) };
}

export interface TransferEndpoint {
  host: string;
  code: string;
}

/** `formValue` is a path, optionally followed by curl's `;filename=` parameter. */
export function uploadWithCurl(
  { host, code }: TransferEndpoint,
  formValue: string,
  ...args: string[]
) {
  const formArgs = ['--header', `X-Transfer-Code: ${code}`, '--form', `file=@${formValue}`];
  return runCurl(`http://${host}/upload`, ...formArgs, ...args);
}

export function listFilesWithCurl({ host, code }: TransferEndpoint) {
  return runCurl(`http://${host}/files`, '--header', `X-Transfer-Code: ${code}`);
}
