import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { RADII } from '../theme/metrics';
import { getTint, type ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  message: string;
  color?: 'accent' | 'warning' | 'danger';
  icon?: IconName;
}

/** A tinted message inside the content. `children` are its actions. */
export function Notice({
  message,
  color = 'warning',
  icon = 'alert-outline',
  children,
}: NoticeProps) {
  return (
    <Container role="alert" $gap={10} $color={color}>
      <Icon name={icon} size={18} color={color} />
      <Message variant="footnote" weight="medium" color={color}>
        {message}
      </Message>
      {children}
    </Container>
  );
}

const Container = styled(Row)<{ $color: ColorName }>`
  padding: 0 12px;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;

const Message = styled(Text)`
  flex: 1;
  padding: 10px 0;
`;
