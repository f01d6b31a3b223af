import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ModalSheet } from '../../../components/ModalSheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useAppRuntime, useSetting } from '../../../contexts/AppContext';
import { getEndpointHost } from '../../../model/feedback';

export function EndpointSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useAppRuntime();
  const [text, setText] = useState(useSetting('feedbackUrl'));
  const [isInvalid, setIsInvalid] = useState(false);

  function saveUrl() {
    const feedbackUrl = text.trim();
    if (feedbackUrl && !getEndpointHost(feedbackUrl)) {
      setIsInvalid(true);
      return;
    }
    settings.updateSettings({ feedbackUrl });
    onClose();
  }

  return (
    <ModalSheet
      title={t('feedback.destination')}
      footer={<Button label={t('common:save')} variant="filled" onPress={saveUrl} />}
      onClose={onClose}
      onBackdropPress={Keyboard.dismiss}
    >
      <TextField
        label={t('feedback.url')}
        value={text}
        error={isInvalid ? t('feedback.invalidUrl') : undefined}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onChangeText={value => {
          setText(value);
          setIsInvalid(false);
        }}
        onSubmitEditing={saveUrl}
      />
      <Text variant="footnote" color="textSecondary">
        {t('feedback.urlHint')}
      </Text>
    </ModalSheet>
  );
}
