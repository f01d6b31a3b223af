import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { ShareButtons } from '../../components/ShareButtons';
import { StatusMessage } from '../../components/StatusMessage';
import { StepList } from '../../components/StepList';
import { useServices } from '../../contexts/AppContext';
import { logFailure } from '../../services/diagnosticLog';
import type { Ringtone } from '../../services/export/createRingtone';
import type { Device } from '../../services/interfaces/Device';

/** The first iOS version whose share sheet offers "Use as Ringtone". */
const SHARE_SHEET_IOS_VERSION = 26;

function chooseSteps({ system, systemVersion }: Device) {
  if (system === 'android') return 'android';
  return systemVersion >= SHARE_SHEET_IOS_VERSION ? 'shareSheet' : 'garageBand';
}

export function RingtoneResult({ ringtone }: { ringtone: Ringtone }) {
  const { t } = useTranslation(['ringtone', 'common']);
  const { device, ringtones } = useServices();
  const navigation = useNavigation();
  const [nextStep, setNextStep] = useState(ringtone.nextStep);
  const { file, title } = ringtone;

  async function setWithPermission(uri: string) {
    try {
      const isGranted = await ringtones.requestPermission();
      if (isGranted) await ringtones.setDefaultRingtone(uri);
      setNextStep(isGranted ? 'none' : 'setManually');
    } catch (error) {
      logFailure('setDefaultRingtone', error);
      setNextStep('setManually');
    }
  }

  const doneButton = (
    <Button label={t('common:done')} variant="filled" onPress={navigation.goBack} />
  );
  if (nextStep === 'none') {
    return (
      <StatusMessage
        icon="bell-check-outline"
        color="green"
        title={t('doneTitle')}
        message={t('doneMessage', { title })}
      >
        {doneButton}
      </StatusMessage>
    );
  }
  if (nextStep === 'requestPermission' && ringtone.nextStep === 'requestPermission') {
    return (
      <StatusMessage
        icon="shield-key-outline"
        color="warning"
        title={t('permissionTitle')}
        message={t('permissionMessage')}
      >
        <Button
          label={t('allow')}
          variant="filled"
          onPress={() => setWithPermission(ringtone.uri)}
        />
        <Button label={t('setManually')} onPress={() => setNextStep('setManually')} />
      </StatusMessage>
    );
  }
  const steps = (['first', 'second', 'third'] as const).map(step =>
    t(`steps.${chooseSteps(device)}.${step}`, { title }),
  );
  return (
    <StatusMessage icon="bell-ring-outline" title={t('manualTitle')} message={t('manualMessage')}>
      <Card>
        <StepList steps={steps} />
      </Card>
      {ringtones.isSupported ? doneButton : <ShareButtons file={file} />}
    </StatusMessage>
  );
}
