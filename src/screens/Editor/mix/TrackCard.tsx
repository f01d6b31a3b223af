import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useProject } from '../../../contexts/ProjectContext';
import { useLiveEdit } from '../../../contexts/useLiveEdit';
import { useFormatters } from '../../../i18n/formatters';
import type { Track } from '../../../model/project';
import { isTrackAudible } from '../../../model/projectQueries';
import { TRACK_VOLUME_RANGE_DB, updateTrack } from '../../../reducers/tracks';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { getTrackColor } from '../../../theme/themes';
import { MuteSoloButtons } from '../MuteSoloButtons';
import { TrackName } from '../TrackName';
import { LevelMeter } from './LevelMeter';

interface TrackCardProps {
  track: Track;
  selectedClipId: string | undefined;
}

export const TrackCard = memo(function TrackCardContent({ track, selectedClipId }: TrackCardProps) {
  const { t } = useTranslation('editor');
  const { formatDecibels } = useFormatters();
  const createLiveEdit = useLiveEdit();
  const isAudible = useProject(project => isTrackAudible(project, track));
  const color = isAudible ? getTrackColor(track.colorIndex) : 'textSecondary';
  const volumeText = formatDecibels(track.volumeDb);
  const percent = Math.round(Math.abs(track.pan) * 100);
  const panText =
    percent === 0 ? t('panCenter') : t(track.pan < 0 ? 'panLeft' : 'panRight', { percent });

  return (
    <Card $padding="2px 10px 2px 14px">
      <Row>
        <TrackName track={track} variant="body" />
        <EffectsButton track={track} selectedClipId={selectedClipId} />
        <MuteSoloButtons track={track} />
      </Row>
      <ControlRow $gap={2}>
        <Icon name={isAudible ? 'volume-high' : 'volume-off'} size={18} color="textSecondary" />
        <Column $flex>
          <Slider
            {...TRACK_VOLUME_RANGE_DB}
            {...createLiveEdit('track.volume', (draft, volumeDb) =>
              updateTrack(draft, track.id, { volumeDb }),
            )}
            label={t('volumeOf', { track: track.name })}
            value={track.volumeDb}
            valueText={volumeText}
            step={0.5}
            color={color}
          />
        </Column>
        <Value $width={66}>{volumeText}</Value>
      </ControlRow>
      <ControlRow $gap={2}>
        <LevelMeter trackId={track.id} color={color} />
        <Text aria-hidden variant="footnote" color="textSecondary">
          {t('pan')}
        </Text>
        <Column $flex>
          <Slider
            {...createLiveEdit('track.pan', (draft, pan) => updateTrack(draft, track.id, { pan }))}
            label={t('panOf', { track: track.name })}
            value={track.pan}
            valueText={panText}
            min={-1}
            max={1}
            step={0.05}
            origin={0}
            color={color}
          />
        </Column>
        <Value $width={36}>{panText}</Value>
      </ControlRow>
    </Card>
  );
});

/** Effects belong to clips, so it opens the selected clip of the track, or else its first with any. */
function EffectsButton({ track, selectedClipId }: TrackCardProps) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const clip =
    track.clips.find(({ id }) => id === selectedClipId) ??
    track.clips.find(({ effects }) => effects.length > 0) ??
    track.clips.at(0);
  if (!clip) return null;
  const count = clip.effects.length;
  return (
    <BadgeButton
      aria-label={t('effectsOf', { track: track.name })}
      onPress={() => navigation.navigate('Effects', { clipId: clip.id })}
    >
      {count > 0 ? (
        <Badge label={t('effectCount', { count })} color={getTrackColor(track.colorIndex)} />
      ) : (
        <Icon name="creation-outline" size={18} color="textSecondary" />
      )}
    </BadgeButton>
  );
}

const ControlRow = styled(Row)`
  margin-top: -6px;
  padding-right: 4px;
`;

/** The width keeps the slider still while the value changes. */
const Value = styled(Text).attrs({
  'aria-hidden': true,
  variant: 'label',
  align: 'right',
  isTabular: true,
})<{ $width: number }>`
  min-width: ${({ $width }) => $width}px;
`;

const BadgeButton = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  padding: 0 4px;
  align-items: center;
  justify-content: center;
`;
