import { useTranslation } from 'react-i18next';
import styled, { css } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import type { SortOrder } from './arrangeProjects';

interface SearchBarProps {
  query: string;
  sortOrder: SortOrder;
  onQueryChange: (query: string) => void;
  onSortPress: () => void;
}

export function SearchBar({ query, sortOrder, onQueryChange, onSortPress }: SearchBarProps) {
  const { t } = useTranslation('library');
  return (
    <Row $gap={8}>
      <SearchField>
        <Icon name="magnify" size={20} color="textSecondary" />
        <TextInput
          aria-label={t('search')}
          placeholder={t('search')}
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onQueryChange}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            color="textSecondary"
            size={20}
            iconSize={18}
            onPress={() => onQueryChange('')}
          />
        )}
      </SearchField>
      <SortButton aria-label={t('sortTitle')} onPress={onSortPress}>
        <Icon name="sort" size={18} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {t(`sortOrders.${sortOrder}`)}
        </Text>
      </SortButton>
    </Row>
  );
}

const fieldLook = css`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const SearchField = styled.View`
  ${fieldLook}
  flex: 1;
`;

const SortButton = styled(Touchable)`
  ${fieldLook}
`;
