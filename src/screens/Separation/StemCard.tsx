import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconTile } from '../../components/Icon';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import type { Stems } from '../../services/separation/separateClip';
import type { ColorName } from '../../theme/themes';

const ICONS = { vocals: 'microphone', backing: 'guitar-acoustic' } as const;

interface StemCardProps extends PropsWithChildren {
  kind: keyof Stems<unknown>;
  color: ColorName;
  peaks: number[];
  /** The same for both stems, so that their levels can be compared. */
  fullScale: number;
  /** The finished fraction of the waveform. */
  progress?: number;
}

export function StemCard({ kind, color, peaks, fullScale, progress, children }: StemCardProps) {
  const { t } = useTranslation('separation');
  return (
    <Card $isRaised>
      <Row $gap={10}>
        <IconTile name={ICONS[kind]} color={color} />
        <Name weight="semibold" numberOfLines={1}>
          {t(kind)}
        </Name>
        <Column $flex>
          <Waveform
            peaks={peaks}
            height={38}
            color={color}
            activeEnd={progress}
            fullScale={fullScale}
          />
        </Column>
        {children}
      </Row>
    </Card>
  );
}

const Name = styled(Text)`
  min-width: 78px;
`;
