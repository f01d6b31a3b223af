import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Waveform } from '../../components/Waveform';
import { formatDuration } from '../../i18n/formatters';
import type { ProjectSummary, ProjectThumbnail } from '../../model/projectSummary';
import { getTrackColor, type ColorName } from '../../theme/themes';
import { formatModifiedTime } from './formatModifiedTime';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function ProjectCard({ project, onOpen, onShowMenu }: ProjectCardProps) {
  const { t, i18n } = useTranslation('library');
  const { title, isDraft, isUnreadable, thumbnail } = project;
  const details = [
    formatModifiedTime(project.updatedAt, new Date(), t, i18n.language),
    ...(thumbnail.durationSec > 0
      ? [formatDuration(thumbnail.durationSec), t('trackCount', { count: thumbnail.trackCount })]
      : [t('noAudio')]),
  ];
  const status = isUnreadable ? t('unreadableBadge') : isDraft ? t('draft') : undefined;

  return (
    <Card $padding="0px">
      <Content
        aria-label={[title, status, ...details].filter(Boolean).join(', ')}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <Titles $gap={1}>
          <Row $gap={8}>
            <Text variant="headline" numberOfLines={1}>
              {title}
            </Text>
            {status && <Badge label={status} color={isUnreadable ? 'danger' : 'warning'} />}
          </Row>
          <Text variant="footnote" color="textSecondary">
            {isUnreadable ? t('unreadableMessage') : details.join(' · ')}
          </Text>
        </Titles>
        {!isUnreadable && thumbnail.peaks.length > 0 && <Thumbnail {...thumbnail} />}
      </Content>
      <MenuCorner>
        <IconButton
          icon="dots-horizontal"
          label={t('actionsFor', { title })}
          color="textSecondary"
          iconSize={22}
          onPress={onShowMenu}
        />
      </MenuCorner>
    </Card>
  );
}

function Thumbnail({ peaks, colorIndex, bars }: ProjectThumbnail) {
  return (
    <Column $gap={3}>
      <Waveform peaks={peaks} height={36} color={getTrackColor(colorIndex)} />
      {bars.map((bar, index) => (
        <TrackBar
          key={index}
          $color={getTrackColor(bar.colorIndex)}
          style={{ left: `${bar.start * 100}%`, width: `${(bar.end - bar.start) * 100}%` }}
        />
      ))}
    </Column>
  );
}

const Content = styled(Touchable)`
  gap: 8px;
  padding: 14px;
`;

const Titles = styled(Column)`
  margin-right: 36px;
`;

const MenuCorner = styled.View`
  position: absolute;
  top: 10px;
  right: 4px;
`;

const TrackBar = styled.View<{ $color: ColorName }>`
  min-width: 4px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
