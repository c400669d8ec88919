import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
/** A phone scrolls by touch and by screen-reader gestures, with no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
/** react-native-web makes every pressable focusable. axe checks the names of those with a role. */
const ROLELESS_CONTROL_SELECTOR = ':is(div, span)[tabindex="0"]:not([role], .leaflet-container)';
const SETTLE_TIMEOUT_MS = 15_000;

async function findAxeViolations(axe: AxeBuilder): Promise<string[]> {
  // The preview has no frames, so axe needs no second page to merge their results.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function findRolelessControls(page: Page): Promise<string[]> {
  const controls = page.locator(ROLELESS_CONTROL_SELECTOR).filter({ visible: true });
  const texts = await controls.allTextContents();
  return texts.map((text) => `control without a role: "${text.slice(0, 80)}"`);
}

/** Polls, because text that is fading in has a low contrast for a moment. */
async function expectNoViolations(findViolations: () => Promise<string[]>): Promise<void> {
  await expect
    .configure({ soft: true, timeout: SETTLE_TIMEOUT_MS })
    .poll(findViolations, 'accessibility violations')
    .toEqual([]);
}

/** Fails on a serious or critical axe violation, and on a control without a role or a name. */
export function expectAccessible(page: Page): Promise<void> {
  return expectNoViolations(async () => [
    ...(await findAxeViolations(new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES))),
    ...(await findRolelessControls(page)),
  ]);
}

export function expectSufficientContrast(page: Page): Promise<void> {
  return expectNoViolations(() =>
    findAxeViolations(new AxeBuilder({ page }).withRules('color-contrast')),
  );
}
