import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header } from '../../components/Header';
import { HistoryButtons } from '../../components/HistoryButtons';
import { IconButton } from '../../components/IconButton';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { useMusicalContext } from '../../contexts/useMusicalContext';
import { useFormatters } from '../../i18n/formatters';
import { getProjectDurationSec } from '../../model/projectQueries';
import { useLayout } from '../../theme/useLayout';

export function EditorHeader({ onShowSettings }: { onShowSettings: () => void }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { formatBpm } = useFormatters();
  const title = useProject(project => project.title);
  const hasAudio = useProject(project => getProjectDurationSec(project) > 0);
  const { bpm, beatsPerBar, beatUnit } = useMusicalContext();
  const saveStatus = useStore(useOpenProject().session.autoSaver.store, state => state.status);
  const signature = useLayout().isNarrow ? [] : [`${beatsPerBar}/${beatUnit}`];
  const details = [formatBpm(bpm), ...signature, t(`saveStatus.${saveStatus}`)];
  return (
    <Header
      title={title}
      subtitle={details.join(' · ')}
      titleAction={{ label: t('projectSettings'), onPress: onShowSettings }}
    >
      <HistoryButtons />
      <IconButton
        icon="export-variant"
        label={t('export')}
        color="accent"
        isDisabled={!hasAudio}
        onPress={() => navigation.navigate('Export')}
      />
    </Header>
  );
}
