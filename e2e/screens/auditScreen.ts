import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/fixtures';

/** Runs in the page. */
function listLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const RAW_TEXT_PATTERN = /\{\{|^[a-z]\w+(\.\w+)+$|\d{4}-\d\d-\d\d|^[a-z]+_[a-z_]+$|undefined|NaN/;
  const problems = [];

  function isInHorizontalScroll(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroll(element.parentElement))
    );
  }

  for (const element of document.querySelectorAll(
    '#root :not([aria-hidden=true], [aria-hidden=true] *)',
  )) {
    const { width, height, left, right } = element.getBoundingClientRect();
    const text = element.textContent;
    if (width === 0) continue;
    if (
      element.matches('button, input, [role=tab], [aria-checked]') &&
      Math.round(Math.min(width, height)) < MIN_TARGET_SIZE
    ) {
      problems.push(`Touch target is ${width} x ${height}: ${element.ariaLabel ?? text}`);
    }
    if (!element.matches('[dir=auto]:not(input, textarea)')) continue;
    if (RAW_TEXT_PATTERN.test(text)) problems.push(`Raw text: ${text}`);
    const isOutsideParent = right > element.parentElement.getBoundingClientRect().right + 1;
    const isOutsideScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroll(element);
    if (isOutsideParent || isOutsideScreen || element.scrollWidth > element.clientWidth + 1)
      problems.push(`Clipped text: ${text}`);
  }
  return problems;
}

/** Saves a screenshot under build/screens, and checks accessibility, clipping and translations. */
export async function auditScreen(phone, screenName) {
  const { page } = phone;
  await phone.waitUntilStable();
  await page.screenshot({ path: `build/screens/${screenName}.png` });
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    // On a phone a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
  expect
    .soft([...seriousViolations, ...(await page.evaluate(listLayoutProblems))], screenName)
    .toEqual([]);
}
