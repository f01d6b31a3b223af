import { logFailure } from '../../diagnosticLog';
import type { TcpConnection, TcpConnectionListener } from '../../interfaces/LocalNetwork';
import { BodyBuffer } from './BodyBuffer';
import { HeadParser } from './HeadParser';
import {
  CONTINUE_RESPONSE,
  createErrorResponse,
  encodeResponse,
  HttpError,
  type HttpResponse,
  type RequestHandler,
  type RequestHead,
} from './messages';

/**
 * Closing a socket with unread data resets it, which can discard the response. A client that is
 * still sending gets this long to read the response.
 */
const LINGER_MS = 2000;

interface ConnectionOptions {
  handleRequest: RequestHandler;
  /** The limit for the whole head, and for each silence while the body is awaited. */
  stallTimeoutMs: number;
}

/** Serves one request and closes. The socket is paused while a block of the body is unread. */
export class HttpConnection implements TcpConnectionListener {
  /** Resolves when the socket has closed and the request handler has returned. */
  readonly finished: Promise<void>;

  private readonly headParser = new HeadParser();
  private body: BodyBuffer | undefined;
  private expectsContinue = false;
  private isPaused = false;
  private hasResponded = false;
  private isClosed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private handlerResult = Promise.resolve();
  private wakeReader = () => {};
  private resolveClosed = () => {};

  constructor(
    private readonly socket: TcpConnection,
    private readonly options: ConnectionOptions,
  ) {
    const closed = new Promise<void>(resolve => (this.resolveClosed = resolve));
    this.finished = closed.then(() => this.handlerResult);
    // Browsers open spare connections, and would show a 408 response on one as the page.
    this.setTimer(options.stallTimeoutMs, () => this.destroy());
  }

  onData = (bytes: Uint8Array): void => {
    if (this.hasResponded || this.isClosed) return;
    if (this.body) this.receiveBody(this.body, bytes);
    else this.receiveHead(bytes);
  };

  onClose = (): void => {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.wakeReader();
    this.resolveClosed();
  };

  destroy(): void {
    if (this.isClosed) return;
    this.socket.destroy();
    this.onClose();
  }

  private receiveHead(bytes: Uint8Array): void {
    try {
      const result = this.headParser.parseBytes(bytes);
      if (!result) return;
      clearTimeout(this.timer);
      this.expectsContinue = result.head.headers.get('expect')?.toLowerCase() === '100-continue';
      this.body = new BodyBuffer(result.head.bodyByteCount);
      this.receiveBody(this.body, result.bodyBytes);
      this.handlerResult = this.runHandler(result.head, this.body);
    } catch (error) {
      this.sendError(error);
    }
  }

  private receiveBody(body: BodyBuffer, bytes: Uint8Array): void {
    body.addBytes(bytes);
    this.setPaused(body.hasBlock());
    this.wakeReader();
  }

  private async runHandler(head: RequestHead, body: BodyBuffer): Promise<void> {
    try {
      const readBodyBlock = () => this.readBodyBlock(body);
      this.sendResponse(await this.options.handleRequest({ ...head, readBodyBlock }));
    } catch (error) {
      this.sendError(error);
    }
  }

  private async readBodyBlock(body: BodyBuffer): Promise<Uint8Array | null> {
    if (this.expectsContinue) this.socket.write(CONTINUE_RESPONSE);
    this.expectsContinue = false;
    while (!body.hasBlock() && !body.isComplete()) {
      if (this.isClosed) throw new HttpError('bad-request');
      await this.waitForData();
    }
    const block = body.takeBlock();
    this.setPaused(false);
    return block;
  }

  private async waitForData(): Promise<void> {
    await new Promise<void>((resolve, reject) => {
      this.wakeReader = resolve;
      this.setTimer(this.options.stallTimeoutMs, () => reject(new HttpError('timeout')));
    });
    clearTimeout(this.timer);
  }

  private sendError(error: unknown): void {
    const isExpected = error instanceof HttpError;
    if (!isExpected) logFailure('handleRequest', error);
    this.sendResponse(createErrorResponse(isExpected ? error.errorName : 'io'));
  }

  private sendResponse(response: HttpResponse): void {
    if (this.isClosed) return;
    this.hasResponded = true;
    this.socket.write(encodeResponse(response));
    this.setPaused(false);
    this.setTimer(LINGER_MS, () => this.destroy());
    if (this.body?.isComplete()) this.socket.end();
  }

  private setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    if (isPaused) this.socket.pause();
    else this.socket.resume();
  }

  private setTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }
}
