import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingRow } from '../../../components/SettingRow';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import type { Key } from '../../../model/musicalContext';
import { getTuningContext, isOffPitch } from '../../../music/intonation';
import { getNoteIds } from '../../../music/noteRanges';
import type { ProjectRecipe } from '../../../reducers/history';
import { setContextOverrides } from '../../../reducers/musicalContext';
import {
  findTunePreset,
  listTunableNotes,
  TUNE_PRESET_NAMES,
  TUNE_PRESETS,
  tuneNotes,
  type TuneSettings,
} from '../../../reducers/notePitch';
import { setClipNotes } from '../../../reducers/notes';
import { EditPanel } from './EditPanel';
import { KeyPicker } from './KeyPicker';
import { KeyStatus } from './KeyStatus';
import type { PanelProps } from './panelProps';
import { PercentSlider } from './PercentSlider';
import { usePanelClip } from './usePanelClip';

export function TunePanel(props: PanelProps) {
  const { clipId, notes, selectedNoteIds, onClose } = props;
  const { t } = useTranslation('panels');
  const { formatKey } = useMusicNames();
  const { clip, clipNotes, selectionStartSec } = usePanelClip(props);
  const { key: projectKey, referenceHz } = useCommittedMusicalContext();
  const [settings, setSettings] = useState<TuneSettings>(TUNE_PRESETS.natural);
  const [chosenKey, setChosenKey] = useState<Key>();
  const [isChoosingKey, setIsChoosingKey] = useState(false);
  const { polyphonic } = clip.noteMap;
  const key = chosenKey ?? projectKey;

  const { noteIds, offPitchCount, context } = useMemo(() => {
    const tuning = getTuningContext({ key, referenceHz }, polyphonic);
    const tunableNotes = listTunableNotes(clipNotes, selectedNoteIds);
    return {
      context: tuning,
      noteIds: getNoteIds(tunableNotes),
      offPitchCount: tunableNotes.filter(note => isOffPitch(note, tuning)).length,
    };
  }, [clipNotes, key, polyphonic, referenceHz, selectedNoteIds]);

  const recipe = useMemo<ProjectRecipe | null>(() => {
    if (noteIds.size === 0) return null;
    // An instrument note has no drift or vibrato to edit.
    const amounts = polyphonic ? { ...settings, driftPct: 0, flattensVibrato: false } : settings;
    return draft => {
      setClipNotes(draft, clipId, tuneNotes(notes, noteIds, amounts, context));
      if (chosenKey) setContextOverrides(draft, { key: chosenKey });
    };
  }, [chosenKey, clipId, context, noteIds, notes, polyphonic, settings]);

  const count = noteIds.size;
  const hasSelection = selectedNoteIds.size > 0;
  const manualCount = hasSelection ? 0 : clipNotes.filter(note => note.isTunedManually).length;
  const subtitleParts = [
    t(hasSelection ? 'selectedNotes' : manualCount > 0 ? 'notes' : 'allNotes', { count }),
    offPitchCount > 0 ? t('tune.offPitch', { count: offPitchCount }) : t('tune.noneOffPitch'),
    ...(manualCount > 0 ? [t('tune.manualKept', { count: manualCount })] : []),
  ];

  return (
    <EditPanel
      title={t('tune.title')}
      subtitle={subtitleParts.join(' · ')}
      recipe={recipe}
      historyLabel="notes.tune"
      applyLabel={t('tune.apply', { count })}
      playFromSec={selectionStartSec}
      followsSelection
      onClose={onClose}
    >
      {count === 0 && <Notice message={t('tune.nothingToTune')} />}
      {!polyphonic && (
        <>
          <SegmentedControl
            label={t('tune.preset')}
            segments={TUNE_PRESET_NAMES.map(value => ({
              value,
              label: t(`tune.presets.${value}`),
            }))}
            value={findTunePreset(settings)}
            onChange={preset => setSettings(TUNE_PRESETS[preset])}
          />
          <SettingRow label={t('tune.scale')}>
            <KeyStatus value={key} onChange={setChosenKey} />
            <Chip
              isSelected
              label={formatKey(key)}
              aria-expanded={isChoosingKey}
              trailingIcon={isChoosingKey ? 'menu-up' : 'menu-down'}
              onPress={() => setIsChoosingKey(!isChoosingKey)}
            />
          </SettingRow>
        </>
      )}
      {isChoosingKey ? (
        <KeyPicker value={key} onChange={setChosenKey} />
      ) : (
        <Column>
          <PercentSlider
            label={t('tune.pitch')}
            value={settings.pitchPct}
            onChange={pitchPct => setSettings({ ...settings, pitchPct, flattensVibrato: false })}
          />
          {!polyphonic && (
            <PercentSlider
              label={t('tune.drift')}
              value={settings.driftPct}
              onChange={driftPct => setSettings({ ...settings, driftPct, flattensVibrato: false })}
            />
          )}
        </Column>
      )}
    </EditPanel>
  );
}
