import { screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { openAcceptSheet } from '../support/termsSheet';

/** View converts `aria-live` to the native prop, but Text does not. */
function getLastLiveRegion() {
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props['aria-live'] === 'polite')
    .at(-1);
}

test('the result count is a native live region', async () => {
  await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });

  expect(getLastLiveRegion()).toHaveTextContent('1 gig');
});

test('the summary of missing terms is a native live region', async () => {
  await openAcceptSheet();

  expect(getLastLiveRegion()).toHaveTextContent(/deadline/i);
});
