import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;

/** Softly asserts no serious or critical axe violation, and a 44-pixel target for each control. */
export async function expectAccessibleScreen(page: Page, screenName: string) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `axe violations on "${screenName}"`).toEqual([]);

  const smallTargets = await page
    .locator('button, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]')
    .filter({visible: true})
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE_PX,
    );
  expect.soft(smallTargets, `Undersized targets on "${screenName}"`).toEqual([]);
}
