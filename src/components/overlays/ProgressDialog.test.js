import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ProgressDialog } from './ProgressDialog';

test('its content does not grow, which in Yoga would stretch the dialog', () => {
  render(<ProgressDialog message="Saving" />);

  const growingViews = screen.root.findAll(
    element => StyleSheet.flatten(element.props.style)?.flexGrow > 0,
  );

  expect(growingViews).toHaveLength(0);
});
