import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { GUTTER_WIDTH } from '../canvas/viewport';
import { useNoteEditor } from '../NoteEditorContext';
import { useEditBypass } from './useEditBypass';
import { usePhraseLoop } from './usePhraseLoop';

const BUTTON_SIZE = 34;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];
/** Below this canvas width, the controls need the gutter's room too. */
const MIN_INDENTED_WIDTH = 380;

function ToggleButton(props: {
  icon: 'repeat' | 'headphones';
  label: string;
  isOn: boolean;
  onPress: () => void;
}) {
  const { isOn, ...buttonProps } = props;
  return (
    <IconButton
      {...buttonProps}
      size={BUTTON_SIZE}
      iconSize={18}
      color={isOn ? 'onAccent' : 'textSecondary'}
      background={isOn ? 'accent' : 'surfaceRaised'}
      isSelected={isOn}
    />
  );
}

/** Snap, Original and the loop. It stays mounted under a panel, so that a loop keeps playing. */
export function CanvasControls() {
  const { t } = useTranslation('notes');
  const { snapMode, bypassEdits, isPanelOpen, canvasSize, updateUi } = useNoteEditor();
  const { startBypass, endBypass } = useEditBypass();
  const { isLooping, isSolo, toggleLoop, toggleSolo } = usePhraseLoop();
  if (isPanelOpen) return null;
  const snapName = t(`snap.${snapMode}`);

  return (
    <Bar
      pointerEvents="box-none"
      $gap={6}
      $isIndented={(canvasSize?.width ?? 0) >= MIN_INDENTED_WIDTH}
    >
      <Backing>
        <Chip
          icon="magnet"
          label={snapName}
          aria-label={t('snap.label', { name: snapName })}
          isSelected={snapMode !== 'free'}
          onPress={() => updateUi({ dialog: 'snap' })}
        />
      </Backing>
      <Gap pointerEvents="none" />
      {isLooping && (
        <ToggleButton icon="headphones" label={t('loopAlone')} isOn={isSolo} onPress={toggleSolo} />
      )}
      <ToggleButton icon="repeat" label={t('loopPhrase')} isOn={isLooping} onPress={toggleLoop} />
      <Backing>
        <Chip
          icon="compare-horizontal"
          label={t('original')}
          accessibilityHint={t('originalHint')}
          isSelected={bypassEdits}
          onPressIn={startBypass}
          onPressOut={endBypass}
          // A screen reader cannot hold a button, so its activation toggles.
          accessibilityActions={ACTIVATE_ACTIONS}
          onAccessibilityAction={bypassEdits ? endBypass : startBypass}
        />
      </Backing>
    </Bar>
  );
}

const Bar = styled(Row)<{ $isIndented: boolean }>`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 5px 10px 7px ${({ $isIndented }) => ($isIndented ? GUTTER_WIDTH + 6 : 6)}px;
`;

const Gap = styled.View`
  flex: 1;
  margin: 0 -3px;
`;

/** A selected chip is translucent, and notes would show through it. */
const Backing = styled.View.attrs({ hitSlop: 5 })`
  flex-shrink: 1;
  border-radius: ${BUTTON_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
