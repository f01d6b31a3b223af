import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chord, Key } from '../model/musicalContext';
import { getMusicalContext } from '../model/project';
import { formatChord, formatPitch, formatPitchClass } from '../music/spelling';
import { useProject } from './ProjectContext';

/** Returns functions that name pitches, chords and keys in the project's key and the language. */
export function useMusicNames() {
  const { t, i18n } = useTranslation('music');
  const projectKey = useProject(project => getMusicalContext(project).key);
  const notation = i18n.language === 'de' ? 'german' : 'english';
  return useMemo(
    () => ({
      formatPitch: (pitch: number) => formatPitch(pitch, projectKey, notation),
      formatPitchClass: (pitch: number, key = projectKey) => formatPitchClass(pitch, key, notation),
      /** Returns a symbol, such as "Fm". */
      formatChord: (chord: Chord) => formatChord(chord, projectKey, notation),
      /** Returns a spoken name, such as "F minor". */
      formatChordName: ({ root, quality }: Chord) =>
        t(`chordNames.${quality}`, { root: formatPitchClass(root, projectKey, notation) }),
      formatKey: (key: Key = projectKey) =>
        t(`keyNames.${key.scale}`, { tonic: formatPitchClass(key.tonic, key, notation) }),
    }),
    [notation, projectKey, t],
  );
}
