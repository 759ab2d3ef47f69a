import { fireEvent, screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { flushUpdates, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function tapDelete(pageY: number, timestamp: number) {
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }), {
    nativeEvent: { pageX: 280, pageY, timestamp },
  });
  await flushUpdates();
}

test.each([
  { name: 'ignores the second tap of a double tap', pageY: 795, delayMs: 150, expectedGigCount: 1 },
  {
    name: 'accepts a later tap at the same position',
    pageY: 790,
    delayMs: 600,
    expectedGigCount: 0,
  },
  {
    name: 'accepts an immediate tap at another position',
    pageY: 760,
    delayMs: 150,
    expectedGigCount: 0,
  },
])('a confirmation $name', async ({ pageY, delayMs, expectedGigCount }) => {
  const { readWorkspace } = await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
  await pressButton(/Logo for a corner café/);
  await pressButton('More actions');
  await tapDelete(790, 0);
  await tapDelete(pageY, delayMs);

  expect((await readWorkspace()).gigs).toHaveLength(expectedGigCount);
});
