import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { getErrorCode } from '../services/AppError';
import { logFailure } from '../services/diagnosticLog';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function showToast(message: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns a function that logs a failed `operation` and shows its user text, unless cancelled. */
export function useErrorToast(): (operation: string, error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    (operation, error) => {
      const code = getErrorCode(error);
      if (code === 'cancelled') return;
      logFailure(operation, error);
      showToast(t(`errors.${code}`), 'error');
    },
    [t],
  );
}

function ToastContent({ message, isError }: { message?: string; isError?: boolean }) {
  if (!message) return null;
  return (
    <Container $gap={10}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        size={20}
        color="background"
      />
      <Text color="background">{message}</Text>
    </Container>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastContent message={text1} />,
  error: ({ text1 }) => <ToastContent message={text1} isError />,
};

/** Mounted at the root and in each modal route, because iOS presents a modal above the root. */
export function ToastHost() {
  return <Toast type="info" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 56} />;
}

const Container = styled(Row)`
  max-width: 92%;
  padding: 12px 16px;
  border-radius: ${RADII.button}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
