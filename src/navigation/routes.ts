import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TrackPosition } from '../services/import/addAssetToProject';
import type { IncomingFile } from '../services/interfaces/ImportSources';
import type { JobData } from '../services/storage/jobRecords';

export type RouteParams = {
  Library: undefined;
  /** `file` skips the choice of route. `target` adds the audio to the open project at once. */
  Import: { file?: IncomingFile; target?: TrackPosition | 'newTrack' } | undefined;
  WifiTransfer: undefined;
  Editor: { isRecovered?: boolean } | undefined;
  NoteEditor: { clipId: string };
  /** Without `clipId`, the sheet shows the whole mix only. */
  Effects: { clipId?: string };
  Recording: undefined;
  /** `interruptedJob` opens these two screens on their failure state, ready for Retry. */
  Separation: { clipId?: string; interruptedJob?: JobData['separation'] };
  Export: { interruptedJob?: JobData['export'] } | undefined;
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
