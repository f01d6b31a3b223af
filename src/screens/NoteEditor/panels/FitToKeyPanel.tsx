import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { getParallelKey, HEPTATONIC_SCALE_NAMES } from '../../../music/scales';
import { countMovedNotes, fitNotesToKey, setClipKey } from '../../../reducers/chords';
import type { ProjectRecipe } from '../../../reducers/history';
import { EditPanel } from './EditPanel';
import { KeyPicker } from './KeyPicker';
import type { PanelProps } from './panelProps';
import { usePanelClip } from './usePanelClip';

/** Maps a whole clip to another key by scale degree. `onBack` returns to the single chord. */
export function FitToKeyPanel(props: PanelProps & { onBack?: () => void }) {
  const { notes, onBack, onClose } = props;
  const { t } = useTranslation('panels');
  const { formatKey } = useMusicNames();
  const { clip } = usePanelClip(props);
  const { key: projectKey, referenceHz } = useCommittedMusicalContext();
  const [newKey, setNewKey] = useState(() => getParallelKey(projectKey));

  const { recipe, movedCount } = useMemo(() => {
    const fittedNotes = fitNotesToKey(notes, clip, projectKey, newKey, referenceHz);
    const count = countMovedNotes(notes, fittedNotes);
    const changeKey: ProjectRecipe = draft => setClipKey(draft, clip.id, fittedNotes, newKey);
    return { recipe: count > 0 ? changeKey : null, movedCount: count };
  }, [clip, newKey, notes, projectKey, referenceHz]);

  const from = formatKey(projectKey);
  const to = formatKey(newKey);
  return (
    <EditPanel
      title={t('fitToKey.title')}
      subtitle={
        recipe
          ? `${t('becomes', { from, to })} · ${t('movedNotes', { count: movedCount })}`
          : `${from} · ${t('noMovedNotes')}`
      }
      recipe={recipe}
      historyLabel="chord.fitToKey"
      applyLabel={t('changeTo', { name: to })}
      onClose={onClose}
    >
      <KeyPicker value={newKey} scales={HEPTATONIC_SCALE_NAMES} onChange={setNewKey} />
      {onBack && <ListRow title={t('fitToKey.back')} onPress={onBack} />}
    </EditPanel>
  );
}
