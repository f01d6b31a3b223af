import { useTranslation } from 'react-i18next';
import { Switch } from '../../components/Switch';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { getTrack } from '../../model/projectQueries';
import { computeOverviewPeaks } from '../../model/projectSummary';
import { STEM_KINDS, type Stems } from '../../services/separation/separateClip';
import { getTrackColor } from '../../theme/themes';
import { StemCard } from './StemCard';

const PEAK_COUNT = 36;

/** The two new tracks, each with a switch that mutes it. */
export function StemSwitches({ trackIds }: { trackIds: Stems<string> }) {
  const { t } = useTranslation('separation');
  const { session } = useOpenProject();
  const project = useProject(visibleProject => visibleProject);
  const tracks = STEM_KINDS.map(kind => getTrack(project, trackIds[kind]));
  const fullScale = Math.max(...computeOverviewPeaks(project, tracks, PEAK_COUNT));
  return STEM_KINDS.map((kind, index) => {
    const track = tracks[index];
    return (
      <StemCard
        key={kind}
        kind={kind}
        fullScale={fullScale}
        color={track.mute ? 'textSecondary' : getTrackColor(track.colorIndex)}
        peaks={computeOverviewPeaks(project, [track], PEAK_COUNT)}
      >
        <Switch
          label={t('hearTrack', { name: track.name })}
          value={!track.mute}
          onChange={isAudible =>
            session.applyEdit('track.mute', draft => (getTrack(draft, track.id).mute = !isAudible))
          }
        />
      </StemCard>
    );
  });
}
