import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again on Retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn((): string => {
    throw new Error('render failed');
  });
  const Child = () => <Text>{getText()}</Text>;
  render(<Child />, { wrapper: ErrorBoundary });

  getText.mockImplementation(() => 'Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
