import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { CurrentProject } from './useCurrentProject';

interface DestinationButtonsProps {
  currentProject: CurrentProject | undefined;
  /** Without `projectId`, the choice is a new project. */
  onChoose: (projectId?: string) => void;
}

/** The filled button is the current project while it is open, and a new project otherwise. */
export function DestinationButtons({ currentProject, onChoose }: DestinationButtonsProps) {
  const { t } = useTranslation('import');
  return (
    <>
      {currentProject && (
        <Button
          label={t('addToCurrent')}
          icon="playlist-plus"
          variant={currentProject.isOpen ? 'filled' : 'outlined'}
          onPress={() => onChoose(currentProject.id)}
        />
      )}
      <Button
        label={t('newProject')}
        icon="plus"
        variant={currentProject?.isOpen ? 'outlined' : 'filled'}
        onPress={() => onChoose()}
      />
    </>
  );
}
