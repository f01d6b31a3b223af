import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Draws a divider above the item. */
  startsGroup?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      <Column>
        {items.map(({ icon, label, onPress, isDestructive, isDisabled, startsGroup }) => (
          <Item
            key={label}
            aria-label={label}
            disabled={isDisabled}
            $startsGroup={startsGroup}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          >
            <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />
            <Text color={isDestructive ? 'danger' : 'textPrimary'}>{label}</Text>
          </Item>
        ))}
      </Column>
    </ModalSheet>
  );
}

const Item = styled(Touchable)<{ $startsGroup?: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  min-height: 48px;
  border-top-width: ${({ $startsGroup }) => ($startsGroup ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.border};
`;
