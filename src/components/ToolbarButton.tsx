import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

/** An icon above its label. The buttons of a row share its width. */
export function ToolbarButton({ icon, label, onPress, color, isDisabled }: ToolbarButtonProps) {
  return (
    <Container aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon name={icon} color={color} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex: 1 1 auto;
  min-width: 44px;
  min-height: 52px;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;
