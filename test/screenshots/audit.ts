import { AxeBuilder } from '@axe-core/playwright';

const SMALLEST_TEXT = 11;
const SMALLEST_TARGET = 44;

async function axeFindings(page) {
  // There are no frames to visit, and this mode spares a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [first, ...more] }) =>
      [`axe ${id}, ${more.length + 1}×:`, first.html.slice(0, 160), first.failureSummary]
        .join(' ')
        .replace(/\s+/g, ' '),
    );
}

function sizeFindings(page) {
  return page.evaluate(
    ([leastText, leastSide]) => {
      const controls = '[role=button],[role=radio],[role=checkbox],[role=switch],[role=tab],input';
      return [...document.body.querySelectorAll('*')].flatMap((element) => {
        const { width, height, right } = element.getBoundingClientRect();
        if (width === 0) return [];
        // The label around an input takes its taps.
        const target = (element.closest('label') ?? element).getBoundingClientRect();
        if (element.matches(controls) && Math.min(target.width, target.height) < leastSide - 0.5) {
          const name = element.ariaLabel ?? element.textContent;
          return `"${name}" is only ${Math.round(width)} by ${Math.round(height)}`;
        }
        if (element.firstChild?.nodeType !== Node.TEXT_NODE) return [];
        if (right > element.parentElement.getBoundingClientRect().right + 1) {
          return `"${element.textContent}" runs out of its box`;
        }
        return parseFloat(getComputedStyle(element).fontSize) < leastText
          ? `"${element.textContent}" is smaller than ${leastText}`
          : [];
      });
    },
    [SMALLEST_TEXT, SMALLEST_TARGET],
  );
}

/** What axe rates serious or critical, text or controls that are too small, and text that overflows. */
export async function audit(page) {
  return [...(await axeFindings(page)), ...(await sizeFindings(page))];
}
