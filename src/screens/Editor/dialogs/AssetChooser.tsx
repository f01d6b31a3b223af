import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { Waveform } from '../../../components/Waveform';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { formatDuration } from '../../../i18n/formatters';
import type { AudioAsset } from '../../../model/asset';
import { addAssetToProject, getAssetTitle } from '../../../services/import/addAssetToProject';

const THUMBNAIL_PEAK_STRIDE = 12;

interface AssetChooserProps {
  trackId: string | undefined;
  onClose: () => void;
}

/** Adds a clip of audio that the project already holds. */
export function AssetChooser({ trackId, onClose }: AssetChooserProps) {
  const { t } = useTranslation('editor');
  const { session, playback } = useOpenProject();
  const { assets, tracks } = useCommittedProject(project => project);

  function describeAsset({ id, durationSec }: AudioAsset): string {
    const track = tracks.find(({ clips }) => clips.some(clip => clip.assetId === id));
    return track ? `${formatDuration(durationSec)} · ${track.name}` : formatDuration(durationSec);
  }

  function addAsset(asset: AudioAsset) {
    onClose();
    const startSec = playback.store.getState().positionSec;
    addAssetToProject(session, asset, trackId ? { trackId, startSec } : undefined);
  }

  return (
    <ModalSheet title={t('reuseAudio')} onClose={onClose}>
      <Column>
        {Object.values(assets).map(asset => (
          <ListRow
            key={asset.id}
            icon={asset.source === 'recording' ? 'microphone-outline' : 'music-note'}
            title={getAssetTitle(asset)}
            subtitle={describeAsset(asset)}
            onPress={() => addAsset(asset)}
          >
            <Thumbnail>
              <Waveform
                peaks={asset.overviewPeaks.filter(
                  (_, index) => index % THUMBNAIL_PEAK_STRIDE === 0,
                )}
                height={28}
              />
            </Thumbnail>
          </ListRow>
        ))}
      </Column>
    </ModalSheet>
  );
}

const Thumbnail = styled.View`
  width: 88px;
`;
