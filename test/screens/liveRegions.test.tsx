import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { fillField, flushUpdates, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openAcceptSheet } from '../support/termsSheet';

const DEBOUNCE_MS = 1000;
const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** View converts `aria-live` to the native prop, but Text does not. */
function getLastLiveRegion() {
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props['aria-live'] === 'polite')
    .at(-1);
}

function renderGigList() {
  return renderApp({ workspace: buildWorkspace({ gigs: [buildGig({ title: 'Shop sign' })] }) });
}

beforeEach(() => announceMock.mockClear());

test('the result count is a native live region', async () => {
  await renderGigList();

  expect(getLastLiveRegion()).toHaveTextContent('1 gig');
});

test('the summary of missing terms is a native live region', async () => {
  await openAcceptSheet();

  expect(getLastLiveRegion()).toHaveTextContent(/deadline/i);
});

if (Platform.OS === 'ios') {
  test('queues one announcement of the result count when typing pauses', async () => {
    await renderGigList();
    await fillField('Search gigs', 'shop');
    await flushUpdates(DEBOUNCE_MS / 2);
    await fillField('Search gigs', 'zeppelin');
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock.mock.calls).toEqual([['0 gigs', { queue: true }]]);
  });

  test('announces the result count of a search that leaves it unchanged', async () => {
    await renderGigList();
    await fillField('Search gigs', 'shop');
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock).toHaveBeenCalledWith('1 gig', { queue: true });
  });

  test('does not announce the result count at launch', async () => {
    await renderGigList();
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock).not.toHaveBeenCalled();
  });

  test('does not announce the result count when another screen changes it', async () => {
    await renderGigList();
    await pressButton('New gig');
    await fillField('Title', 'Menu');
    await pressButton('Save as Draft');
    await flushUpdates();
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock).not.toHaveBeenCalled();
  });

  test('announces a change to the summary of missing terms', async () => {
    await openAcceptSheet();
    await pressButton('Bank transfer');
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock).toHaveBeenCalledWith(expect.stringMatching(/deadline/i), { queue: true });
  });
}

if (Platform.OS === 'android') {
  test('leaves the result count to the live region', async () => {
    await renderGigList();
    await fillField('Search gigs', 'zeppelin');
    await flushUpdates(DEBOUNCE_MS);

    expect(announceMock).not.toHaveBeenCalled();
  });
}
