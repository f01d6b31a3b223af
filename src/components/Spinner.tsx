import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={theme.colors[color]} />;
}
