import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconTile } from '../../components/Icon';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EFFECT_APPEARANCE, type EffectName } from './effectAppearance';

interface EffectCardProps extends PropsWithChildren {
  name: EffectName;
  summary?: string;
  /** The controls at the trailing edge of the title. */
  accessory: ReactNode;
  isBypassed?: boolean;
  /** Makes the title a button that shows and hides the controls. */
  onToggleExpanded?: () => void;
}

/** `children` are the effect's controls. Without them the card is collapsed. */
export function EffectCard(props: EffectCardProps) {
  const { name, summary, accessory, isBypassed, onToggleExpanded, children } = props;
  const { t } = useTranslation('effects');
  const { icon, color } = EFFECT_APPEARANCE[name];
  const title = t(`names.${name}`);
  const heading = (
    <Row $flex $gap={12}>
      <IconTile name={icon} color={isBypassed ? 'textSecondary' : color} />
      <Column $flex>
        <Text weight="semibold">{title}</Text>
        {summary !== undefined && (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <Card $isRaised $padding="0 14px">
      <TitleRow $gap={8}>
        {onToggleExpanded ? (
          <TitleButton
            aria-label={t('controls', { effect: title })}
            aria-expanded={Boolean(children)}
            onPress={onToggleExpanded}
          >
            {heading}
          </TitleButton>
        ) : (
          heading
        )}
        {accessory}
      </TitleRow>
      {children && <Controls>{children}</Controls>}
    </Card>
  );
}

const TitleRow = styled(Row)`
  min-height: 66px;
`;

const TitleButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-self: stretch;
  padding: 8px 0;
`;

const Controls = styled.View`
  padding-bottom: 4px;
`;
