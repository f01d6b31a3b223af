import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './layout';
import { PlayButton } from './PlayButton';

/** The footer of a sheet whose changes apply at once. */
export function PlayDoneRow({ onPlay, onDone }: { onPlay?: () => void; onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <Row $gap={10}>
      <PlayButton isSecondary onPlay={onPlay} />
      <Button variant="filled" label={t('done')} isFlexible onPress={onDone} />
    </Row>
  );
}
