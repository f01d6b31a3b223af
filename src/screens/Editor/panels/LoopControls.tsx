import { useTranslation } from 'react-i18next';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { Clip } from '../../../model/project';
import { createDefaultLoop, getClipLoop, moveLoopEdge } from '../loopRange';
import { ShortcutChip, ShortcutRow, TimeControls } from './TimeControls';

export function LoopControls({ clip }: { clip: Clip | undefined }) {
  const { t } = useTranslation('editor');
  const { session, playback } = useOpenProject();
  const loop = usePlaybackState(state => state.loopRange);
  if (!loop) return null;

  function loopBars() {
    const { positionSec } = playback.store.getState();
    playback.setProjectLoop(createDefaultLoop(session.getProject(), positionSec), true);
  }

  return (
    <>
      <TimeControls
        edges={[
          { edge: 'start', timeSec: loop.startSec },
          { edge: 'end', timeSec: loop.endSec },
        ]}
        onChange={(edge, timeSec) =>
          playback.setProjectLoop(moveLoopEdge(loop, edge, timeSec), true)
        }
      />
      <ShortcutRow>
        <ShortcutChip
          icon="waveform"
          label={t('loopClip')}
          disabled={!clip}
          onPress={() => clip && playback.setProjectLoop(getClipLoop(clip), true)}
        />
        <ShortcutChip icon="metronome" label={t('loopBars')} onPress={loopBars} />
      </ShortcutRow>
    </>
  );
}
