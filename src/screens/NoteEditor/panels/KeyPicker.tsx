import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '../../../components/Chip';
import { Column } from '../../../components/layout';
import { useMusicNames } from '../../../contexts/useMusicNames';
import type { Key, ScaleName } from '../../../model/musicalContext';
import { SCALE_NAMES } from '../../../music/scales';
import { PitchClassPicker } from './PitchClassPicker';

interface KeyPickerProps {
  value: Key;
  scales?: readonly ScaleName[];
  onChange: (key: Key) => void;
}

export function KeyPicker({ value, scales = SCALE_NAMES, onChange }: KeyPickerProps) {
  const { t } = useTranslation('music');
  const { formatPitchClass } = useMusicNames();
  return (
    <Column $gap={5}>
      <PitchClassPicker
        label={t('tonic')}
        value={value.tonic}
        formatName={tonic => formatPitchClass(tonic, { tonic, scale: value.scale })}
        onChange={tonic => onChange({ tonic, scale: value.scale })}
      />
      <ChipScroller>
        {scales.map(scale => (
          <Chip
            key={scale}
            label={t(`scales.${scale}`)}
            isSelected={scale === value.scale}
            onPress={() => onChange({ tonic: value.tonic, scale })}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
