import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout as waitForDelay } from 'node:timers/promises';

const FRAME_MS = 16;
const SWIPE_STEP = 18;
const FLING_TIMEOUT_MS = 150;

/** Sends real touch events, which Playwright's own API offers only for taps. */
export class TouchDriver {
  private point = { x: 0, y: 0 };

  constructor(private readonly session: CDPSession) {}

  async touchCenter(locator: Locator) {
    // A trial tap waits for any animation of the element to finish.
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    this.point = { x: x + width / 2, y: y + height / 2 };
    await this.dispatchTouch('touchStart');
  }

  async moveBy(deltaX: number, deltaY: number, { stepCount = 8, stepMs = FRAME_MS } = {}) {
    for (let step = 0; step < stepCount; step += 1) {
      await waitForDelay(stepMs);
      this.point = { x: this.point.x + deltaX / stepCount, y: this.point.y + deltaY / stepCount };
      await this.dispatchTouch('touchMove');
    }
  }

  async releaseTouch() {
    await this.dispatchTouch('touchEnd');
  }

  async swipeFrom(locator: Locator, deltaX: number, deltaY: number) {
    await this.touchCenter(locator);
    await this.moveBy(deltaX, deltaY, {
      stepCount: Math.ceil(Math.hypot(deltaX, deltaY) / SWIPE_STEP),
    });
    // Chromium ignores the first tap after a fling, so the finger stops before it lifts.
    await waitForDelay(FLING_TIMEOUT_MS);
    await this.releaseTouch();
  }

  private dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd') {
    const touchPoints = type === 'touchEnd' ? [] : [this.point];
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
