import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCommittedProject, useOpenProject } from '../../contexts/ProjectContext';
import type { EditorMode } from '../../model/project';

export function ModeSwitch() {
  const { t } = useTranslation('editor');
  const { session } = useOpenProject();
  return (
    <SegmentedControl<EditorMode>
      label={t('mode')}
      segments={[
        { value: 'splice', label: t('splice'), icon: 'content-cut' },
        { value: 'mix', label: t('mix'), icon: 'tune-vertical' },
      ]}
      value={useCommittedProject(project => project.mode)}
      onChange={mode => session.setMetadata({ mode })}
    />
  );
}
