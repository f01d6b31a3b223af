const FILE_SCHEME = 'file://';

export const isFileUri = (uri: string): boolean => uri.startsWith(FILE_SCHEME);

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
