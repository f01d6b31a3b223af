import type { AssetSource } from '../../src/model/asset';
import type { IncomingFile } from '../../src/services/interfaces/ImportSources';
import type { OutgoingFile } from '../../src/services/interfaces/Sharing';
import { getDirectories } from '../../src/services/storage/directories';
import type { HostExports } from '../rpc/peerExports';

const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Stands in for a phone's picker: copies a file that the user chooses to the host. */
export async function pickBrowserFile(
  { files }: HostExports,
  accept: string,
  source: AssetSource,
): Promise<IncomingFile | null> {
  const file = await chooseFile(accept);
  if (!file) return null;
  const path = `${getDirectories(files).temporary}/${crypto.randomUUID()}`;
  for (let offset = 0; offset <= file.size; offset += UPLOAD_CHUNK_BYTES) {
    await files.appendBytes(
      path,
      await file.slice(offset, offset + UPLOAD_CHUNK_BYTES).arrayBuffer(),
    );
  }
  return { path, name: file.name, source };
}

/** Stands in for a phone's share sheet. */
export async function downloadHostFile(host: HostExports, { path, mimeType }: OutgoingFile) {
  const href = URL.createObjectURL(new Blob([await host.readFile(path)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
  return true;
}
