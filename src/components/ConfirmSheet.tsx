import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './layout';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, isDestructive, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const footer = (
    <Row $gap={10}>
      <Button label={t('cancel')} isFlexible onPress={onClose} />
      <Button
        label={confirmLabel}
        variant="filled"
        color={isDestructive ? 'danger' : 'accent'}
        isFlexible
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </Row>
  );
  return (
    <ModalSheet title={title} footer={footer} onClose={onClose}>
      <Text color="textSecondary" weight="regular">
        {message}
      </Text>
    </ModalSheet>
  );
}
