import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/Toast';
import { useAppRuntime, useSetting } from '../../../contexts/AppContext';

/** Shows that earlier messages are still queued. */
export function WaitingNotice() {
  const { t } = useTranslation('settings');
  const { feedback } = useAppRuntime();
  const { waitingCount } = useStore(feedback.store);
  const hasEndpoint = useSetting('feedbackUrl') !== '';
  const [isSending, setIsSending] = useState(false);
  if (waitingCount === 0) return null;

  async function sendNow() {
    setIsSending(true);
    await feedback.deliverMessages();
    setIsSending(false);
    showToast(t(feedback.store.getState().waitingCount > 0 ? 'feedback.queued' : 'feedback.sent'));
  }

  return (
    <Notice icon="clock-outline" message={t('feedback.waiting', { count: waitingCount })}>
      {hasEndpoint && (
        <Button
          label={t('feedback.sendNow')}
          variant="text"
          color="warning"
          isLoading={isSending}
          onPress={sendNow}
        />
      )}
    </Notice>
  );
}
