import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title and subtitle one button. */
  titleAction?: { label: string; onPress: () => void };
}

/** `children` are the buttons at the trailing edge. */
export function Header({ title, subtitle, titleAction, children }: PropsWithChildren<HeaderProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titles = (
    <>
      <Text role="heading" variant="headline" numberOfLines={1}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
          {titleAction && <Icon name="menu-down" size={16} color="textSecondary" />}
        </Row>
      )}
    </>
  );
  return (
    <Container>
      <IconButton icon="chevron-left" label={t('back')} onPress={navigation.goBack} />
      {titleAction ? (
        <TitleButton aria-label={titleAction.label} onPress={titleAction.onPress}>
          {titles}
        </TitleButton>
      ) : (
        <Column $flex>{titles}</Column>
      )}
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: 52px;
  padding: 0 4px;
`;

const TitleButton = styled(Touchable)`
  flex: 1;
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;
