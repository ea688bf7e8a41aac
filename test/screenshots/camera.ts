const SMALL = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1100 };
/** Where a long list is cut off. */
const TALLEST = 3600;

/** Each theme is audited once, since a width changes no role, label or colour. */
export const QUICK_LOOKS = [
  { ...SMALL, theme: 'dark', audited: true },
  { ...USUAL, theme: 'light', audited: true },
];
export const ALL_LOOKS = [
  { ...USUAL, theme: 'dark', audited: true },
  { ...SMALL, theme: 'dark' },
  { ...TABLET, theme: 'dark' },
  { ...TABLET, theme: 'light' },
  { ...SMALL, theme: 'light' },
  { ...USUAL, theme: 'light', audited: true },
];

export const fileName = (shot, { width, theme }) => `${shot}.${width}-${theme}.png`;

/** Sheets and charts are laid out by script, which a screenshot does not wait for. */
export function untilStill(page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 180 && stillFrames++ < 6; frame++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

/** How much of the topmost sheet, or else of the screen, is scrolled out of sight. */
function hiddenHeight(page) {
  return page.evaluate(() => {
    const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const hidden = [...document.querySelectorAll('div')]
      .filter((box) => box.scrollHeight > box.clientHeight && !box.closest('[aria-hidden=true]'))
      .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
      .filter((box) => !sheet || box.contains(sheet) || sheet.contains(box))
      .map((box) => box.scrollHeight - box.clientHeight);
    return Math.max(0, ...hidden);
  });
}

/** Takes on a look's width and theme, and grows until nothing is left to scroll. */
export async function wear(page, { width, height, theme }) {
  await page.emulateMedia({ colorScheme: theme });
  let [shown, needed] = [0, height];
  while (needed > shown + 1) {
    shown = needed;
    await page.setViewportSize({ width, height: shown });
    await untilStill(page);
    needed = Math.min(TALLEST, shown + (await hiddenHeight(page)));
  }
}
