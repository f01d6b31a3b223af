import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { formatDuration } from '../../../i18n/formatters';
import { getClipEndSec } from '../../../model/projectQueries';
import { SNAP_MODES } from '../../../music/snapping';
import { useNoteEditor } from '../NoteEditorContext';
import { toggleClipMode } from '../useModeSwitch';
import { useNoteCommands } from '../useNoteCommands';
import { AddNoteSheet } from './AddNoteSheet';
import { NoteMenu } from './NoteMenu';

export function ActiveDialog() {
  const { t } = useTranslation('notes');
  const { session } = useOpenProject();
  const tracks = useCommittedProject(project => project.tracks);
  const { clip, polyphonic, dialog, snapMode, switchClip, updateUi } = useNoteEditor();
  const { mergeSelection } = useNoteCommands();
  const onClose = () => updateUi({ dialog: null });

  switch (dialog) {
    case 'menu':
      return <NoteMenu onClose={onClose} />;
    case 'snap':
      return (
        <ChoiceSheet
          title={t('snap.title')}
          choices={SNAP_MODES.map(value => ({
            value,
            label: t(`snap.${value}`),
            detail: t(`snap.details.${value}`),
          }))}
          value={snapMode}
          onChange={value => updateUi({ snapMode: value })}
          onClose={onClose}
        />
      );
    case 'track':
      return (
        <ChoiceSheet
          title={t('view.switchTrack')}
          choices={tracks.flatMap(track =>
            track.clips.map(other => ({
              value: other.id,
              label: track.name,
              detail: `${formatDuration(other.startSec)} – ${formatDuration(getClipEndSec(other))}`,
            })),
          )}
          value={clip.id}
          onChange={clipId => switchClip(clipId)}
          onClose={onClose}
        />
      );
    case 'addNote':
      return <AddNoteSheet onClose={onClose} />;
    case 'confirmMerge':
      return (
        <ConfirmSheet
          title={t('confirmMerge.title')}
          message={t('confirmMerge.message')}
          confirmLabel={t('tools.merge')}
          onConfirm={mergeSelection}
          onClose={onClose}
        />
      );
    case 'confirmMode':
      return (
        <ConfirmSheet
          title={t(polyphonic ? 'mode.confirmVoice' : 'mode.confirmChords')}
          message={t('mode.confirmMessage')}
          confirmLabel={t('mode.switch')}
          isDestructive
          onConfirm={() => toggleClipMode(session, clip)}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
