import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';

export function EmptyProject({ onAddTrack }: { onAddTrack: () => void }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  return (
    <ScrollContent hasFooter>
      <StatusMessage icon="waveform" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button
          variant="filled"
          icon="tray-arrow-down"
          label={t('importAudio')}
          onPress={() => navigation.navigate('Import', { target: 'newTrack' })}
        />
        <Button
          icon="microphone-outline"
          label={t('recordTake')}
          onPress={() => navigation.navigate('Recording')}
        />
        <Button variant="text" icon="plus" label={t('addTrack')} onPress={onAddTrack} />
      </StatusMessage>
    </ScrollContent>
  );
}
