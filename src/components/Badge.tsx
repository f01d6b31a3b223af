import styled from 'styled-components/native';
import { getTint, type ColorName } from '../theme/themes';
import { Text } from './Text';

export function Badge({ label, color = 'textSecondary' }: { label: string; color?: ColorName }) {
  return (
    <Container $color={color}>
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled.View<{ $color: ColorName }>`
  padding: 3px 8px;
  border-radius: 8px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
