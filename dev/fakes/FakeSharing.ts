import type { OutgoingFile, Sharing } from '../../src/services/interfaces/Sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: OutgoingFile[] = [];
  readonly savedFiles: OutgoingFile[] = [];
  readonly sharedTexts: string[] = [];

  shareFile = async (file: OutgoingFile) => this.sharedFiles.push(file) > 0;
  saveFile = async (file: OutgoingFile) => this.savedFiles.push(file) > 0;
  shareText = async (text: string) => this.sharedTexts.push(text) > 0;
}
