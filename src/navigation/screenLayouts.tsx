import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../components/Button';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { ToastHost } from '../components/Toast';
import { useAppRuntime } from '../contexts/AppContext';
import { ProjectContext } from '../contexts/ProjectContext';

function ScreenFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle-outline"
        color="danger"
        title={t('screenFailedTitle')}
        message={t('screenFailedMessage')}
      >
        <Button label={t('retry')} variant="filled" onPress={onRetry} />
        {navigation.canGoBack() && <Button label={t('back')} onPress={navigation.goBack} />}
      </StatusMessage>
    </Screen>
  );
}

/** A screen keeps the project that it opened with, also while it animates out after closing. */
function ProjectProvider({ children }: PropsWithChildren) {
  const { workspace } = useAppRuntime();
  const [openProject] = useState(() => workspace.getOpenProject());
  return (
    <ProjectContext value={openProject}>
      <ErrorBoundary renderFallback={retry => <ScreenFailure onRetry={retry} />}>
        {children}
      </ErrorBoundary>
    </ProjectContext>
  );
}

export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ProjectProvider>{children}</ProjectProvider>;
}

export function renderModalLayout({ children }: PropsWithChildren) {
  return (
    <ModalContainer>
      <ProjectProvider>{children}</ProjectProvider>
      <ToastHost />
    </ModalContainer>
  );
}

const ModalContainer = styled.View`
  flex: 1;
`;
