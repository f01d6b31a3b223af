import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
}

/** An empty, finished or failed state, centred in the free space. `children` are the next steps. */
export function StatusMessage({ icon, color, title, message, children }: StatusMessageProps) {
  return (
    <Container $gap={8} $isCentered>
      <IconTile name={icon} color={color} size={60} />
      <Title role="heading" variant="title" align="center">
        {title}
      </Title>
      {message !== undefined && (
        <Text color="textSecondary" weight="regular" align="center">
          {message}
        </Text>
      )}
      {children && <Actions $gap={10}>{children}</Actions>}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  align-self: center;
  justify-content: center;
  width: 100%;
  max-width: 380px;
  padding: 16px;
`;

const Title = styled(Text)`
  margin-top: 8px;
`;

const Actions = styled(Column)`
  align-self: stretch;
  margin-top: 12px;
`;
