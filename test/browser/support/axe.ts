import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe rates serious or critical on the page as it stands: the rule, then its first offender. */
export async function seriousViolations(page: Page) {
  // The app has no frames, and the default mode opens a second page for every run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')} ${nodes[0]?.failureSummary}`,
    );
}
