import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProject } from '../contexts/ProjectContext';
import { getProjectDurationSec } from '../model/projectQueries';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

/** Says why a project without an audible clip cannot be rendered. */
export function SilentProjectMessage() {
  const { t } = useTranslation(['export', 'common']);
  const navigation = useNavigation();
  const isEmpty = useProject(getProjectDurationSec) === 0;
  return (
    <StatusMessage
      icon={isEmpty ? 'music-note-plus' : 'volume-off'}
      title={t(isEmpty ? 'emptyTitle' : 'mutedTitle')}
      message={t(isEmpty ? 'emptyMessage' : 'mutedMessage')}
    >
      <Button label={t('common:back')} onPress={navigation.goBack} />
    </StatusMessage>
  );
}
