import { chooseLanguage, createI18n } from '../../i18n/createI18n';
import { darkTheme, lightTheme, type Theme } from '../../theme/themes';
import type { FileSystem } from '../interfaces/FileSystem';
import {
  createJsonResponse,
  createTextResponse,
  HttpError,
  type HttpResponse,
  type RequestHead,
} from './http/messages';

const BUNDLED_FILES = new Map([
  ['/', { name: 'upload.html', mediaType: 'text/html' }],
  ['/upload.css', { name: 'upload.css', mediaType: 'text/css' }],
  ['/fonts.css', { name: 'upload-fonts.css', mediaType: 'text/css' }],
  ['/upload.js', { name: 'upload.js', mediaType: 'text/javascript' }],
  ['/icon.svg', { name: 'upload-icon.svg', mediaType: 'image/svg+xml' }],
]);

function createColorVariables({ colors }: Theme): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

function createThemeStyles(): string {
  const lightStyles = `@media (prefers-color-scheme: light) { ${createColorVariables(lightTheme)} }`;
  return `${createColorVariables(darkTheme)}\n${lightStyles}`;
}

/** Browsers list their languages in order of preference, as in `de-AT,de;q=0.9,en;q=0.8`. */
function createPageTexts(acceptLanguage = '') {
  const language = chooseLanguage(acceptLanguage.split(',').map(tag => tag.trim().slice(0, 2)));
  const { t } = createI18n(language);
  return {
    language,
    texts: t('page', { ns: 'wifi', returnObjects: true }),
    fileErrors: t('errors', { returnObjects: true }),
  };
}

/** Serves the parts of the upload page. Its colours and texts are the app's own. */
export async function serveUploadPage(
  files: FileSystem,
  { path, headers }: RequestHead,
): Promise<HttpResponse> {
  if (path === '/theme.css') return createTextResponse('text/css', createThemeStyles());
  if (path === '/texts.json') {
    return createJsonResponse(createPageTexts(headers.get('accept-language')));
  }
  const file = BUNDLED_FILES.get(path);
  if (!file) throw new HttpError('not-found');
  return createTextResponse(file.mediaType, await files.readBundledText(file.name));
}
