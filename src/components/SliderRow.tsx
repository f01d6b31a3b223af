import styled from 'styled-components/native';
import { Column, Row } from './layout';
import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

/** A slider under its label and value. */
export function SliderRow(props: SliderProps) {
  return (
    <Column>
      <Labels aria-hidden $gap={8} $justify="space-between">
        <Text numberOfLines={1}>{props.label}</Text>
        <Text weight="semibold" color={props.color ?? 'accent'} isTabular>
          {props.valueText}
        </Text>
      </Labels>
      <FlushTrack>
        <Slider {...props} />
      </FlushTrack>
    </Column>
  );
}

const Labels = styled(Row)`
  margin-bottom: -6px;
`;

/** Aligns the track, rather than the thumb's extreme positions, with the labels. */
const FlushTrack = styled.View`
  margin: 0 -10px;
`;
