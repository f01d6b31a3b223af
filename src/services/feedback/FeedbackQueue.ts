import { createStore } from 'zustand/vanilla';
import { createId } from '../../model/id';
import { logFailure } from '../diagnosticLog';
import type { Services } from '../interfaces/Services';
import { runWithTimeout } from '../runWithTimeout';
import type { SettingsStore } from '../settings/SettingsStore';

const REQUEST_TIMEOUT_MS = 10000;

export type FeedbackResult = 'sent' | 'queued' | 'shared' | 'dismissed';

interface MessageRow {
  id: string;
  created_at: number;
  text: string;
  log: string | null;
}

/** Resolves to true if the endpoint accepted the message. Rejects if it did not answer. */
async function postMessage(url: string, row: MessageRow): Promise<boolean> {
  const { id, text, log } = row;
  const response = await runWithTimeout(REQUEST_TIMEOUT_MS, signal =>
    fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': id },
      body: JSON.stringify({ id, createdAt: new Date(row.created_at).toISOString(), text, log }),
      signal,
    }),
  );
  return response.ok;
}

/** Stores each message before it is posted, and deletes it once the endpoint has accepted it. */
export class FeedbackQueue {
  /** `waitingCount` is the number of messages that the last delivery left in the queue. */
  readonly store = createStore(() => ({ waitingCount: 0 }));
  private lastDelivery = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'database' | 'device' | 'sharing'>,
    private readonly settings: SettingsStore,
  ) {}

  /** Delivers in the background: now, on each return to the app, and when the URL changes. */
  startDelivery(): void {
    this.services.device.addForegroundListener(
      isForeground => isForeground && this.deliverMessages(),
    );
    this.settings.store.subscribe((current, previous) => {
      if (current.feedbackUrl !== previous.feedbackUrl) this.deliverMessages();
    });
    this.deliverMessages();
  }

  /** Rejects if the message could be neither stored nor shared. */
  async submitMessage(text: string, log: string | null): Promise<FeedbackResult> {
    const { database, sharing } = this.services;
    if (!this.settings.store.getState().feedbackUrl) {
      return (await sharing.shareText(log ? `${text}\n\n${log}` : text)) ? 'shared' : 'dismissed';
    }
    const id = createId();
    await database.executeQuery(
      'INSERT INTO feedback_messages (id, created_at, text, log) VALUES (?, ?, ?, ?)',
      [id, Date.now(), text, log],
    );
    await this.deliverMessages();
    const rows = await database.executeQuery('SELECT 1 FROM feedback_messages WHERE id = ?', [id]);
    return rows.length === 0 ? 'sent' : 'queued';
  }

  /** Deliveries run one at a time, so that two never post the same message. Never rejects. */
  deliverMessages(): Promise<void> {
    this.lastDelivery = this.lastDelivery
      .then(() => this.postQueuedMessages())
      .catch(error => logFailure('deliverFeedback', error));
    return this.lastDelivery;
  }

  /** A refused message does not hold up later ones. An unreachable endpoint ends the delivery. */
  private async postQueuedMessages(): Promise<void> {
    const { database } = this.services;
    const { feedbackUrl } = this.settings.store.getState();
    const rows = await database.executeQuery<MessageRow>(
      'SELECT id, created_at, text, log FROM feedback_messages ORDER BY rowid',
    );
    let waitingCount = rows.length;
    try {
      for (const row of feedbackUrl ? rows : []) {
        if (!(await postMessage(feedbackUrl, row))) continue;
        await database.executeQuery('DELETE FROM feedback_messages WHERE id = ?', [row.id]);
        waitingCount--;
      }
    } finally {
      this.store.setState({ waitingCount });
    }
  }
}
