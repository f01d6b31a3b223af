import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingRow } from '../../../components/SettingRow';
import { TempoSettings } from '../../../components/TempoSettings';
import { useFormatters } from '../../../i18n/formatters';
import type { GridDivision } from '../../../music/grid';
import { getNoteIds } from '../../../music/noteRanges';
import type { ProjectRecipe } from '../../../reducers/history';
import { setContextOverrides } from '../../../reducers/musicalContext';
import { setClipNotes } from '../../../reducers/notes';
import { quantizeNotes } from '../../../reducers/noteTiming';
import { EditPanel } from './EditPanel';
import type { PanelProps } from './panelProps';
import { PercentSlider } from './PercentSlider';
import { useContextChanges } from './useContextChanges';
import { usePanelClip } from './usePanelClip';

const DIVISIONS: { value: GridDivision; label: string }[] = [
  { value: 4, label: '1/4' },
  { value: 8, label: '1/8' },
  { value: 12, label: '1/8T' },
  { value: 16, label: '1/16' },
  { value: 32, label: '1/32' },
];

export function TimingPanel(props: PanelProps) {
  const { clipId, notes, selectedNoteIds, onClose } = props;
  const { t } = useTranslation(['panels', 'music']);
  const { formatBpm } = useFormatters();
  const { clip, clipNotes, selectionStartSec } = usePanelClip(props);
  const { context, detectedContext, isTempoKnown, changes, addChanges } = useContextChanges();
  const [division, setDivision] = useState<GridDivision>(8);
  const [strengthPct, setStrengthPct] = useState(80);
  const [isEditingTempo, setIsEditingTempo] = useState(false);
  const hasSelection = selectedNoteIds.size > 0;

  const noteIds = useMemo(
    () =>
      hasSelection ? selectedNoteIds : getNoteIds(clipNotes.filter(note => !note.isUnpitched)),
    [clipNotes, hasSelection, selectedNoteIds],
  );
  const recipe = useMemo<ProjectRecipe | null>(() => {
    if (noteIds.size === 0) return null;
    return draft => {
      const settings = { division, strengthPct };
      setClipNotes(draft, clipId, quantizeNotes(notes, noteIds, settings, clip, context));
      setContextOverrides(draft, changes);
    };
  }, [changes, clip, clipId, context, division, noteIds, notes, strengthPct]);

  const count = noteIds.size;
  return (
    <EditPanel
      title={t('timing.title')}
      subtitle={`${t(hasSelection ? 'selectedNotes' : 'allNotes', { count })} · ${t('timing.hint')}`}
      recipe={recipe}
      historyLabel="notes.quantize"
      applyLabel={t('timing.apply', { count })}
      playFromSec={selectionStartSec}
      followsSelection
      onClose={onClose}
    >
      {!isEditingTempo && (
        <SegmentedControl
          label={t('timing.division')}
          segments={DIVISIONS}
          value={division}
          onChange={setDivision}
        />
      )}
      <SettingRow label={t('timing.grid')}>
        {context.bpm === detectedContext.bpm && !isEditingTempo && (
          <Badge label={t('music:detected')} />
        )}
        <Chip
          isSelected
          label={`${formatBpm(context.bpm)} · ${context.beatsPerBar}/${context.beatUnit}`}
          aria-expanded={isEditingTempo}
          trailingIcon={isEditingTempo ? 'menu-up' : 'menu-down'}
          onPress={() => setIsEditingTempo(!isEditingTempo)}
        />
      </SettingRow>
      {isEditingTempo ? (
        <TempoSettings
          context={context}
          detectedContext={detectedContext}
          onChange={addChanges}
          onPreview={addChanges}
        />
      ) : (
        <>
          {!isTempoKnown && <Notice message={t('timing.tempoUnknown')} />}
          <PercentSlider
            label={t('timing.strength')}
            value={strengthPct}
            onChange={setStrengthPct}
          />
        </>
      )}
    </EditPanel>
  );
}
