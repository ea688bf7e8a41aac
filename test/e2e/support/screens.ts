import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const roomCard = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });
export const dial = (page: Page) => page.getByRole('slider', { name: 'Target temperature' });

/** Takes hold of the dial's knob. Returns a function that moves it to a temperature's place. */
export async function gripKnob(page: Page) {
  await page.getByTestId('dial-knob').hover();
  const { x, y, width } = await dial(page).boundingBox();
  await page.mouse.down();
  return (temp: number) => {
    // 5 to 30 °C lie on three quarters of a circle, with 17.5 at the top.
    const angle = ((temp - 17.5) / 25) * 1.5 * Math.PI;
    const [centre, ring] = [width / 2, width * 0.43];
    return page.mouse.move(
      x + centre + ring * Math.sin(angle),
      y + centre - ring * Math.cos(angle),
    );
  };
}
