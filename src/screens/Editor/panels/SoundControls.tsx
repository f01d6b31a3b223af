import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { SliderRow } from '../../../components/SliderRow';
import { Switch } from '../../../components/Switch';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { useLiveEdit } from '../../../contexts/useLiveEdit';
import { useFormatters } from '../../../i18n/formatters';
import type { Clip } from '../../../model/project';
import { CLIP_GAIN_RANGE_DB, setClipFade, updateClip } from '../../../reducers/clips';

const MAX_FADE_SEC = 10;
const FADE_STEP_SEC = 0.05;
/** The two fades share a row where each has this width for its label and value. */
const MIN_FADE_WIDTH = 156;

export function SoundControls({ clip }: { clip: Clip }) {
  const { t } = useTranslation('editor');
  const { formatDecibels, formatQuantity } = useFormatters();
  const { session } = useOpenProject();
  const { fontScale } = useWindowDimensions();
  const createLiveEdit = useLiveEdit();
  return (
    <Column>
      <SliderRow
        {...CLIP_GAIN_RANGE_DB}
        {...createLiveEdit('clip.gain', (draft, gainDb) => updateClip(draft, clip.id, { gainDb }))}
        label={t('gain')}
        value={clip.gainDb}
        valueText={formatDecibels(clip.gainDb)}
        step={0.5}
        origin={0}
      />
      <FadeRow>
        {(['fadeIn', 'fadeOut'] as const).map(fade => (
          <FadeCell key={fade} $minWidth={MIN_FADE_WIDTH * fontScale}>
            <SliderRow
              {...createLiveEdit('clip.fade', (draft, fadeSec) =>
                setClipFade(draft, clip.id, `${fade}Sec`, fadeSec),
              )}
              label={t(fade)}
              value={clip[`${fade}Sec`]}
              valueText={formatQuantity(clip[`${fade}Sec`], 's', 2)}
              min={0}
              max={Math.min(MAX_FADE_SEC, clip.outSec - clip.inSec)}
              step={FADE_STEP_SEC}
            />
          </FadeCell>
        ))}
      </FadeRow>
      {(['interferenceFilter', 'humFilter'] as const).map(filter => (
        <ListRow key={filter} title={t(filter)} subtitle={t(`${filter}Detail`)}>
          <Switch
            label={t(filter)}
            value={clip[`${filter}Enabled`]}
            onChange={isEnabled =>
              session.applyEdit('clip.filter', draft =>
                updateClip(draft, clip.id, { [`${filter}Enabled`]: isEnabled }),
              )
            }
          />
        </ListRow>
      ))}
    </Column>
  );
}

const FadeRow = styled(Row)`
  flex-wrap: wrap;
  column-gap: 20px;
`;

const FadeCell = styled.View<{ $minWidth: number }>`
  flex: 1;
  min-width: ${({ $minWidth }) => $minWidth}px;
`;
