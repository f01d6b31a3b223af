import { useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { useErrorToast } from '../../components/Toast';
import { useAppRuntime, useServices, useSetting } from '../../contexts/AppContext';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useChordLane } from '../../contexts/useChordLane';
import { getSegmentKey } from '../../music/chordLane';
import { setClipNotes } from '../../reducers/notes';
import { useLayout } from '../../theme/useLayout';
import { Audition } from './Audition';
import { getScrollBounds } from './canvas/framing';
import { useViewport } from './canvas/useViewport';
import {
  NoteEditorContext,
  type Banner,
  type EditorUiState,
  type NoteEditor,
} from './NoteEditorContext';
import type { EditedClip } from './useEditedClip';
import { canSwitchMode } from './useModeSwitch';
import { useSelection } from './useSelection';

const INITIAL_UI_STATE: EditorUiState = {
  panel: null,
  dialog: null,
  snapMode: 'semitone',
  bypassEdits: false,
  isAddingNote: false,
  isSuggestionDismissed: false,
  canvasSize: null,
};

/** The heights at the canvas's edges that fitted notes stay clear of. */
const INSETS = { plain: 10, controls: 48, notice: 68 };

function useBanner({ track, analysis, polyphonic }: EditedClip, ui: EditorUiState): Banner | null {
  const hasSeenNoteHint = useSetting('hasSeenNoteHint');
  const { isShort } = useLayout();
  const soundsPolyphonic = canSwitchMode(track) && !polyphonic && analysis.isLikelyPolyphonic;
  if (ui.panel) return null;
  if (ui.isAddingNote) return 'addNote';
  if (soundsPolyphonic && !ui.isSuggestionDismissed) return 'suggestChords';
  if (!hasSeenNoteHint) return 'hint';
  // A short canvas has no room for the switch, which the menu also offers.
  return canSwitchMode(track) && !isShort ? 'modeSwitch' : null;
}

function useAudition({ clip, analysis }: EditedClip): Audition {
  const services = useServices();
  const openProject = useOpenProject();
  const showError = useErrorToast();
  const audition = useMemo(
    () =>
      new Audition(services, openProject, clip.id, analysis.notes, error =>
        showError('auditionNote', error),
      ),
    [analysis, clip.id, openProject, services, showError],
  );
  useEffect(() => () => audition.close(), [audition]);
  return audition;
}

/** Holds the state that the canvas, the inspector and the menus share. `edited` must show a note. */
export function NoteEditorProvider({
  edited,
  children,
}: PropsWithChildren<{ edited: EditedClip }>) {
  const { clip, polyphonic, boxes } = edited;
  const { session } = useOpenProject();
  const { settings } = useAppRuntime();
  const [ui, setUi] = useState(INITIAL_UI_STATE);
  const updateUi = useCallback(
    (changes: Partial<EditorUiState>) => setUi(previous => ({ ...previous, ...changes })),
    [],
  );
  // An undo can change the mode under a panel or a tool that belongs to the other one.
  useEffect(() => updateUi({ panel: null, isAddingNote: false }), [clip.id, polyphonic, updateUi]);
  const selection = useSelection(edited);
  const audition = useAudition(edited);
  const chords = useChordLane(clip.id);
  const banner = useBanner(edited, ui);
  // An undo can rename or remove the chord that a panel edits.
  const panelChordKey = ui.panel?.segment && getSegmentKey(ui.panel.segment);
  if (panelChordKey && !chords.some(chord => getSegmentKey(chord) === panelChordKey)) {
    updateUi({ panel: null });
  }

  const windowSize = useWindowDimensions();
  const { width, height } = ui.canvasSize ?? windowSize;
  const bannerInset = banner === 'modeSwitch' ? INSETS.controls : INSETS.notice;
  const insetTop = banner ? bannerInset : INSETS.plain;
  const insetBottom = ui.panel ? INSETS.plain : INSETS.controls;
  const view = useViewport(
    useMemo(
      () => ({ width, height, insetTop, insetBottom }),
      [height, insetBottom, insetTop, width],
    ),
    useMemo(() => getScrollBounds(clip, boxes), [boxes, clip]),
  );

  const editor = useMemo<NoteEditor>(
    () => ({
      ...edited,
      ...selection,
      ...ui,
      isPanelOpen: ui.panel !== null,
      banner,
      chords,
      view,
      audition,
      updateUi,
      applyNotes(historyLabel, notes) {
        session.applyEdit(historyLabel, draft => setClipNotes(draft, edited.clip.id, notes));
        // Someone who has edited a note no longer needs the hint.
        if (banner === 'hint') settings.updateSettings({ hasSeenNoteHint: true });
      },
    }),
    [audition, banner, chords, edited, selection, session, settings, ui, updateUi, view],
  );
  return <NoteEditorContext value={editor}>{children}</NoteEditorContext>;
}
