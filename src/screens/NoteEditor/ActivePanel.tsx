import { Dock } from './inspector/Dock';
import { useNoteEditor } from './NoteEditorContext';
import { ChordNamePanel } from './panels/ChordNamePanel';
import { HarmonyPanel } from './panels/HarmonyPanel';
import { KeyPanel } from './panels/KeyPanel';
import { RevoicePanel } from './panels/RevoicePanel';
import { TimingPanel } from './panels/TimingPanel';
import { TunePanel } from './panels/TunePanel';

const PANELS = { tune: TunePanel, timing: TimingPanel, harmony: HarmonyPanel, key: KeyPanel };

/** The open panel, or else the inspector and the toolbar. */
export function ActivePanel() {
  const { clip, notes, selectedNoteIds, panel, updateUi } = useNoteEditor();
  if (!panel) return <Dock />;
  const props = {
    clipId: clip.id,
    notes,
    selectedNoteIds,
    onClose: () => updateUi({ panel: null }),
  };
  if (panel.name === 'revoice') return <RevoicePanel {...props} segment={panel.segment} />;
  if (panel.name === 'chordName') return <ChordNamePanel {...props} segment={panel.segment} />;
  const NamedPanel = PANELS[panel.name];
  return <NamedPanel {...props} />;
}
