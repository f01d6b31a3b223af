import type { PropsWithChildren } from 'react';
import styled, { css } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  onPress?: () => void;
  /** Makes the row one option of a choice, with a check mark when true. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

/** `children` go at the trailing edge. A pressable row without any shows a chevron. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconColor, onPress, isChecked, isDisabled, children } = props;
  const content = (
    <>
      {icon && <IconTile name={icon} color={iconColor} />}
      <Column $flex>
        <Text numberOfLines={2}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </>
  );
  if (!onPress) return <StaticRow>{content}</StaticRow>;
  const isOption = isChecked !== undefined;
  return (
    <PressableRow
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
      {isChecked && <Icon name="check" size={22} color="accent" />}
      {!isOption && !children && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </PressableRow>
  );
}

const rowLayout = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 0;
`;

const StaticRow = styled.View`
  ${rowLayout}
`;

const PressableRow = styled(Touchable)`
  ${rowLayout}
`;
