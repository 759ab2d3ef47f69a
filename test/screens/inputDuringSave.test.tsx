import { screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { failWrites } from '../support/failWrites';
import { fillField, pressButton } from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';
import { renderApp } from '../support/renderApp';
import { delayWrites } from '../support/slowStorage';
import { openAcceptSheet, selectRequiredTerms } from '../support/termsSheet';

async function fillPitchForm() {
  const { services } = await openGigDetail(buildWorkspace({ gigs: [buildGig()] }));
  await pressButton('Add pitch');
  await fillField('Applicant name', 'Fern');
  await fillField('Proposed price', '450');
  await fillField('Proposed days', '14');
  return services;
}

async function startSlowSave() {
  const services = await fillPitchForm();
  delayWrites(services.storage);
  await pressButton('Save');
  return services;
}

describe('during a save', () => {
  test('an editor shows only the text that it saves', async () => {
    await startSlowSave();
    await fillField('Applicant name', 'Fern Studio');

    expect(screen.getByLabelText('Applicant name')).toHaveDisplayValue('Fern');
  });

  test('the terms sheet shows only the text that it saves', async () => {
    const { services } = await openAcceptSheet();
    await selectRequiredTerms();
    delayWrites(services.storage);
    await pressButton('Confirm');
    await fillField('Agreed amount', '4500');

    expect(screen.getByLabelText('Agreed amount')).toHaveDisplayValue('450');
  });

  test('the saved search form shows only the name that it saves', async () => {
    const { services } = await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
    delayWrites(services.storage);
    await pressButton('Saved searches');
    await fillField('Name this search', 'Logos');
    await pressButton('Save search');
    await fillField('Name this search', 'Logos and signs');

    expect(screen.getByLabelText('Name this search')).toHaveDisplayValue('Logos');
  });

  test('an input stays editable, so that Android keeps the keyboard open', async () => {
    await startSlowSave();

    expect(screen.getByLabelText('Applicant name')).toBeEnabled();
  });

  test('a pasted pitch is not reported as filled in', async () => {
    const { clipboard } = await startSlowSave();
    await clipboard.writeText('Write to hello@fern.example');
    await pressButton('Paste a pitch');

    expect(screen.queryByText(/^Filled/)).toBeNull();
  });
});

test('a form accepts input again after a failed save', async () => {
  const { storage } = await fillPitchForm();
  failWrites(storage);
  await pressButton('Save');
  await fillField('Applicant name', 'Fern Studio');

  expect(screen.getByLabelText('Applicant name')).toHaveDisplayValue('Fern Studio');
});
