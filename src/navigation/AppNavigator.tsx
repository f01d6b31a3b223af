import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { useAppRuntime } from '../contexts/AppContext';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { EffectsScreen } from '../screens/Effects/EffectsScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen';
import { RecordingScreen } from '../screens/Recording/RecordingScreen';
import { RingtoneScreen } from '../screens/Ringtone/RingtoneScreen';
import { SeparationScreen } from '../screens/Separation/SeparationScreen';
import { FeedbackScreen } from '../screens/Settings/Feedback/FeedbackScreen';
import { LicencesScreen } from '../screens/Settings/Licences/LicencesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TutorialScreen } from '../screens/Settings/Tutorial/TutorialScreen';
import { WifiTransferScreen } from '../screens/WifiTransfer/WifiTransferScreen';
import type { RouteParams } from './routes';
import { renderModalLayout, renderScreenLayout } from './screenLayouts';
import { useIncomingFiles } from './useIncomingFiles';
import { usePlaybackFailureToast } from './usePlaybackFailureToast';

const Stack = createNativeStackNavigator<RouteParams>();

const RECOVERY_STATE = {
  routes: [{ name: 'Library' }, { name: 'Editor', params: { isRecovered: true } }],
};

export function AppNavigator() {
  const { workspace } = useAppRuntime();
  const { isDark, colors } = useTheme();
  const [initialState] = useState(() => (workspace.getOpenProject() ? RECOVERY_STATE : undefined));
  const navigation = useNavigationContainerRef<RouteParams>();
  useIncomingFiles(navigation);
  usePlaybackFailureToast();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer ref={navigation} theme={theme} initialState={initialState}>
      {/* The editors are dragged sideways, so only a swipe from the edge goes back. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          statusBarStyle: isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Group screenLayout={renderScreenLayout}>
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Ringtone" component={RingtoneScreen} />
          <Stack.Screen name="Recording" component={RecordingScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Stack.Screen name="WifiTransfer" component={WifiTransferScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Tutorial" component={TutorialScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
        <Stack.Group
          screenLayout={renderModalLayout}
          screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}
        >
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Effects" component={EffectsScreen} />
          <Stack.Screen name="Separation" component={SeparationScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
