import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { convertSegmentToAsset, getSegmentKey, type LaneChord } from '../../../music/chordLane';
import { areChordsEqual } from '../../../music/chords';
import { VOICINGS, type Voicing } from '../../../music/voicing';
import { countMovedNotes, revoiceNotes, setChordCorrection } from '../../../reducers/chords';
import type { ProjectRecipe } from '../../../reducers/history';
import { setClipNotes } from '../../../reducers/notes';
import { ChordPicker } from './ChordPicker';
import { EditPanel } from './EditPanel';
import { FitToKeyPanel } from './FitToKeyPanel';
import type { PanelProps } from './panelProps';
import { usePanelClip } from './usePanelClip';

/** Changes one chord of a clip in Chords mode, or all of them. Without a `segment`, only all. */
export function RevoicePanel({ segment, ...props }: PanelProps & { segment?: LaneChord }) {
  const [isFittingToKey, setIsFittingToKey] = useState(false);
  if (!segment || isFittingToKey) {
    return <FitToKeyPanel {...props} onBack={segment && (() => setIsFittingToKey(false))} />;
  }
  return (
    <ChordChangePanel
      {...props}
      key={getSegmentKey(segment)}
      segment={segment}
      onFitToKey={() => setIsFittingToKey(true)}
    />
  );
}

function ChordChangePanel(props: PanelProps & { segment: LaneChord; onFitToKey: () => void }) {
  const { notes, segment, onFitToKey, onClose } = props;
  const { startSec, endSec, chord: playedChord } = segment;
  const { t } = useTranslation('panels');
  const { formatChordName } = useMusicNames();
  const { clip } = usePanelClip(props);
  const { referenceHz } = useCommittedMusicalContext();
  const [chord, setChord] = useState(playedChord);
  const [voicing, setVoicing] = useState<Voicing>('nearest');
  const isNewChord = !areChordsEqual(chord, playedChord);

  const { recipe, movedCount } = useMemo(() => {
    const played = convertSegmentToAsset(clip, { startSec, endSec, chord: playedChord });
    const revoicedNotes = revoiceNotes(notes, clip, played, { chord, voicing }, referenceHz);
    const count = countMovedNotes(notes, revoicedNotes);
    const changeChord: ProjectRecipe = draft => {
      setClipNotes(draft, clip.id, revoicedNotes);
      // The stored name keeps the chord apart from a neighbour that now has the same notes.
      setChordCorrection(draft, clip.id, { ...played, chord });
    };
    return { recipe: count > 0 ? changeChord : null, movedCount: count };
  }, [chord, clip, endSec, notes, playedChord, referenceHz, startSec, voicing]);

  const from = formatChordName(playedChord);
  const to = formatChordName(chord);
  const isUntouched = !isNewChord && voicing === 'nearest';
  const movedText = movedCount > 0 ? t('movedNotes', { count: movedCount }) : t('noMovedNotes');
  const subtitleParts = [
    isNewChord ? t('becomes', { from, to }) : from,
    isUntouched ? t('revoice.hint') : movedText,
  ];
  return (
    <EditPanel
      title={t('revoice.title')}
      subtitle={subtitleParts.join(' · ')}
      recipe={recipe}
      historyLabel="chord.revoice"
      applyLabel={isNewChord ? t('changeTo', { name: to }) : t('revoice.apply')}
      playFromSec={startSec}
      onClose={onClose}
    >
      <Field label={t('revoice.chord')}>
        <ChordPicker isCompact value={chord} onChange={setChord} />
      </Field>
      <Column>
        <Field label={t('revoice.voicing')}>
          <SegmentedControl
            label={t('revoice.voicing')}
            segments={VOICINGS.map(value => ({ value, label: t(`revoice.voicings.${value}`) }))}
            value={voicing}
            onChange={setVoicing}
          />
        </Field>
        <ListRow title={t('fitToKey.open')} onPress={onFitToKey} />
      </Column>
    </EditPanel>
  );
}
