import styled from 'styled-components/native';
import { Screen } from '../../components/Screen';
import { useAnalysis } from '../../contexts/ProjectContext';
import { useContextDetection } from '../../contexts/useContextDetection';
import type { Analysis } from '../../model/analysis';
import type { ClipLocation } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { ActivePanel } from './ActivePanel';
import { PianoRoll } from './canvas/PianoRoll';
import { ActiveDialog } from './menu/ActiveDialog';
import { NoteEditorHeader } from './NoteEditorHeader';
import { NoteEditorProvider } from './NoteEditorProvider';
import {
  AnalysingScreen,
  AnalysisFailedScreen,
  ClipRemovedScreen,
  NoNotesScreen,
} from './StatusScreens';
import { useEditedClip } from './useEditedClip';
import { useOpenClip } from './useOpenClip';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const location = useOpenClip(route.params.clipId);
  useContextDetection();
  return location ? <ClipScreen {...location} /> : <ClipRemovedScreen />;
}

function ClipScreen(location: ClipLocation) {
  const state = useAnalysis(location.clip);
  if (state.status === 'ready') return <NotesScreen {...location} analysis={state.analysis} />;
  if (state.status === 'failed') return <AnalysisFailedScreen {...location} />;
  return (
    <AnalysingScreen {...location} progress={state.status === 'analysing' ? state.progress : 0} />
  );
}

function NotesScreen({ analysis, ...location }: ClipLocation & { analysis: Analysis }) {
  const edited = useEditedClip(location, analysis);
  const { isLandscape } = useLayout();
  if (edited.boxes.length === 0) return <NoNotesScreen {...location} />;
  return (
    <NoteEditorProvider edited={edited}>
      <Screen>
        <Body $isRow={isLandscape}>
          <Main>
            <NoteEditorHeader />
            <PianoRoll />
          </Main>
          <ActivePanel />
        </Body>
        <ActiveDialog />
      </Screen>
    </NoteEditorProvider>
  );
}

const Body = styled.View<{ $isRow: boolean }>`
  flex: 1;
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
`;

const Main = styled.View`
  flex: 1;
`;
