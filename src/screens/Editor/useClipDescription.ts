import { useTranslation } from 'react-i18next';
import { useProject } from '../../contexts/ProjectContext';
import { formatPosition } from '../../i18n/formatters';
import { findClip, getClipEndSec } from '../../model/projectQueries';

/** Returns a subtitle such as "Lead vocal · 0:02.0 – 0:15.0". */
export function useClipDescription(clipId: string | undefined): string | undefined {
  const { t } = useTranslation('editor');
  return useProject(project => {
    const location = clipId === undefined ? undefined : findClip(project, clipId);
    if (!location) return undefined;
    return t('clipRange', {
      track: location.track.name,
      start: formatPosition(location.clip.startSec),
      end: formatPosition(getClipEndSec(location.clip)),
    });
  });
}
