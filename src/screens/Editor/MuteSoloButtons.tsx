import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenProject } from '../../contexts/ProjectContext';
import type { Track } from '../../model/project';
import { updateTrack } from '../../reducers/tracks';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';

const SWITCHES = [
  { field: 'mute', color: 'warning' },
  { field: 'solo', color: 'accent' },
] as const;

export function MuteSoloButtons({ track }: { track: Track }) {
  const { t } = useTranslation('editor');
  const { session } = useOpenProject();
  return SWITCHES.map(({ field, color }) => (
    <Target
      key={field}
      role="switch"
      aria-label={t(`${field}Track`, { track: track.name })}
      aria-checked={track[field]}
      onPress={() =>
        session.applyEdit(`track.${field}`, draft =>
          updateTrack(draft, track.id, { [field]: !track[field] }),
        )
      }
    >
      <Key $color={track[field] ? color : 'surfaceRaised'}>
        <Text variant="label" color={track[field] ? 'onAccent' : 'textSecondary'}>
          {t(`${field}Letter`)}
        </Text>
      </Key>
    </Target>
  ));
}

const Target = styled(Touchable)`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const Key = styled.View<{ $color: ColorName }>`
  width: 36px;
  height: 27px;
  align-items: center;
  justify-content: center;
  border-radius: 9px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
