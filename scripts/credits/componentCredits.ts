import type { Credit } from '../../src/model/credits';
import { readLicenceText } from './licenceText';

/** What ships in the app without being a JavaScript package. */
const COMPONENTS = [
  { name: 'FFmpeg', authors: 'The FFmpeg developers', licence: 'LGPL-2.1' },
  { name: 'LAME', authors: 'The LAME Project', licence: 'LGPL-2.0' },
  { name: 'SoundTouch', authors: 'Olli Parviainen', licence: 'LGPL-2.1' },
  { name: 'Eigen', authors: 'The Eigen authors', licence: 'MPL-2.0' },
  { name: 'Oboe', authors: 'The Android Open Source Project', licence: 'Apache-2.0' },
  {
    name: 'Basic Pitch',
    authors: 'Spotify AB',
    licence: 'Apache-2.0',
    textPath: 'node_modules/@spotify/basic-pitch/LICENSE',
  },
  {
    name: 'Skia',
    authors: 'Google Inc.',
    licence: 'BSD-3-Clause',
    textPath: 'node_modules/canvaskit-wasm/LICENSE',
  },
  {
    name: 'Inter',
    authors: 'The Inter Project Authors',
    licence: 'OFL-1.1',
    textPath: 'assets/fonts/OFL.txt',
  },
  { name: 'Material Design Icons', authors: 'Pictogrammers', licence: 'Apache-2.0' },
];

export function listComponentCredits(): Credit[] {
  return COMPONENTS.map(({ textPath, ...credit }) => ({
    ...credit,
    text: readLicenceText(textPath ?? `scripts/credits/texts/${credit.licence}.txt`),
  }));
}
