import type { Page } from '@playwright/test';

interface Finger {
  x: number;
  y: number;
  right?: number;
  down?: number;
}

const STEPS = 10;

/** Puts the fingers down, moves them all at once and lifts them. The page needs `hasTouch`. */
export async function dragFingers(page: Page, ...fingers: Finger[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step += 1) {
    const touchPoints = fingers.map(({ x, y, right = 0, down = 0 }, id) => ({
      id,
      x: x + (right * step) / STEPS,
      y: y + (down * step) / STEPS,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
