import type { CDPSession } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;

const sleep = (durationMs: number) => new Promise(resolve => setTimeout(resolve, durationMs));

/** Sends real touch events to a page. */
export class Touch {
  private fingers: Point[] = [];

  constructor(private readonly session: CDPSession) {}

  async pressDown(...fingers: Point[]): Promise<void> {
    await this.dispatch('touchStart', fingers);
  }

  /** Moves each finger that is down in a straight line to its target. */
  async moveTo(...targets: Point[]): Promise<void> {
    const origins = this.fingers;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const fingers = origins.map(({ x, y }, index) => ({
        x: x + (targets[index].x - x) * fraction,
        y: y + (targets[index].y - y) * fraction,
      }));
      await this.dispatch('touchMove', fingers);
      await sleep(FRAME_MS);
    }
  }

  async release(): Promise<void> {
    await this.dispatch('touchEnd', []);
  }

  async tap(point: Point): Promise<void> {
    await Promise.all([this.pressDown(point), this.release()]);
  }

  /** Ends at rest, so that no momentum follows. */
  async drag(from: Point, to: Point, { holdMs = 0 } = {}): Promise<void> {
    await this.pressDown(from);
    await sleep(holdMs);
    await this.moveTo(to);
    await this.moveTo(to);
    await this.release();
  }

  async pinch(from: [Point, Point], to: [Point, Point]): Promise<void> {
    await this.pressDown(...from);
    await this.moveTo(...to);
    await this.release();
  }

  private async dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]) {
    this.fingers = fingers;
    const touchPoints = fingers.map((finger, id) => ({ ...finger, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
