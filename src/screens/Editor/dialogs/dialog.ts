/** Without a `trackId`, added audio goes on a new track. */
export type Dialog =
  | { kind: 'settings' | 'renameProject' | 'more' }
  | { kind: 'track' | 'renameTrack'; trackId: string }
  | { kind: 'addAudio' | 'chooseAsset'; trackId?: string };

export interface DialogProps {
  /** Replaces the open dialog. */
  onShowDialog: (dialog: Dialog) => void;
  onClose: () => void;
}
