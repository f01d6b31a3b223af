import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { Chip } from './Chip';

interface DetectionStatusProps {
  valueText: string;
  /** Undefined when nothing was detected. */
  detectedText: string | undefined;
  onRestore: () => void;
}

/** Marks a value as the detected one, or offers the way back to that value. */
export function DetectionStatus({ valueText, detectedText, onRestore }: DetectionStatusProps) {
  const { t } = useTranslation('music');
  if (detectedText === undefined) return null;
  if (detectedText === valueText) return <Badge label={t('detected')} />;
  return (
    <Chip
      icon="restore"
      label={detectedText}
      aria-label={t('restoreDetected', { value: detectedText })}
      onPress={onRestore}
    />
  );
}
