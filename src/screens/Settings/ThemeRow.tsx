import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAppRuntime, useSetting } from '../../contexts/AppContext';

const THEMES = ['dark', 'light', 'system'] as const;

/** The control moves to its own line where the row is too narrow for it. */
export function ThemeRow() {
  const { t } = useTranslation('settings');
  const { settings } = useAppRuntime();
  const theme = useSetting('theme');
  return (
    <WrappingRow $gap={8}>
      <Title $gap={12}>
        <IconTile name="theme-light-dark" />
        <Text>{t('theme')}</Text>
      </Title>
      <Control>
        <SegmentedControl
          label={t('theme')}
          segments={THEMES.map(value => ({ value, label: t(`themes.${value}`) }))}
          value={theme}
          onChange={value => settings.updateSettings({ theme: value })}
        />
      </Control>
    </WrappingRow>
  );
}

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  padding: 8px 0;
`;

/** Takes nearly all of the spare width of a line that it shares with the control. */
const Title = styled(Row)`
  flex-grow: 100;
`;

const Control = styled.View`
  flex-grow: 1;
`;
