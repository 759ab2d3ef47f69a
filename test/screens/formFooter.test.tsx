import { screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';
import { delayWrites } from '../support/slowStorage';

async function openEditorWithSlowStorage(openerLabel: string) {
  const gig = buildGig({ status: 'draft', publishedAt: null });
  const { services } = await openGigDetail(buildWorkspace({ gigs: [gig] }));
  delayWrites(services.storage);
  await pressButton(openerLabel);
}

function getBusyButton() {
  return screen.getByRole('button', { busy: true });
}

test.each(['Save as Draft', 'Publish'])('only %s is busy while it saves a gig', async (label) => {
  await openEditorWithSlowStorage('Edit');
  await fillField('Title', 'Shop sign');
  await pressButton(label);

  expect(getBusyButton()).toHaveAccessibleName(label);
});

test.each(['Save and add another', 'Save'])(
  'only %s is busy while it saves a pitch',
  async (label) => {
    await openEditorWithSlowStorage('Add pitch');
    await fillField('Message', '$450, 2 weeks.\n\nThanks,\nFern Studio');
    await pressButton(label);

    expect(getBusyButton()).toHaveAccessibleName(label);
  },
);

test('a press on the other button during a save does not move the busy state', async () => {
  await openEditorWithSlowStorage('Edit');
  await fillField('Title', 'Shop sign');
  await pressButton('Save as Draft');
  await pressButton('Publish');

  expect(getBusyButton()).toHaveAccessibleName('Save as Draft');
});
