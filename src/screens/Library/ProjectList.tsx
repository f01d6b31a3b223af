import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/layout';
import type { MenuItem } from '../../components/MenuSheet';
import { StatusMessage } from '../../components/StatusMessage';
import type { ProjectSummary } from '../../model/projectSummary';
import { ProjectCard } from './ProjectCard';
import { SwipeActions } from './SwipeActions';

interface ProjectListProps {
  projects: ProjectSummary[];
  query: string;
  footer: ReactElement | undefined;
  getSwipeActions: (project: ProjectSummary) => MenuItem[];
  onOpen: (project: ProjectSummary) => void;
  onShowMenu: (project: ProjectSummary) => void;
  onClearQuery: () => void;
}

export function ProjectList(props: ProjectListProps) {
  const { projects, query, footer, getSwipeActions, onOpen, onShowMenu, onClearQuery } = props;
  const { t } = useTranslation('library');
  return (
    <FlatList
      data={projects}
      initialNumToRender={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: project }) => (
        <ListItem>
          <SwipeActions actions={getSwipeActions(project)}>
            <ProjectCard
              project={project}
              onOpen={() => onOpen(project)}
              onShowMenu={() => onShowMenu(project)}
            />
          </SwipeActions>
        </ListItem>
      )}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <NoMatch>
          <StatusMessage
            icon="magnify"
            title={t('noMatchTitle')}
            message={t('noMatchMessage', { query: query.trim() })}
          >
            <Button label={t('clearSearch')} variant="text" onPress={onClearQuery} />
          </StatusMessage>
        </NoMatch>
      }
    />
  );
}

const ListItem = styled(ContentColumn)`
  margin-bottom: 10px;
`;

const NoMatch = styled.View`
  margin-top: 12%;
`;
