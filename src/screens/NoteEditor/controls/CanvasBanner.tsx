import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useAppRuntime } from '../../../contexts/AppContext';
import { RADII } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useNoteEditor } from '../NoteEditorContext';
import { useModeSwitch } from '../useModeSwitch';

function Callout({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>) {
  const { isNarrow } = useLayout();
  return (
    <CalloutCard role="alert" $gap={8}>
      {!isNarrow && <Icon name={icon} size={22} color="accent" />}
      <Message variant="footnote" weight="medium">
        {message}
      </Message>
      {children}
    </CalloutCard>
  );
}

function CloseButton(props: { label: string; onPress: () => void }) {
  return <IconButton {...props} icon="close" color="textSecondary" size={28} iconSize={20} />;
}

/** The Voice and Chords switch, or a hint or a question in its place. */
export function CanvasBanner() {
  const { t } = useTranslation(['notes', 'common']);
  const { settings } = useAppRuntime();
  const { banner, polyphonic, selectedBoxes, updateUi } = useNoteEditor();
  const switchMode = useModeSwitch();
  const hasSelection = selectedBoxes.length > 0;

  switch (banner) {
    case 'addNote':
      return (
        <Callout icon="music-note-plus" message={t('addNote.hint')}>
          <Button
            variant="text"
            label={t('addNote.choosePitch')}
            onPress={() => updateUi({ isAddingNote: false, dialog: 'addNote' })}
          />
          <CloseButton
            label={t('common:cancel')}
            onPress={() => updateUi({ isAddingNote: false })}
          />
        </Callout>
      );
    case 'suggestChords':
      return (
        <Callout icon="piano" message={t('mode.suggestion')}>
          <Button variant="text" label={t('mode.switch')} onPress={switchMode} />
          <CloseButton
            label={t('mode.keepVoice')}
            onPress={() => updateUi({ isSuggestionDismissed: true })}
          />
        </Callout>
      );
    case 'hint':
      return (
        <Callout
          icon={hasSelection ? 'gesture-swipe-vertical' : 'gesture-tap'}
          message={t(hasSelection ? 'hint.drag' : 'hint.tap')}
        >
          <Button
            variant="text"
            label={t('hint.dismiss')}
            onPress={() => settings.updateSettings({ hasSeenNoteHint: true })}
          />
        </Callout>
      );
    case 'modeSwitch':
      return (
        <SwitchPosition>
          <SegmentedControl
            label={t('mode.label')}
            segments={[
              { value: false, label: t('mode.voice') },
              { value: true, label: t('mode.chords') },
            ]}
            value={polyphonic}
            onChange={value => value !== polyphonic && switchMode()}
          />
        </SwitchPosition>
      );
    default:
      return null;
  }
}

const SwitchPosition = styled.View`
  position: absolute;
  top: 6px;
  right: 10px;
`;

const CalloutCard = styled(Row)`
  align-self: center;
  width: 95%;
  max-width: 440px;
  margin-top: 6px;
  padding: 4px 8px 4px 12px;
  border-radius: ${RADII.button}px;
  border: 1px solid ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Message = styled(Text)`
  flex: 1;
`;
