import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ContentColumn } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useOpenProject } from '../../contexts/ProjectContext';

/** Shows a failed save, or else that the project was reopened after the app ended unexpectedly. */
export function EditorNotices({ isRecovered }: { isRecovered: boolean }) {
  const { t } = useTranslation(['editor', 'common']);
  const { autoSaver } = useOpenProject().session;
  const hasSaveFailed = useStore(autoSaver.store, state => state.status === 'failed');
  const [isDismissed, setIsDismissed] = useState(false);

  if (hasSaveFailed) {
    return (
      <Container>
        <Notice color="danger" icon="content-save-alert-outline" message={t('saveFailed')}>
          <Button
            variant="text"
            color="danger"
            label={t('common:retry')}
            onPress={() => autoSaver.saveNow()}
          />
        </Notice>
      </Container>
    );
  }
  if (!isRecovered || isDismissed) return null;
  return (
    <Container>
      <Notice color="accent" icon="backup-restore" message={t('recovered')}>
        <IconButton
          icon="close"
          label={t('dismiss')}
          color="accent"
          size={28}
          iconSize={18}
          onPress={() => setIsDismissed(true)}
        />
      </Notice>
    </Container>
  );
}

const Container = styled(ContentColumn)`
  padding-bottom: 8px;
`;
