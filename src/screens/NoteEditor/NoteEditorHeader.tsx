import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { HistoryButtons } from '../../components/HistoryButtons';
import { IconButton } from '../../components/IconButton';
import { useMusicalContext } from '../../contexts/useMusicalContext';
import { useMusicNames } from '../../contexts/useMusicNames';
import { useFormatters } from '../../i18n/formatters';
import { useLayout } from '../../theme/useLayout';
import { useNoteEditor } from './NoteEditorContext';

export function NoteEditorHeader() {
  const { t } = useTranslation(['notes', 'panels', 'common']);
  const { track, polyphonic, isPanelOpen, updateUi } = useNoteEditor();
  const { bpm } = useMusicalContext();
  const { formatKey } = useMusicNames();
  const { formatBpm } = useFormatters();
  const { isNarrow } = useLayout();
  // A narrow header has room for two parts, and the mode matters more than the tempo.
  const tempoParts = isNarrow && polyphonic ? [] : [formatBpm(bpm)];
  const subtitleParts = [formatKey(), ...tempoParts, ...(polyphonic ? [t('mode.chords')] : [])];
  return (
    <Header
      title={track.name}
      subtitle={subtitleParts.join(' · ')}
      titleAction={{
        label: t('panels:key.title'),
        onPress: () => updateUi({ panel: { name: 'key' } }),
      }}
    >
      <HistoryButtons />
      <IconButton
        icon="dots-horizontal"
        label={t('common:more')}
        isDisabled={isPanelOpen}
        onPress={() => updateUi({ dialog: 'menu' })}
      />
    </Header>
  );
}
