import { screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { openGigDetail, pressGigMenuItem } from '../support/openGigDetail';
import { renderApp } from '../support/renderApp';

/** Rules call `createId`, so the first rule that creates a record throws. */
function mockCreateId() {
  let idCount = 0;
  return jest
    .fn(() => `id-${++idCount}`)
    .mockImplementationOnce(() => {
      throw new Error('createId failed.');
    });
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

describe('a form whose rule throws', () => {
  async function submitNewGig() {
    const app = await renderApp({ createId: mockCreateId() });
    await pressButton('New gig');
    await fillField('Title', 'Shop sign');
    await pressButton('Save as Draft');
    return app;
  }

  test('shows an error', async () => {
    await submitNewGig();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
  });

  test('can be submitted again', async () => {
    const { readWorkspace } = await submitNewGig();
    await pressButton('Save as Draft');

    expect((await readWorkspace()).gigs).toMatchObject([{ title: 'Shop sign' }]);
  });
});

test('an action whose rule throws can be repeated', async () => {
  const { readWorkspace } = await openGigDetail(buildWorkspace({ gigs: [buildGig()] }), {
    createId: mockCreateId(),
  });
  await pressGigMenuItem('Duplicate as draft');
  await pressGigMenuItem('Duplicate as draft');

  expect((await readWorkspace()).gigs).toHaveLength(2);
});
