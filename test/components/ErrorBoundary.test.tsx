import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/components/feedback/ErrorBoundary';
import { pressButton } from '../support/interactions';

test('Try again remounts a screen that threw', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed.');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  Content.mockReturnValue(<Text>Gigs</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Gigs')).toBeOnTheScreen();
});
