import { render, screen } from '@testing-library/react-native';
import ModalDialog from '../../src/components/dialogs/ModalDialog';
import UiProvider from '../../src/components/UiProvider';
import { flushUpdates } from '../support/interactions';

test('only the top dialog is exposed to screen readers', async () => {
  render(
    <UiProvider locale="en-US">
      <ModalDialog title="Filters" onDismiss={jest.fn()}>
        <ModalDialog title="Currency" onDismiss={jest.fn()}>
          {null}
        </ModalDialog>
      </ModalDialog>
    </UiProvider>,
  );
  await flushUpdates();

  expect(screen.getByRole('heading')).toHaveTextContent('Currency');
});
