import styled from 'styled-components/native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Track } from '../../model/project';
import { getTrackColor, type ColorName } from '../../theme/themes';

/** Takes the remaining width of its row. */
export function TrackName({ track, variant }: { track: Track; variant: 'label' | 'body' }) {
  return (
    <Row $flex $gap={8}>
      <Dot $color={getTrackColor(track.colorIndex)} />
      <Text
        variant={variant}
        weight="semibold"
        color={track.mute ? 'textSecondary' : 'textPrimary'}
        numberOfLines={1}
      >
        {track.name}
      </Text>
    </Row>
  );
}

const Dot = styled.View<{ $color: ColorName }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
