/**
 * Runs in the page. The app ignores a tap on a control that has only just come under the finger.
 * No person is that quick but Playwright is, so this covers such a spot until it would be taken.
 */
export function waitLikeAPerson() {
  const DOUBLE_TAP_MS = 420;
  addEventListener(
    'click',
    ({ target, clientX: x, clientY: y }) => {
      const control = target.closest('[role]');
      if (!control || window.impatient) return;
      const cover = document.createElement('div');
      cover.style.cssText = `position:fixed;z-index:99999;left:${x - 24}px;top:${y - 24}px;width:48px;height:48px`;
      const watch = setInterval(() => {
        if (!control.contains(document.elementFromPoint(x, y))) document.body.append(cover);
      }, 10);
      setTimeout(() => {
        clearInterval(watch);
        cover.remove();
      }, DOUBLE_TAP_MS);
    },
    true,
  );
}
