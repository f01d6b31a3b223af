import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppRuntime } from '../contexts/AppContext';
import { ConfirmSheet } from './ConfirmSheet';
import { showToast } from './Toast';

interface LeaveConfirmationProps {
  isRequired: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/**
 * Asks before the screen closes by a button or a gesture. When an Import sheet above the screen
 * finishes, the screen stays and the Editor opens beneath it. Render this last in the `Screen`.
 */
export function LeaveConfirmation({ isRequired, ...texts }: LeaveConfirmationProps) {
  const { t } = useTranslation('import');
  const { workspace } = useAppRuntime();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasImported = useRef(false);

  function openEditorBeneath() {
    const routes = [{ name: 'Library' }, { name: 'Editor' }, { key, name }];
    hasImported.current = true;
    navigation.dispatch(CommonActions.reset({ routes }));
  }

  // An earlier toast would appear in the Import sheet's own host, and close with it.
  useFocusEffect(
    useCallback(() => {
      if (!hasImported.current) return;
      hasImported.current = false;
      showToast(t('addedTo', { title: workspace.getOpenProject()?.session.getProject().title }));
    }, [t, workspace]),
  );

  usePreventRemove(isRequired, ({ data }) => {
    Keyboard.dismiss();
    if (navigation.isFocused()) setBlockedAction(data.action);
    else openEditorBeneath();
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
