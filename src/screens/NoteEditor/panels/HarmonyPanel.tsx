import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCommittedProject, useProject } from '../../../contexts/ProjectContext';
import { useChordLane } from '../../../contexts/useChordLane';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { createId } from '../../../model/id';
import { MAX_TRACK_COUNT } from '../../../model/limits';
import { HARMONY_MODES, MAX_VOICE_COUNT, type HarmonyVoice } from '../../../music/harmony';
import { getTuningContext, isOffPitch } from '../../../music/intonation';
import {
  addHarmonyTracks,
  createVoiceNotes,
  humanizeNotes,
  listHarmonyNotes,
} from '../../../reducers/harmony';
import type { ProjectRecipe } from '../../../reducers/history';
import { getTrackColor } from '../../../theme/themes';
import { EditPanel } from './EditPanel';
import type { PanelProps } from './panelProps';
import { PercentSlider } from './PercentSlider';
import { usePanelClip } from './usePanelClip';
import { useVoiceChoice } from './useVoiceChoice';
import { useVoiceNames } from './useVoiceNames';
import { VoicePicker } from './VoicePicker';

function createTrackId(prefix: string, { mode, amount }: HarmonyVoice): string {
  return `${prefix}-${mode}${amount}`;
}

export function HarmonyPanel(props: PanelProps) {
  const { notes, selectedNoteIds, onClose } = props;
  const { t } = useTranslation(['panels', 'common']);
  const { formatTrackName } = useVoiceNames();
  const { clip, selectionStartSec } = usePanelClip(props);
  const context = useCommittedMusicalContext();
  const chords = useChordLane();
  const previewTracks = useProject(project => project.tracks);
  const trackCount = useCommittedProject(project => project.tracks.length);
  const freeTrackCount = MAX_TRACK_COUNT - trackCount;
  const choice = useVoiceChoice(Math.min(freeTrackCount, MAX_VOICE_COUNT));
  const [humanizePct, setHumanizePct] = useState(40);
  const [stereoWidthPct, setStereoWidthPct] = useState(60);
  const [trackIdPrefix] = useState(() => createId());

  const lead = useMemo(() => {
    const sungNotes = listHarmonyNotes(notes, selectedNoteIds, clip);
    return { clip, notes, sungNotes, context, chords };
  }, [chords, clip, context, notes, selectedNoteIds]);

  const tracks = useMemo(
    () =>
      (lead.sungNotes.length > 0 ? choice.voices : []).map(voice => ({
        id: createTrackId(trackIdPrefix, voice),
        name: formatTrackName(voice),
        notes: createVoiceNotes(lead, voice),
      })),
    [choice.voices, formatTrackName, lead, trackIdPrefix],
  );

  const recipe = useMemo<ProjectRecipe | null>(() => {
    if (tracks.length === 0) return null;
    return draft => {
      // Seeding by position makes the result repeatable, and different for a second double.
      const humanizedTracks = tracks.map((track, index) => ({
        ...track,
        notes: humanizeNotes(track.notes, humanizePct, `${trackCount + index}`, lead.clip),
      }));
      addHarmonyTracks(draft, lead, humanizedTracks, stereoWidthPct);
    };
  }, [humanizePct, lead, stereoWidthPct, trackCount, tracks]);

  function getColor(voice: HarmonyVoice) {
    const track = previewTracks.find(({ id }) => id === createTrackId(trackIdPrefix, voice));
    return track && getTrackColor(track.colorIndex);
  }

  function getHint() {
    if (tracks.length === MAX_VOICE_COUNT) return t('harmony.voiceLimit');
    // The voices copy the lead's pitch, errors included.
    const tuning = getTuningContext(context, clip.noteMap.polyphonic);
    const count = lead.sungNotes.filter(({ note }) => isOffPitch(note, tuning)).length;
    return count > 0 ? t('harmony.tuneFirst', { count }) : t('harmony.hint');
  }

  function getNotice() {
    if (lead.sungNotes.length === 0) return t('harmony.noNotes');
    if (choice.isFull && freeTrackCount < MAX_VOICE_COUNT)
      return t('common:errors.too-many-tracks');
    return choice.mode === 'followChords' && chords.length === 0 ? t('harmony.noChords') : null;
  }

  // Following the chords needs one melodic line.
  const modes = HARMONY_MODES.filter(mode => mode !== 'followChords' || !clip.noteMap.polyphonic);
  const scopeKey = selectedNoteIds.size > 0 ? 'selectedNotes' : 'allNotes';
  const notice = getNotice();
  return (
    <EditPanel
      title={t('harmony.title')}
      subtitle={`${t(scopeKey, { count: lead.sungNotes.length })} · ${getHint()}`}
      recipe={recipe}
      historyLabel="harmony.add"
      applyLabel={recipe ? t('harmony.apply', { count: tracks.length }) : t('harmony.chooseVoice')}
      playFromSec={selectionStartSec}
      followsSelection
      onClose={onClose}
    >
      <SegmentedControl
        label={t('harmony.mode')}
        segments={modes.map(value => ({ value, label: t(`harmony.modes.${value}`) }))}
        value={choice.mode}
        onChange={choice.setMode}
      />
      {notice && <Notice message={notice} />}
      <VoicePicker choice={choice} getColor={getColor} />
      <Column>
        <PercentSlider
          label={t('harmony.humanize')}
          value={humanizePct}
          onChange={setHumanizePct}
        />
        <PercentSlider
          label={t('harmony.stereoWidth')}
          value={stereoWidthPct}
          onChange={setStereoWidthPct}
        />
      </Column>
    </EditPanel>
  );
}
