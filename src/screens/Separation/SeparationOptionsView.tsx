import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useProject } from '../../contexts/ProjectContext';
import { formatDuration } from '../../i18n/formatters';
import { getClipEndSec } from '../../model/projectQueries';
import type { JobData } from '../../services/storage/jobRecords';
import { getTrackColor } from '../../theme/themes';

interface SeparationOptionsViewProps {
  job: JobData['separation'];
  onChange: (job: JobData['separation']) => void;
}

export function SeparationOptionsView({ job, onChange }: SeparationOptionsViewProps) {
  const { t } = useTranslation('separation');
  const tracks = useProject(project => project.tracks);
  return (
    <>
      <ListRow icon="microphone-off" title={t('karaoke')} subtitle={t('karaokeDetail')}>
        <Switch
          label={t('karaoke')}
          value={job.karaokeEnabled}
          onChange={karaokeEnabled => onChange({ ...job, karaokeEnabled })}
        />
      </ListRow>
      <Card $isRaised $padding="4px 14px" role="radiogroup" aria-label={t('clip')}>
        {tracks.flatMap(track =>
          track.clips.map(clip => (
            <ListRow
              key={clip.id}
              icon="music-note"
              iconColor={getTrackColor(track.colorIndex)}
              title={track.name}
              subtitle={`${formatDuration(clip.startSec)} – ${formatDuration(getClipEndSec(clip))}`}
              isChecked={clip.id === job.clipId}
              onPress={() => onChange({ ...job, clipId: clip.id })}
            />
          )),
        )}
      </Card>
      <Text variant="footnote" color="textSecondary">
        {t('limitation')}
      </Text>
    </>
  );
}
