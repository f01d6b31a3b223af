import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { NotesIllustration } from '../../components/NotesIllustration';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLayout } from '../../theme/useLayout';
import { DemoButton } from './DemoButton';
import type { ProjectActions } from './useProjectActions';

export function EmptyLibrary({
  actions,
  onImport,
}: {
  actions: ProjectActions;
  onImport: () => void;
}) {
  const { t } = useTranslation('library');
  const { isShort } = useLayout();
  return (
    <ScrollContent hasFooter>
      <Container $gap={isShort ? 12 : 26} $isCentered>
        <NotesIllustration scale={isShort ? 0.66 : 1} />
        <Column $gap={8}>
          <Text role="heading" variant="largeTitle" align="center">
            {t('emptyTitle')}
          </Text>
          <Text color="textSecondary" weight="regular" align="center">
            {t('emptyMessage')}
          </Text>
        </Column>
        <Actions $gap={10}>
          <Button
            label={t('newProject')}
            icon="plus"
            variant="filled"
            onPress={actions.createProject}
          />
          <Button label={t('import')} icon="tray-arrow-down" onPress={onImport} />
          <DemoButton actions={actions} />
        </Actions>
      </Container>
    </ScrollContent>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  align-self: center;
  justify-content: center;
  width: 100%;
  max-width: 326px;
`;

const Actions = styled(Column)`
  align-self: stretch;
`;
