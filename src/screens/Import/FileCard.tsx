import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Waveform } from '../../components/Waveform';
import { formatDuration } from '../../i18n/formatters';
import type { AudioAsset } from '../../model/asset';

/** Shows every fourth overview peak. */
const PEAK_STRIDE = 4;

/** The file being imported. `asset` adds its length and waveform once it is decoded. */
export function FileCard({ name, asset }: { name: string; asset?: AudioAsset }) {
  const { t } = useTranslation('import');
  const details =
    asset && `${formatDuration(asset.durationSec)} · ${t(asset.channels > 1 ? 'stereo' : 'mono')}`;
  return (
    <Card $isRaised $padding={asset ? '6px 14px 14px' : '6px 14px'}>
      <ListRow icon="music-note" title={name} subtitle={details} />
      {asset && (
        <Waveform
          peaks={asset.overviewPeaks.filter((_, index) => index % PEAK_STRIDE === 0)}
          height={40}
        />
      )}
    </Card>
  );
}
