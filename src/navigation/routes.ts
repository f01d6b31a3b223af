import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IncomingFile } from '../services/interfaces/ImportSources';

export type RouteParams = {
  Library: undefined;
  /** `file` skips the choice of route. `placement` adds the audio to the open project at once. */
  Import: { file?: IncomingFile; placement?: { trackId?: string; startSec: number } } | undefined;
  WifiTransfer: undefined;
  Editor: { isRecovered?: boolean } | undefined;
  NoteEditor: { clipId: string };
  /** Without `clipId`, the sheet shows the whole mix only. */
  Effects: { clipId?: string };
  Recording: undefined;
  Separation: { clipId?: string };
  Export: undefined;
  Ringtone: undefined;
  Settings: undefined;
  Tutorial: undefined;
  Feedback: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
