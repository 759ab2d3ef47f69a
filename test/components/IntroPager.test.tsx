import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import IntroPager from '../../src/components/onboarding/IntroPager';
import { sizes } from '../../src/theme/tokens';

const PAGE_WIDTH = Math.min(Dimensions.get('window').width, sizes.contentMaxWidth);

test('enables swiping on a phone', () => {
  render(<IntroPager pageIndex={0} onPageChange={jest.fn()} />);

  expect(screen.root).toHaveProp('scrollEnabled', true);
});

test('reports the page on which a swipe ends', () => {
  const onPageChange = jest.fn();
  render(<IntroPager pageIndex={0} onPageChange={onPageChange} />);

  fireEvent(screen.root, 'momentumScrollEnd', {
    nativeEvent: { contentOffset: { x: 2 * PAGE_WIDTH - 0.5 } },
  });

  expect(onPageChange).toHaveBeenCalledWith(2);
});
