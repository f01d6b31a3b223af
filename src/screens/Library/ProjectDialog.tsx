import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { RenameSheet } from '../../components/RenameSheet';
import type { ProjectSummary } from '../../model/projectSummary';
import type { ProjectActions } from './useProjectActions';

export interface ProjectDialogRequest {
  kind: 'menu' | 'rename' | 'delete';
  project: ProjectSummary;
}

interface ProjectDialogProps extends ProjectDialogRequest {
  actions: ProjectActions;
  editItems: MenuItem[];
  onClose: () => void;
}

export function ProjectDialog({ kind, project, actions, editItems, onClose }: ProjectDialogProps) {
  const { t } = useTranslation(['library', 'common']);
  const { title, isUnreadable, thumbnail } = project;
  switch (kind) {
    case 'menu': {
      const ringtoneItem: MenuItem = {
        icon: 'bell-ring-outline',
        label: t('makeRingtone'),
        isDisabled: isUnreadable || thumbnail.durationSec === 0,
        onPress: () => actions.openProject(project, 'Ringtone'),
      };
      return <MenuSheet title={title} items={[ringtoneItem, ...editItems]} onClose={onClose} />;
    }
    case 'rename':
      return (
        <RenameSheet
          title={t('renameTitle')}
          fieldLabel={t('titleField')}
          initialName={title}
          onRename={name => actions.renameProject(project, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={t('deleteTitle', { title })}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => actions.deleteProject(project)}
          onClose={onClose}
        />
      );
  }
}
