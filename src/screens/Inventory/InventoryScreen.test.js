import { fireEvent, screen } from '@testing-library/react-native';
import { KHORNE_RED, MEPHISTON_RED, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';

function renderThreePaints() {
  return renderInventory(({ inventory }) => {
    inventory.addPaint(MEPHISTON_RED, 1);
    inventory.addPaint(KHORNE_RED, 3);
    inventory.addPaint(VALLEJO_BLACK, 2);
  });
}

function getListedNames() {
  return screen.queryAllByText(/^(\w+ Red|Black)$/).map(text => text.props.children);
}

test('the search field narrows the list', async () => {
  const { user } = await renderThreePaints();

  await user.type(screen.getByRole('searchbox'), '70.950');

  expect(getListedNames()).toEqual(['Black']);
});

test('a search with no results continues in the catalog', async () => {
  const { user, press } = await renderThreePaints();
  await user.type(screen.getByRole('searchbox'), 'nuln');

  await press('Search the catalog');

  expect(await screen.findByRole('button', { name: 'Add Nuln Oil' })).toBeOnTheScreen();
});

test('a brand chip lists only that brand', async () => {
  const { press } = await renderThreePaints();

  await press('Vallejo', 'checkbox');

  expect(getListedNames()).toEqual(['Black']);
});

test('Low lists the items at or below the threshold', async () => {
  const { press } = await renderThreePaints();

  await press('Low', 'checkbox');

  expect(getListedNames()).toEqual(['Mephiston Red']);
});

test('a row stays under Low while its quantity is being raised', async () => {
  const { press } = await renderThreePaints();
  await press('Low', 'checkbox');

  await press('Increase quantity of Mephiston Red');

  expect(getListedNames()).toEqual(['Mephiston Red']);
});

test('the sort order and the layout are stored', async () => {
  const { press, readStoredState } = await renderThreePaints();

  await press('Sort by: Brand');
  await press('Colour', 'radio');
  await press('Show as a colour grid');

  expect(await readStoredState('settings')).toMatchObject({
    inventorySortKey: 'color',
    inventoryLayout: 'grid',
  });
});

test('a quantity lowered below 0 stays at 0 and keeps its row', async () => {
  const { press, expectStoredItems } = await renderInventory(({ inventory }) =>
    inventory.addPaint(MEPHISTON_RED),
  );

  await press('Decrease quantity of Mephiston Red');
  await press('Decrease quantity of Mephiston Red');

  expect(getListedNames()).toEqual(['Mephiston Red']);
  await expectStoredItems([['Mephiston Red', 0]]);
});

test('Delete in the long-press menu can be undone', async () => {
  const { press, expectStoredItems } = await renderInventory(({ inventory }) =>
    inventory.addPaint(KHORNE_RED, 3),
  );
  fireEvent(screen.getByText('Khorne Red'), 'longPress');

  await press('Delete');
  await expectStoredItems([]);
  await press('Undo');

  await expectStoredItems([['Khorne Red', 3]]);
});

test('deleting the last item of the selected brand shows the other brands again', async () => {
  const { press } = await renderThreePaints();
  await press('Vallejo', 'checkbox');

  fireEvent(screen.getByText('Black'), 'accessibilityAction');

  expect(getListedNames().sort()).toEqual(['Khorne Red', 'Mephiston Red']);
});

test('a failed write shows its message and is stored by Retry', async () => {
  const { press, services, expectStoredItems } = await renderInventory(({ inventory }) =>
    inventory.addPaint(KHORNE_RED),
  );
  services.controls.setDeviceState({ isDiskFull: true });

  await press('Increase quantity of Khorne Red');
  expect(await screen.findByText(/aren't saved yet/)).toBeOnTheScreen();
  services.controls.setDeviceState({ isDiskFull: false });
  await press('Retry');

  await expectStoredItems([['Khorne Red', 2]]);
});

test('an owned paint that a chip hides is not reported as missing from the inventory', async () => {
  const { user, press } = await renderThreePaints();
  await press('Vallejo', 'checkbox');

  await user.paste(screen.getByRole('searchbox'), 'khorne');

  expect(screen.getByRole('heading', { name: 'Nothing to show' })).toBeOnTheScreen();
});

test('lowering a quantity to 0 offers the shopping list', async () => {
  const { press, readStoredState } = await renderInventory(({ inventory }) =>
    inventory.addPaint(MEPHISTON_RED),
  );

  await press('Decrease quantity of Mephiston Red');
  await press('Buy more');

  expect((await readStoredState('shopping')).items).toMatchObject([{ paintId: MEPHISTON_RED.id }]);
});
