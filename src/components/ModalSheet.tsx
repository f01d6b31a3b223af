import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { addOpacity } from '../theme/themes';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetPanel, type SheetProps } from './Sheet';

interface ModalSheetProps extends SheetProps {
  /** Replaces closing, where a stray tap would lose text or cancel a job. */
  onBackdropPress?: () => void;
}

/** A sheet over a dimmed screen. Render it as the root of a modal route, or last in a `Screen`. */
export function ModalSheet({ onBackdropPress, ...props }: ModalSheetProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay aria-modal style={{ paddingTop: top + 8 }}>
      <Backdrop accessible={false} focusable={false} onPress={onBackdropPress ?? props.onClose} />
      <SheetPanel placement="modal" {...props} />
      <DoubleTapGuard />
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  inset: 0;
  z-index: 1;
  justify-content: flex-end;
`;

const Backdrop = styled.Pressable`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => addOpacity(theme.colors.scrim, theme.isDark ? 0.6 : 0.35)};
`;
