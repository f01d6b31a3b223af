import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { PlayDoneRow } from '../../components/PlayDoneRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { findClip } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
import { ClipEffects } from './ClipEffects';
import { MixEffects } from './MixEffects';

type Scope = 'clip' | 'mix';

export function EffectsScreen({ navigation, route }: ScreenProps<'Effects'>) {
  const { t } = useTranslation('effects');
  const { playback } = useOpenProject();
  const { clipId } = route.params;
  const project = useProject(current => current);
  const location = clipId === undefined ? undefined : findClip(project, clipId);
  const [scope, setScope] = useState<Scope>('clip');
  const shown = scope === 'clip' ? location : undefined;

  return (
    <ModalSheet
      title={t('title')}
      subtitle={shown?.track.name ?? t('allTracks')}
      footer={
        <PlayDoneRow
          onPlay={shown && (() => playback.playClip(shown.clip))}
          onDone={navigation.goBack}
        />
      }
      onClose={navigation.goBack}
    >
      {location && (
        <SegmentedControl<Scope>
          label={t('scope')}
          segments={[
            { value: 'clip', label: t('thisClip') },
            { value: 'mix', label: t('wholeMix') },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      {shown ? <ClipEffects clip={shown.clip} /> : <MixEffects globalFx={project.globalFx} />}
    </ModalSheet>
  );
}
