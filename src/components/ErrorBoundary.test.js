import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('a render error shows the fallback, and retry renders the children again', async () => {
  const getMessage = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getMessage()}</Text>;
  // React logs every error that a boundary catches.
  console.error.mockImplementationOnce(() => {});
  render(
    <ErrorBoundary renderFallback={retry => <Button label="Retry" onPress={retry} />}>
      <Content />
    </ErrorBoundary>,
  );
  getMessage.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
