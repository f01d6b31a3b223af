import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ContentColumn } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useCommittedProject } from '../../contexts/ProjectContext';
import { useContextDetection } from '../../contexts/useContextDetection';
import { useInterruptedWork } from '../../contexts/useInterruptedWork';
import type { ScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { ClipToolbar } from './ClipToolbar';
import type { Dialog } from './dialogs/dialog';
import { EditorDialog } from './dialogs/EditorDialog';
import { EditorHeader } from './EditorHeader';
import { EditorLayout, type ModeParts } from './EditorLayout';
import { EditorNotices } from './EditorNotices';
import { EmptyProject } from './EmptyProject';
import { MixOverview } from './mix/MixOverview';
import { TrackCards } from './mix/TrackCards';
import { WholeMixCard } from './mix/WholeMixCard';
import { ModeSwitch } from './ModeSwitch';
import { EditorPanel, type PanelKind } from './panels/EditorPanel';
import { Timeline } from './timeline/Timeline';
import { TimelineTools } from './timeline/TimelineTools';
import { useTimelineValues } from './timeline/timelineValues';
import { TransportBar } from './TransportBar';
import { useClipSelection } from './useClipSelection';
import { usePlayhead } from './usePlayhead';
import { useTrackLimit } from './useTrackLimit';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation('editor');
  const { isLandscape } = useLayout();
  const content = useCommittedProject(({ tracks, mode }) => (tracks.length > 0 ? mode : 'empty'));
  const { selectedClipId, selectClip } = useClipSelection();
  const timeline = useTimelineValues();
  const playhead = usePlayhead();
  const runWithinTrackLimit = useTrackLimit();
  const [isSnapEnabled, setIsSnapEnabled] = useState(false);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [panel, setPanel] = useState<PanelKind | null>(null);
  useContextDetection();
  useInterruptedWork();

  // A panel closes with what it edits, which an undo or a tap beside the clip can take away.
  if (panel && (content !== 'splice' || (panel !== 'loop' && !selectedClipId))) setPanel(null);

  const showAddTrack = () => runWithinTrackLimit(() => setDialog({ kind: 'addAudio' }));
  const showAddClip = useCallback(
    (trackId: string) => setDialog({ kind: 'addAudio', trackId }),
    [],
  );
  const showTrackMenu = useCallback((trackId: string) => setDialog({ kind: 'track', trackId }), []);

  function toggleSnap() {
    showToast(t(isSnapEnabled ? 'snapOff' : 'snapOn'));
    setIsSnapEnabled(!isSnapEnabled);
  }

  const modeParts: Record<typeof content, ModeParts> = {
    empty: {},
    splice: {
      modeSwitch: <ModeSwitch />,
      belowTracks: (
        <TimelineTools
          timeline={timeline}
          playhead={playhead}
          isSnapEnabled={isSnapEnabled}
          onToggleSnap={toggleSnap}
          onAddTrack={showAddTrack}
        />
      ),
      toolbar: (
        <ClipToolbar
          clipId={selectedClipId}
          onCrop={() => setPanel('crop')}
          onShowMore={() => setDialog({ kind: 'more' })}
        />
      ),
    },
    mix: {
      modeSwitch: <ModeSwitch />,
      aboveTracks: <MixOverview playhead={playhead} />,
      belowTracks: isLandscape && (
        <DockedCard>
          <WholeMixCard />
        </DockedCard>
      ),
    },
  };

  return (
    <Screen>
      <EditorHeader onShowSettings={() => setDialog({ kind: 'settings' })} />
      <EditorNotices isRecovered={route.params?.isRecovered ?? false} />
      <EditorLayout
        {...modeParts[content]}
        transport={<TransportBar playhead={playhead} />}
        panel={
          panel && (
            <EditorPanel kind={panel} clipId={selectedClipId} onClose={() => setPanel(null)} />
          )
        }
      >
        {content === 'empty' && <EmptyProject onAddTrack={showAddTrack} />}
        {content === 'mix' && (
          <TrackCards
            selectedClipId={selectedClipId}
            footer={isLandscape ? undefined : <WholeMixCard />}
          />
        )}
        {content === 'splice' && (
          <Timeline
            timeline={timeline}
            playhead={playhead}
            selectedClipId={selectedClipId}
            isSnapEnabled={isSnapEnabled}
            onSelectClip={selectClip}
            onShowTrackMenu={showTrackMenu}
            onAddClip={showAddClip}
          />
        )}
      </EditorLayout>
      {dialog && (
        <EditorDialog
          dialog={dialog}
          selectedClipId={selectedClipId}
          onShowDialog={setDialog}
          onShowPanel={setPanel}
        />
      )}
    </Screen>
  );
}

const DockedCard = styled(ContentColumn)`
  padding-bottom: 12px;
`;
