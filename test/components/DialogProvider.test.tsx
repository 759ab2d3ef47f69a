import { act, renderHook } from '@testing-library/react-native';
import { useDialogs } from '../../src/components/dialogs/DialogContext';
import UiProvider from '../../src/components/UiProvider';

const CONFIRMATION = { title: 'Delete this gig?', message: '', confirmLabel: 'Delete' };

test('a confirmation resolves to false when another one replaces it', async () => {
  const { result } = renderHook(useDialogs, {
    wrapper: ({ children }) => <UiProvider locale="en-US">{children}</UiProvider>,
  });
  const { requestConfirmation } = result.current;
  const onAnswer = jest.fn();
  await act(async () => void requestConfirmation(CONFIRMATION).then(onAnswer));
  await act(async () => void requestConfirmation({ ...CONFIRMATION, title: 'Import this file?' }));

  expect(onAnswer).toHaveBeenCalledWith(false);
});
