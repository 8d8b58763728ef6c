import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, openPreview, test} from '../preview';

const SETTLE_DURATION_MS = 500;

/** Opens the demo books; in a narrow project, those with long names and large amounts. */
export function openDemoBooks(page: Page): Promise<void> {
  return openPreview(page, test.info().project.name.startsWith('narrow') ? 'long' : 'demo');
}

/** Writes build/screenshots/<project>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({path: `build/screenshots/${projectName}/${name}.png`});
  if (!projectName.startsWith('narrow')) {
    // Both rules concern elements that only react-native-web creates: its scroll and modal wrappers.
    const scan = new AxeBuilder({page})
      .setLegacyMode()
      .exclude('iframe')
      .disableRules(['scrollable-region-focusable', 'aria-dialog-name']);
    const violations = (await scan.analyze()).violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html.slice(0, 300)}`);
    expect.soft(violations, `Accessibility of ${name}`).toEqual([]);
  }
}
