import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import styled from 'styled-components/native';
import { Card, ContentColumn } from '../../components/layout';

const CARD_OPACITIES = [1, 0.7, 0.4];
const LINES: { width: DimensionValue; height: number }[] = [
  { width: '50%', height: 18 },
  { width: '35%', height: 12 },
  { width: '100%', height: 40 },
];

/** The outline of the list while it loads. */
export function LoadingList() {
  const { t } = useTranslation();
  return (
    <ContentColumn $flex $gap={10} accessible role="progressbar" aria-label={t('loading')}>
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} $gap={10} style={{ opacity }}>
          {LINES.map(size => (
            <Line key={size.height} style={size} />
          ))}
        </Card>
      ))}
    </ContentColumn>
  );
}

const Line = styled.View`
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
