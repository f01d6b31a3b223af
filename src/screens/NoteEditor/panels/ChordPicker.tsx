import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '../../../components/Chip';
import { Column } from '../../../components/layout';
import { useMusicNames } from '../../../contexts/useMusicNames';
import type { Chord, ChordQuality } from '../../../model/musicalContext';
import { CHORD_QUALITIES } from '../../../music/chords';
import { getChordSuffix } from '../../../music/spelling';
import { PitchClassPicker } from './PitchClassPicker';

interface ChordPickerProps {
  value: Chord;
  /** Hides the twelve roots behind a chip, where height is scarce. */
  isCompact?: boolean;
  onChange: (chord: Chord) => void;
}

/** On their own, the suffixes of the two common triads would be empty and a lone "m". */
const TRIAD_LABELS: Partial<Record<ChordQuality, string>> = { major: 'maj', minor: 'min' };

export function ChordPicker({ value, isCompact, onChange }: ChordPickerProps) {
  const { t } = useTranslation('music');
  const { formatPitchClass, formatChordName } = useMusicNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const rootPicker = (
    <PitchClassPicker
      label={t('root')}
      value={value.root}
      formatName={formatPitchClass}
      onChange={root => {
        setIsExpanded(false);
        onChange({ ...value, root });
      }}
    />
  );
  return (
    <Column $gap={5}>
      {!isCompact && rootPicker}
      <ChipScroller>
        {isCompact && (
          <Chip
            label={formatPitchClass(value.root)}
            aria-label={`${t('root')}: ${formatPitchClass(value.root)}`}
            aria-expanded={isExpanded}
            trailingIcon={isExpanded ? 'menu-up' : 'menu-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {CHORD_QUALITIES.map(quality => (
          <Chip
            key={quality}
            label={TRIAD_LABELS[quality] ?? getChordSuffix(quality)}
            aria-label={formatChordName({ root: value.root, quality })}
            isSelected={quality === value.quality}
            onPress={() => onChange({ ...value, quality })}
          />
        ))}
      </ChipScroller>
      {isCompact && isExpanded && rootPicker}
    </Column>
  );
}
