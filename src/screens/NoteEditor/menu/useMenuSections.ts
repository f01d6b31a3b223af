import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import type { MenuItem } from '../../../components/MenuSheet';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { listClips } from '../../../model/projectQueries';
import { getNoteIds } from '../../../music/noteRanges';
import { findPhraseAt } from '../../../music/phrases';
import { selectOffPitch, selectPhrases, selectSamePitch } from '../../../music/selection';
import { fitPhrase, zoomAroundCentre } from '../canvas/framing';
import type { Viewport } from '../canvas/viewport';
import { useFocusSec } from '../useFocusSec';
import { useNoteEditor } from '../NoteEditorContext';
import { canSwitchMode, useModeSwitch } from '../useModeSwitch';
import { useNoteCommands } from '../useNoteCommands';

const ZOOM_STEP = 1.6;

function createItem(
  icon: IconName,
  label: string,
  onPress: () => void,
  isEnabled = true,
): MenuItem {
  return { icon, label, onPress, isDisabled: !isEnabled };
}

function useSelectItems(): MenuItem[] {
  const { t } = useTranslation('notes');
  const { shownNotes, phrases, tuning, selectedNoteIds, selectNotes } = useNoteEditor();
  const getFocusSec = useFocusSec();
  const hasSelection = selectedNoteIds.size > 0;
  const offPitchIds = selectOffPitch(shownNotes, tuning);
  const getPhraseIds = () =>
    hasSelection
      ? selectPhrases(phrases, selectedNoteIds)
      : getNoteIds(findPhraseAt(phrases, getFocusSec())?.notes ?? []);
  return [
    createItem('select-all', t('select.all'), () => selectNotes(getNoteIds(shownNotes))),
    createItem('format-quote-close', t('select.phrase'), () => selectNotes(getPhraseIds())),
    createItem(
      'equal',
      t('select.samePitch'),
      () => selectNotes(selectSamePitch(shownNotes, selectedNoteIds, tuning)),
      hasSelection,
    ),
    createItem(
      'alert-circle-outline',
      t('select.offPitch'),
      () => selectNotes(offPitchIds),
      offPitchIds.size > 0,
    ),
  ];
}

function useNoteItems(): MenuItem[] {
  const { t } = useTranslation('notes');
  const { polyphonic, selectedBoxes, updateUi } = useNoteEditor();
  const commands = useNoteCommands();
  const { areAllMuted } = commands;
  const items = [
    createItem(
      areAllMuted ? 'volume-high' : 'volume-off',
      t(areAllMuted ? 'unmute' : 'mute'),
      commands.toggleMute,
      selectedBoxes.length > 0,
    ),
    createItem('restore', t('reset'), commands.resetSelection, commands.canReset),
    createItem('content-cut', t('tools.split'), commands.splitSelection, commands.canSplit),
    createItem('set-merge', t('tools.merge'), commands.requestMerge, commands.canMerge),
  ];
  if (!polyphonic) return items;
  const openHarmony = () => updateUi({ panel: { name: 'harmony' } });
  return [...items, createItem('account-multiple-outline', t('tools.harmony'), openHarmony)];
}

function useRepairItems(): MenuItem[] {
  const { t } = useTranslation('notes');
  const { track, polyphonic, selectedBoxes, updateUi } = useNoteEditor();
  const { areAllUnpitched, correctOctave, toggleUnpitched, removeSelection } = useNoteCommands();
  const switchMode = useModeSwitch();
  const hasSelection = selectedBoxes.length > 0;
  const voiceItems = [
    createItem('chevron-double-up', t('repair.octaveUp'), () => correctOctave(1), hasSelection),
    createItem(
      'chevron-double-down',
      t('repair.octaveDown'),
      () => correctOctave(-1),
      hasSelection,
    ),
    createItem(
      areAllUnpitched ? 'music-note' : 'music-note-off',
      t(areAllUnpitched ? 'repair.isNote' : 'repair.notNote'),
      toggleUnpitched,
      hasSelection,
    ),
    createItem('piano', t('mode.chordsMode'), switchMode, canSwitchMode(track)),
  ];
  const chordItems = [
    createItem('music-note-plus', t('repair.add'), () => updateUi({ isAddingNote: true })),
    createItem('music-note-minus', t('repair.remove'), removeSelection, hasSelection),
    createItem('microphone-outline', t('mode.voiceMode'), switchMode, canSwitchMode(track)),
  ];
  return polyphonic ? chordItems : voiceItems;
}

function useViewItems(): MenuItem[] {
  const { t } = useTranslation('notes');
  const { phrases, boxes, view, updateUi } = useNoteEditor();
  const clipCount = useCommittedProject(project => listClips(project).length);
  const getFocusSec = useFocusSec();
  const zoomBy = (scale: number) => view.moveView(current => zoomAroundCentre(current, scale));
  const fitFocusedPhrase = (viewport: Viewport) =>
    fitPhrase(viewport, findPhraseAt(phrases, getFocusSec()) ?? phrases[0], boxes);
  return [
    createItem('magnify-plus-outline', t('view.zoomIn'), () => zoomBy(ZOOM_STEP)),
    createItem('magnify-minus-outline', t('view.zoomOut'), () => zoomBy(1 / ZOOM_STEP)),
    createItem('fit-to-screen-outline', t('view.fit'), () => view.moveView(fitFocusedPhrase)),
    createItem(
      'layers-outline',
      t('view.switchTrack'),
      () => updateUi({ dialog: 'track' }),
      clipCount > 1,
    ),
  ];
}

export function useMenuSections(): { title: string; items: MenuItem[] }[] {
  const { t } = useTranslation('notes');
  return [
    { title: t('menu.select'), items: useSelectItems() },
    { title: t('notes'), items: useNoteItems() },
    { title: t('menu.repair'), items: useRepairItems() },
    { title: t('menu.view'), items: useViewItems() },
  ];
}
