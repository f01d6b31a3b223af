import { Column, Row } from '../../../components/layout';
import { PITCH_CLASSES } from '../../../music/scales';
import { EqualChip } from './EqualChip';

interface PitchClassPickerProps {
  label: string;
  value: number;
  formatName: (pitchClass: number) => string;
  onChange: (pitchClass: number) => void;
}

const ROWS = [PITCH_CLASSES.slice(0, 6), PITCH_CLASSES.slice(6)];

export function PitchClassPicker({ label, value, formatName, onChange }: PitchClassPickerProps) {
  return (
    <Column role="group" aria-label={label} $gap={10}>
      {ROWS.map(pitchClasses => (
        <Row key={pitchClasses[0]} $gap={6}>
          {pitchClasses.map(pitchClass => (
            <EqualChip
              key={pitchClass}
              label={formatName(pitchClass)}
              isSelected={pitchClass === value}
              onPress={() => onChange(pitchClass)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
