import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

/** Describes each serious or critical finding of axe on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  // A phone has no document title, and scrolls by touch rather than by keyboard focus.
  const rules = {
    'document-title': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  };
  const { violations } = await page.evaluate<AxeResults>(
    `axe.run(${JSON.stringify({ rules, resultTypes: ['violations'] })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `axe ${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html.slice(0, 300)}`,
    );
}
