import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconTile, type IconName } from '../../components/Icon';
import { Card, Column } from '../../components/layout';
import { StepList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/AppContext';
import type { IncomingFile } from '../../services/interfaces/ImportSources';
import { RADII } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';

interface RouteGridProps {
  onPick: (pickFile: () => Promise<IncomingFile | null>) => void;
  onWifiTransfer: () => void;
}

function useHasClipboardAudio(): boolean {
  const { device, importSources } = useServices();
  const [hasAudio, setHasAudio] = useState(false);
  useEffect(() => {
    const checkClipboard = () =>
      importSources.hasClipboardAudio().then(setHasAudio, () => setHasAudio(false));
    checkClipboard();
    return device.addForegroundListener(isForeground => isForeground && checkClipboard());
  }, [device, importSources]);
  return hasAudio;
}

export function RouteGrid({ onPick, onWifiTransfer }: RouteGridProps) {
  const { t } = useTranslation('import');
  const { importSources } = useServices();
  const hasClipboardAudio = useHasClipboardAudio();
  const [explainedRoute, setExplainedRoute] = useState<'share' | 'openIn' | null>(null);
  const getExplanationProps = (route: 'share' | 'openIn') => ({
    title: t(route),
    detail: t('seeHow'),
    isExpanded: explainedRoute === route,
    onPress: () => setExplainedRoute(explainedRoute === route ? null : route),
  });

  return (
    <>
      <TileRow>
        <RouteTile
          icon="folder-outline"
          color="accent"
          title={t('files')}
          detail={t('filesDetail')}
          onPress={() => onPick(() => importSources.pickFile())}
        />
        <RouteTile
          icon="movie-outline"
          color="violet"
          title={t('video')}
          detail={t('videoDetail')}
          onPress={() => onPick(() => importSources.pickVideo())}
        />
      </TileRow>
      <TileRow>
        <RouteTile
          icon="wifi"
          color="blue"
          title={t('wifi')}
          detail={t('wifiDetail')}
          onPress={onWifiTransfer}
        />
        <RouteTile
          icon="clipboard-outline"
          color={hasClipboardAudio ? 'warning' : 'textSecondary'}
          title={t('clipboard')}
          detail={t(hasClipboardAudio ? 'clipboardDetail' : 'clipboardEmpty')}
          isDisabled={!hasClipboardAudio}
          onPress={() => onPick(() => importSources.readClipboardAudio())}
        />
      </TileRow>
      {explainedRoute && (
        <Card $isRaised>
          <StepList
            steps={[
              t(`${explainedRoute}Steps.first`),
              t(`${explainedRoute}Steps.second`),
              t(`${explainedRoute}Steps.third`),
            ]}
          />
        </Card>
      )}
      <TileRow>
        <RouteTile icon="share-variant-outline" color="green" {...getExplanationProps('share')} />
        <RouteTile icon="open-in-app" color="pink" {...getExplanationProps('openIn')} />
      </TileRow>
    </>
  );
}

interface RouteTileProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
  isDisabled?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

function RouteTile({
  icon,
  color,
  title,
  detail,
  isDisabled,
  isExpanded,
  onPress,
}: RouteTileProps) {
  const { isShort } = useLayout();
  return (
    <Tile
      aria-label={title}
      accessibilityHint={detail}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      $isExpanded={isExpanded}
    >
      <IconTile name={icon} color={color} size={isShort ? 32 : 40} />
      <Column>
        <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Tile>
  );
}

const TileRow = styled.View`
  flex-direction: row;
  gap: 10px;
`;

const Tile = styled(Touchable)<{ $isExpanded?: boolean }>`
  flex: 1;
  gap: 8px;
  padding: 12px;
  border-radius: ${RADII.card}px;
  border: 1px solid ${({ theme, $isExpanded }) => theme.colors[$isExpanded ? 'accent' : 'border']};
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
