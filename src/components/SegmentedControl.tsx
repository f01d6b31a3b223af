import styled from 'styled-components/native';
import { RADII } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  /** Undefined selects no segment. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** From this count, the labels need the padding's room on a narrow phone. */
const DENSE_SEGMENT_COUNT = 5;
const SEGMENT_HIT_SLOP = { top: 6, bottom: 6 };

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label} hitSlop={SEGMENT_HIT_SLOP}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <SegmentButton
            key={String(segment.value)}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(segment.value)}
            $isSelected={isSelected}
            $isDense={segments.length >= DENSE_SEGMENT_COUNT}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {segment.label}
            </Text>
          </SegmentButton>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: 3px;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const SegmentButton = styled(Touchable)<{ $isSelected: boolean; $isDense: boolean }>`
  flex: 1 1 auto;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 32px;
  padding: 0 ${({ $isDense }) => ($isDense ? 2 : 8)}px;
  border-radius: ${RADII.field - 3}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : 'transparent'};
`;
