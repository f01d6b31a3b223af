import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { ContentColumn, Row, Spacer } from '../../components/layout';
import type { MenuItem } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import type { ProjectSummary } from '../../model/projectSummary';
import type { ScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { AdBanner } from './AdBanner';
import { arrangeProjects, SORT_ORDERS, type SortOrder } from './arrangeProjects';
import { DemoButton } from './DemoButton';
import { EmptyLibrary } from './EmptyLibrary';
import { LoadingList } from './LoadingList';
import { ProjectDialog, type ProjectDialogRequest } from './ProjectDialog';
import { ProjectList } from './ProjectList';
import { SearchBar } from './SearchBar';
import { useProjectActions } from './useProjectActions';
import { useProjectList } from './useProjectList';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { t } = useTranslation(['library', 'common']);
  const { isNarrow } = useLayout();
  const { listState, refreshList } = useProjectList();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const [dialog, setDialog] = useState<ProjectDialogRequest | null>(null);

  const projects = listState.status === 'ready' ? listState.projects : undefined;
  const actions = useProjectActions(projects ?? [], refreshList);
  const canOfferDemo = query === '' && !projects?.some(({ title }) => title === t('demoTitle'));
  const arrangedProjects = useMemo(
    () => arrangeProjects(projects ?? [], query, sortOrder),
    [projects, query, sortOrder],
  );
  const showImport = () => navigation.navigate('Import');

  function getEditItems(project: ProjectSummary): MenuItem[] {
    return [
      {
        icon: 'pencil-outline',
        label: t('common:rename'),
        onPress: () => setDialog({ kind: 'rename', project }),
      },
      {
        icon: 'content-copy',
        label: t('common:duplicate'),
        isDisabled: project.isUnreadable,
        onPress: () => actions.duplicateProject(project),
      },
      {
        icon: 'trash-can-outline',
        label: t('common:delete'),
        isDestructive: true,
        onPress: () => setDialog({ kind: 'delete', project }),
      },
    ];
  }

  return (
    <Screen>
      <Masthead>
        <Row $gap={10}>
          <BrandMark size={32} />
          <Text role="heading" variant="largeTitle">
            {t('appName')}
          </Text>
          <Spacer />
          <EdgeButton>
            <IconButton
              icon="cog-outline"
              label={t('settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </EdgeButton>
        </Row>
        {Boolean(projects?.length) && (
          <SearchBar
            query={query}
            sortOrder={sortOrder}
            onQueryChange={setQuery}
            onSortPress={() => setIsChoosingOrder(true)}
          />
        )}
      </Masthead>

      {listState.status === 'loading' && <LoadingList />}
      {listState.status === 'failed' && (
        <StatusMessage icon="database-alert-outline" color="danger" title={t('loadFailedTitle')}>
          <Button label={t('common:retry')} variant="filled" onPress={refreshList} />
        </StatusMessage>
      )}
      {projects?.length === 0 && <EmptyLibrary actions={actions} onImport={showImport} />}
      {Boolean(projects?.length) && (
        <>
          <ProjectList
            projects={arrangedProjects}
            query={query}
            footer={canOfferDemo ? <DemoButton actions={actions} /> : undefined}
            getSwipeActions={getEditItems}
            onOpen={project => actions.openProject(project, 'Editor')}
            onShowMenu={project => setDialog({ kind: 'menu', project })}
            onClearQuery={() => setQuery('')}
          />
          <ActionBar>
            <Row $gap={10}>
              <Button
                label={t('import')}
                icon={isNarrow ? undefined : 'tray-arrow-down'}
                isFlexible
                onPress={showImport}
              />
              <Button
                label={t('newProject')}
                icon={isNarrow ? undefined : 'plus'}
                variant="filled"
                isFlexible
                onPress={actions.createProject}
              />
            </Row>
          </ActionBar>
        </>
      )}
      <AdBanner onPress={() => navigation.navigate('Settings')} />

      {dialog && (
        <ProjectDialog
          {...dialog}
          actions={actions}
          editItems={getEditItems(dialog.project)}
          onClose={() => setDialog(null)}
        />
      )}
      {isChoosingOrder && (
        <ChoiceSheet
          title={t('sortTitle')}
          choices={SORT_ORDERS.map(value => ({ value, label: t(`sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </Screen>
  );
}

const Masthead = styled(ContentColumn)`
  gap: 8px;
  padding-top: 4px;
  padding-bottom: 12px;
`;

/** Aligns the icon, rather than its touch target, with the screen margin. */
const EdgeButton = styled.View`
  margin-right: -10px;
`;

const ActionBar = styled(ContentColumn)`
  padding-top: 10px;
  padding-bottom: 10px;
`;
