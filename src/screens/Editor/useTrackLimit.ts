import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useOpenProject } from '../../contexts/ProjectContext';
import { canAddTracks } from '../../reducers/appendTrack';

/** Returns a function that runs `action` if the project has room for a track, or names the limit. */
export function useTrackLimit(): (action: () => void) => void {
  const { t } = useTranslation();
  const { session } = useOpenProject();
  return action => {
    if (canAddTracks(session.getProject())) action();
    else showToast(t('errors.too-many-tracks'), 'error');
  };
}
