import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Card } from '../../../components/layout';
import { LeaveConfirmation } from '../../../components/LeaveConfirmation';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { Screen, ScreenFooter, ScrollContent } from '../../../components/Screen';
import { Switch } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { showToast, useErrorToast } from '../../../components/Toast';
import { useAppRuntime, useSetting } from '../../../contexts/AppContext';
import { getEndpointHost, MAX_FEEDBACK_LENGTH } from '../../../model/feedback';
import { createFeedbackLog } from '../../../services/feedback/createFeedbackLog';
import { EndpointSheet } from './EndpointSheet';
import { WaitingNotice } from './WaitingNotice';

export function FeedbackScreen() {
  const { t } = useTranslation('settings');
  const { services, feedback } = useAppRuntime();
  const endpointHost = getEndpointHost(useSetting('feedbackUrl'));
  const showError = useErrorToast();
  const [text, setText] = useState('');
  const [includesLog, setIncludesLog] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [openSheet, setOpenSheet] = useState<'endpoint' | 'log' | null>(null);
  const message = text.trim();
  const closeSheet = () => setOpenSheet(null);

  function showSheet(sheet: 'endpoint' | 'log') {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  async function sendMessage() {
    setIsSending(true);
    try {
      const log = includesLog ? createFeedbackLog(services.device) : null;
      const result = await feedback.submitMessage(message, log);
      if (result !== 'dismissed') setText('');
      if (result === 'sent' || result === 'queued') showToast(t(`feedback.${result}`));
    } catch (error) {
      showError('submitFeedback', error);
    }
    setIsSending(false);
  }

  return (
    <Screen>
      <Header title={t('feedback.title')} />
      <ScrollContent gap={14} hasFooter>
        <TextField
          label={t('feedback.message')}
          placeholder={t('feedback.placeholder')}
          value={text}
          multiline
          textAlignVertical="top"
          maxLength={MAX_FEEDBACK_LENGTH}
          readOnly={isSending}
          onChangeText={setText}
        />
        <Card $padding="4px 14px">
          <ListRow
            icon="paperclip"
            title={t('feedback.attachLog')}
            subtitle={t('feedback.logDetail')}
          >
            <Switch label={t('feedback.attachLog')} value={includesLog} onChange={setIncludesLog} />
          </ListRow>
          <ListRow
            icon="text-box-outline"
            title={t('feedback.viewLog')}
            onPress={() => showSheet('log')}
          />
          <ListRow
            icon="send-outline"
            title={t('feedback.destination')}
            subtitle={endpointHost ?? t('feedback.shareSheet')}
            onPress={() => showSheet('endpoint')}
          />
        </Card>
        <WaitingNotice />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('feedback.send')}
          variant="filled"
          isDisabled={!message}
          isLoading={isSending}
          onPress={sendMessage}
        />
      </ScreenFooter>

      {openSheet === 'endpoint' && <EndpointSheet onClose={closeSheet} />}
      {openSheet === 'log' && (
        <ModalSheet title={t('feedback.log')} subtitle={t('feedback.logHint')} onClose={closeSheet}>
          <Card $isRaised>
            <Text variant="footnote" selectable>
              {createFeedbackLog(services.device)}
            </Text>
          </Card>
        </ModalSheet>
      )}
      <LeaveConfirmation
        isRequired={message !== '' && !isSending}
        title={t('feedback.discardTitle')}
        message={t('feedback.discardMessage')}
        confirmLabel={t('feedback.discard')}
      />
    </Screen>
  );
}
