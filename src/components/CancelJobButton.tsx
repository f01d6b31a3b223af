import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Replaces the button that started a job. A double tap on that button does not cancel the job. */
export function CancelJobButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Button label={t('cancel')} onPress={onPress} />
      <DoubleTapGuard />
    </View>
  );
}
