import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_NAME_LENGTH } from '../model/limits';
import { normalizeName } from '../model/names';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { TextField } from './TextField';

interface RenameSheetProps {
  title: string;
  fieldLabel: string;
  initialName: string;
  onRename: (name: string) => void;
  /** Also called before `onRename`. */
  onClose: () => void;
}

export function RenameSheet({
  title,
  fieldLabel,
  initialName,
  onRename,
  onClose,
}: RenameSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const name = normalizeName(text);

  function submitName() {
    if (!name) return;
    onClose();
    onRename(name);
  }

  const footer = (
    <Button label={t('save')} variant="filled" isDisabled={!name} onPress={submitName} />
  );
  return (
    <ModalSheet
      title={title}
      footer={footer}
      onClose={onClose}
      onBackdropPress={text === initialName ? onClose : Keyboard.dismiss}
    >
      <TextField
        label={fieldLabel}
        value={text}
        error={name ? undefined : t('nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </ModalSheet>
  );
}
