import { useRef, useState, type PropsWithChildren } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import type { MenuItem } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import { getTint, type ColorName } from '../../theme/themes';

/** Reveals `actions` when its content is swiped to the left. */
export function SwipeActions({ actions, children }: PropsWithChildren<{ actions: MenuItem[] }>) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = () => (
    <ActionRow aria-hidden={!isOpen}>
      {actions.map(({ icon, label, onPress, isDestructive, isDisabled }) => {
        const color = isDestructive ? 'danger' : 'accent';
        return (
          <Action
            key={label}
            aria-label={label}
            disabled={isDisabled}
            $color={color}
            onPress={() => {
              swipeable.current?.close();
              onPress();
            }}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Action>
        );
      })}
    </ActionRow>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const ActionRow = styled.View`
  flex-direction: row;
  gap: 6px;
  padding-left: 6px;
`;

const Action = styled(Touchable)<{ $color: ColorName }>`
  min-width: 68px;
  padding: 0 6px;
  gap: 4px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
