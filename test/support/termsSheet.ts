import { screen } from '@testing-library/react-native';
import { buildGig, buildPitchedWorkspace } from './builders';
import { fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

export async function openAcceptSheet(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ workspace: buildPitchedWorkspace(), ...options });
  await pressButton(new RegExp(buildGig().title));
  await pressButton('Accept Fern Studio');
  return app;
}

export async function selectRequiredTerms(paymentCondition = 'On completion') {
  await pressButton(/^In 14 days/);
  await pressControl('radio', paymentCondition);
  await pressButton('Bank transfer');
}

export async function addMilestoneRow(title: string, amount: string) {
  await pressButton('Add milestone');
  await fillField('Milestone title', title);
  await fillField('Milestone amount', amount);
}

export function isTermsSheetOpen() {
  return screen.queryByLabelText('Agreed amount') !== null;
}
