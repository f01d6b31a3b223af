import { useTranslation } from 'react-i18next';
import { RenameSheet } from '../../../components/RenameSheet';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { updateTrack } from '../../../reducers/tracks';
import type { PanelKind } from '../panels/EditorPanel';
import { AddAudioMenu } from './AddAudioMenu';
import { AssetChooser } from './AssetChooser';
import type { Dialog } from './dialog';
import { MoreMenu } from './MoreMenu';
import { ProjectSettings } from './ProjectSettings';
import { TrackMenu } from './TrackMenu';

interface EditorDialogProps {
  dialog: Dialog;
  selectedClipId: string | undefined;
  onShowDialog: (dialog: Dialog | null) => void;
  onShowPanel: (panel: PanelKind) => void;
}

export function EditorDialog({
  dialog,
  selectedClipId,
  onShowDialog,
  onShowPanel,
}: EditorDialogProps) {
  const { t } = useTranslation('editor');
  const { session } = useOpenProject();
  const title = useCommittedProject(project => project.title);
  const trackId = 'trackId' in dialog ? dialog.trackId : undefined;
  const track = useCommittedProject(project => project.tracks.find(({ id }) => id === trackId));
  const onClose = () => onShowDialog(null);
  const dialogProps = { onShowDialog, onClose };

  switch (dialog.kind) {
    case 'settings':
      return <ProjectSettings {...dialogProps} />;
    case 'more':
      return <MoreMenu clipId={selectedClipId} onShowPanel={onShowPanel} onClose={onClose} />;
    case 'addAudio':
      return <AddAudioMenu track={track} {...dialogProps} />;
    case 'chooseAsset':
      return <AssetChooser trackId={track?.id} onClose={onClose} />;
    case 'track':
      return track && <TrackMenu track={track} {...dialogProps} />;
    case 'renameProject':
      return (
        <RenameSheet
          title={t('renameProject')}
          fieldLabel={t('name')}
          initialName={title}
          onRename={name => session.setMetadata({ title: name })}
          onClose={onClose}
        />
      );
    case 'renameTrack':
      return (
        track && (
          <RenameSheet
            title={t('renameTrack')}
            fieldLabel={t('name')}
            initialName={track.name}
            onRename={name =>
              session.applyEdit('track.rename', draft => updateTrack(draft, track.id, { name }))
            }
            onClose={onClose}
          />
        )
      );
  }
}
