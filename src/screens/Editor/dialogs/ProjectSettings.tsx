import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { TempoSettings } from '../../../components/TempoSettings';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { useLiveEdit } from '../../../contexts/useLiveEdit';
import { useMusicalContext } from '../../../contexts/useMusicalContext';
import { getProjectDurationSec } from '../../../model/projectQueries';
import { setContextOverrides } from '../../../reducers/musicalContext';
import type { DialogProps } from './dialog';

export function ProjectSettings({ onShowDialog, onClose }: DialogProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const project = useCommittedProject(current => current);
  const contextEdit = useLiveEdit()('context.change', setContextOverrides);
  return (
    <ModalSheet
      title={t('projectSettings')}
      footer={<Button variant="filled" label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card $isRaised $padding="2px 14px">
        <ListRow
          icon="pencil-outline"
          title={t('renameProject')}
          subtitle={project.title}
          onPress={() => onShowDialog({ kind: 'renameProject' })}
        />
        <Divider />
        <ListRow
          icon="bell-ring-outline"
          iconColor="violet"
          title={t('makeRingtone')}
          isDisabled={getProjectDurationSec(project) === 0}
          onPress={() => {
            onClose();
            navigation.navigate('Ringtone');
          }}
        />
      </Card>
      <TempoSettings
        context={useMusicalContext()}
        detectedContext={project.detectedContext}
        onChange={contextEdit.onCommit}
        onPreview={contextEdit.onChange}
      />
    </ModalSheet>
  );
}
