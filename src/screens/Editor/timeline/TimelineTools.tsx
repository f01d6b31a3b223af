import { useTranslation } from 'react-i18next';
import { scheduleOnUI } from 'react-native-worklets';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row, Spacer } from '../../../components/layout';
import { addOpacity } from '../../../theme/themes';
import { useLayout } from '../../../theme/useLayout';
import type { PlayheadValues } from '../usePlayhead';
import { fitTimeline, readViewport, zoomTimeline, type TimelineValues } from './timelineValues';
import { convertTimeToX } from './viewport';

interface TimelineToolsProps {
  timeline: TimelineValues;
  playhead: PlayheadValues;
  isSnapEnabled: boolean;
  onToggleSnap: () => void;
  onAddTrack: () => void;
}

const ZOOM_STEP = 2;

/** Zooms around the playhead while it is visible, and around the centre otherwise. */
function stepZoom(timeline: TimelineValues, playhead: PlayheadValues, scale: number): void {
  'worklet';
  const viewport = readViewport(timeline);
  const playheadX = convertTimeToX(viewport, playhead.timeSec.get());
  const isPlayheadVisible = playheadX >= 0 && playheadX <= viewport.width;
  zoomTimeline(timeline, scale, isPlayheadVisible ? playheadX : viewport.width / 2);
}

export function TimelineTools(props: TimelineToolsProps) {
  const { timeline, playhead, isSnapEnabled, onToggleSnap, onAddTrack } = props;
  const { t } = useTranslation('editor');
  const { isNarrow, isLandscape } = useLayout();
  const look = { iconSize: 20, color: 'textSecondary' } as const;
  return (
    <Container>
      <AddButtonSlot>
        <Button variant="text" icon="plus" label={t('addTrack')} onPress={onAddTrack} />
      </AddButtonSlot>
      <Spacer />
      <IconButton
        {...look}
        icon={isSnapEnabled ? 'magnet-on' : 'magnet'}
        label={t('snap')}
        color={isSnapEnabled ? 'accent' : 'textSecondary'}
        isSelected={isSnapEnabled}
        onPress={onToggleSnap}
      />
      {!isNarrow && !isLandscape && (
        <IconButton
          {...look}
          icon="arrow-expand-horizontal"
          label={t('zoomToFit')}
          onPress={() => scheduleOnUI(fitTimeline, timeline)}
        />
      )}
      <IconButton
        {...look}
        icon="magnify-minus-outline"
        label={t('zoomOut')}
        onPress={() => scheduleOnUI(stepZoom, timeline, playhead, 1 / ZOOM_STEP)}
      />
      <IconButton
        {...look}
        icon="magnify-plus-outline"
        label={t('zoomIn')}
        onPress={() => scheduleOnUI(stepZoom, timeline, playhead, ZOOM_STEP)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: 0 4px 0 8px;
  border-top-width: 1px;
  border-color: ${({ theme }) => addOpacity(theme.colors.border, 0.6)};
`;

const AddButtonSlot = styled.View`
  flex-shrink: 1;
`;
