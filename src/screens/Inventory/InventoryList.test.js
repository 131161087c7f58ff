import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';
import { PaintRow } from '../../components/PaintRow';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';

// The real component, wrapped so that its renders can be counted.
jest.mock('../../components/PaintRow', () => ({
  PaintRow: jest.fn(jest.requireActual('../../components/PaintRow').PaintRow),
}));

const PAINTS = times(3000, index => ({
  ...MEPHISTON_RED,
  id: `paint-${index}`,
  name: `Paint ${index}`,
}));

function renderLargeInventory() {
  return renderInventory(({ inventory }) => inventory.addPaints(PAINTS));
}

test('of 3,000 items only about a screenful is mounted', async () => {
  await renderLargeInventory();

  expect(screen.getByText('3000 paints')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Paint \d+$/).length).toBeLessThan(40);
});

test('with 3,000 items a stepper tap re-renders one row', async () => {
  const { press } = await renderLargeInventory();
  PaintRow.mockClear();

  await press('Increase quantity of Paint 1');

  expect(PaintRow.mock.calls.map(([props]) => props.paint.name)).toEqual(['Paint 1']);
});

test('50 rapid taps store the final quantity', async () => {
  const { readStoredState } = await renderLargeInventory();
  const increaseButton = screen.getByRole('button', { name: 'Increase quantity of Paint 1' });

  times(50, () => fireEvent.press(increaseButton));

  await waitFor(
    async () => expect(getOwnedQuantity(await readStoredState('inventory'), 'paint-1')).toBe(51),
    { timeout: 20000 },
  );
});
