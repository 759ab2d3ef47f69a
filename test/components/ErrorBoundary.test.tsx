import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import ErrorBoundary from '../../src/components/feedback/ErrorBoundary';
import { pressButton } from '../support/interactions';

function renderThrowingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed.');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return Content;
}

test('announces the error to screen readers', () => {
  renderThrowingContent();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Something went wrong');
});

test('Try again remounts a screen that threw', async () => {
  const Content = renderThrowingContent();

  Content.mockReturnValue(<Text>Gigs</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Gigs')).toBeOnTheScreen();
});
