import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Switch } from '../../components/Switch';
import { getTrackColor } from '../../theme/themes';
import type { RecordingSetup } from './useRecordingSetup';

export function AccompanimentSheet({
  setup,
  onClose,
}: {
  setup: RecordingSetup;
  onClose: () => void;
}) {
  const { t } = useTranslation('recording');
  const { tracks, accompanimentIds, setAccompanimentIds } = setup;
  return (
    <ModalSheet title={t('accompaniment')} subtitle={t('accompanimentSubtitle')} onClose={onClose}>
      <Column>
        {tracks.map(({ id, name, colorIndex }) => (
          <ListRow key={id} icon="music-note" iconColor={getTrackColor(colorIndex)} title={name}>
            <Switch
              label={name}
              value={accompanimentIds.includes(id)}
              onChange={isAudible =>
                setAccompanimentIds(
                  isAudible
                    ? [...accompanimentIds, id]
                    : accompanimentIds.filter(other => other !== id),
                )
              }
            />
          </ListRow>
        ))}
      </Column>
    </ModalSheet>
  );
}
