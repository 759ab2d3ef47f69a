import { createSampleWorkspace } from '../../dev/sampleWorkspace';
import { NOW } from '../../test/support/builders';
import { test } from '../support/fixtures';
import { SCREEN_STATES } from '../support/screens/allStates';
import { applyDisplay, DISPLAYS } from '../support/screens/displays';
import { createLongestWorkspace } from '../support/screens/longestWorkspace';
import { openScreenState, scrollToExpectedText } from '../support/screens/screenState';

const SAMPLE_WORKSPACE = createSampleWorkspace(NOW);
const WORKSPACES = { sample: SAMPLE_WORKSPACE, longest: createLongestWorkspace(SAMPLE_WORKSPACE) };

for (const [workspaceName, workspace] of Object.entries(WORKSPACES)) {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${workspaceName}/${stateName}`, async ({ page }, { title }) => {
      await openScreenState(page, state, workspace);

      for (const display of DISPLAYS) {
        await applyDisplay(page, display);
        await scrollToExpectedText(page, state);
        await page.screenshot({ path: `dist/screenshots/${title}.${display.name}.png` });
      }
    });
  }
}
