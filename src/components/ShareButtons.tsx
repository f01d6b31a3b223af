import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/AppContext';
import type { OutgoingFile } from '../services/interfaces/Sharing';
import { Button } from './Button';
import { showToast, useErrorToast } from './Toast';

export function ShareButtons({ file }: { file: OutgoingFile }) {
  const { t } = useTranslation('export');
  const { sharing } = useServices();
  const showError = useErrorToast();
  const shareFile = () => sharing.shareFile(file).catch(error => showError('shareFile', error));
  const saveFile = () =>
    sharing.saveFile(file).then(
      isSaved => isSaved && showToast(t('saved')),
      error => showError('saveFile', error),
    );
  return (
    <>
      <Button
        label={t('share')}
        icon="share-variant-outline"
        variant="filled"
        onPress={shareFile}
      />
      <Button label={t('saveToFiles')} icon="folder-download-outline" onPress={saveFile} />
    </>
  );
}
