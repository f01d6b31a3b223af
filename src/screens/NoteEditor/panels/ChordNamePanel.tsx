import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { SettingRow } from '../../../components/SettingRow';
import { Text } from '../../../components/Text';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import type { Project } from '../../../model/project';
import { getClip } from '../../../model/projectQueries';
import { convertSegmentToAsset, getSegmentKey, type LaneChord } from '../../../music/chordLane';
import { areChordsEqual } from '../../../music/chords';
import { removeChordCorrection, setChordCorrection } from '../../../reducers/chords';
import type { ProjectRecipe } from '../../../reducers/history';
import { ChordPicker } from './ChordPicker';
import { EditPanel } from './EditPanel';
import type { PanelProps } from './panelProps';

type ChordNamePanelProps = PanelProps & { segment: LaneChord };

/** Corrects the name of a chord in the lane. The sound does not change. */
export function ChordNamePanel(props: ChordNamePanelProps) {
  return <ChordNameForm key={getSegmentKey(props.segment)} {...props} />;
}

function ChordNameForm({ segment, onClose }: ChordNamePanelProps) {
  const { clipId, startSec, endSec, isCorrected } = segment;
  const { t } = useTranslation(['panels', 'music']);
  const { formatChordName } = useMusicNames();
  const { session } = useOpenProject();
  const [chord, setChord] = useState(segment.chord);
  const isRenamed = !areChordsEqual(chord, segment.chord);

  const { recipe, removeCorrection } = useMemo(() => {
    const getCorrection = (project: Project) =>
      convertSegmentToAsset(getClip(project, clipId).clip, { startSec, endSec, chord });
    const rename: ProjectRecipe = draft => setChordCorrection(draft, clipId, getCorrection(draft));
    const remove: ProjectRecipe = draft =>
      removeChordCorrection(draft, clipId, getCorrection(draft));
    return { recipe: isRenamed ? rename : null, removeCorrection: remove };
  }, [chord, clipId, endSec, isRenamed, startSec]);

  function restoreDetectedName() {
    session.applyEdit('chord.rename', removeCorrection);
    onClose();
  }

  return (
    <EditPanel
      title={t('chordName.title')}
      subtitle={t('chordName.hint')}
      recipe={recipe}
      historyLabel="chord.rename"
      applyLabel={isRenamed ? t('chordName.apply', { name: formatChordName(chord) }) : t('apply')}
      playFromSec={startSec}
      onClose={onClose}
    >
      <SettingRow label={t('revoice.chord')}>
        {isCorrected && (
          <Chip icon="restore" label={t('chordName.restore')} onPress={restoreDetectedName} />
        )}
        {!isCorrected && !isRenamed && <Badge label={t('music:detected')} />}
        <Text weight="semibold" color="accent">
          {formatChordName(chord)}
        </Text>
      </SettingRow>
      <ChordPicker value={chord} onChange={setChord} />
    </EditPanel>
  );
}
