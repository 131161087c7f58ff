import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  MECHRITE_RED,
  NULN_OIL,
  PRO_ACRYL_COAL_BLACK,
  WHITE_SCAR,
} from '../../../../test/fixtures/paints';
import { expectEveryMatchRow, getMatchRows, renderResults } from '../../../../test/resultsSteps';

const BLUE = '#22519A';

function getChip(name) {
  return screen.getByRole('checkbox', { name });
}

test('a long press on a brand selects that brand alone', async () => {
  const { user } = await renderResults(BLUE);

  await user.longPress(getChip('Army Painter'));

  expectEveryMatchRow(/Army Painter · /);
});

test('deselecting the last brand selects All', async () => {
  const { press } = await renderResults(BLUE, ({ settings }) =>
    settings.updateSettings({ favouriteBrandIds: ['vallejo'] }),
  );

  await press('Vallejo', 'checkbox');

  expect(getChip('All')).toBeChecked();
});

test('"Only" in More brands selects one brand and gives it a chip', async () => {
  const { press } = await renderResults(BLUE);

  await press('More brands…');
  await press('Only Pro Acryl');

  expect(getChip('Pro Acryl')).toBeChecked();
  expectEveryMatchRow(/Pro Acryl/);
});

test('a brand checked in More brands joins the selected brands', async () => {
  const { press } = await renderResults(BLUE);

  await press('More brands…');
  await press('Pro Acryl', 'checkbox');
  await press('Done');

  expect(getChip('Pro Acryl')).toBeChecked();
  expect(getChip('Citadel')).toBeChecked();
});

test('Reset in More brands restores the favourites', async () => {
  const { press } = await renderResults(BLUE);
  await press('All', 'checkbox');

  await press('More brands…');
  await press('Reset');

  expect(getChip('Citadel')).toBeChecked();
});

test('the search in More brands narrows the list', async () => {
  const { press } = await renderResults(BLUE);
  await press('More brands…');

  fireEvent.changeText(screen.getByRole('searchbox'), 'army');

  expect(screen.getByRole('checkbox')).toHaveTextContent('Army Painter');
});

test('Owned only lists paints of any brand with a quantity above 0', async () => {
  const { press } = await renderResults(BLUE, ({ inventory }) => {
    inventory.addPaint(PRO_ACRYL_COAL_BLACK, 2);
    inventory.setQuantity(WHITE_SCAR, 0);
  });

  await press('Owned only', 'checkbox');

  expectEveryMatchRow(/Coal Black.*owned ×2/);
});

test('the type menu changes which paints are ranked', async () => {
  const { press } = await renderResults(NULN_OIL.hex);

  await press('Paint type: Opaque');
  await press(/^Wash/, 'radio');

  expect(getMatchRows()[0]).toHaveTextContent(/Nuln Oil/);
});

test('Hide discontinued removes the tagged paints', async () => {
  const { press } = await renderResults(MECHRITE_RED.hex);
  expect(within(getMatchRows()[0]).getByText('Discontinued')).toBeOnTheScreen();

  await press('Paint type: Opaque');
  await press(/^Hide discontinued/, 'switch');
  await press('Close');

  expectEveryMatchRow(/^(?!.*Discontinued)/);
});

test('Hide discontinued is stored as a setting', async () => {
  const { press, readStoredState } = await renderResults(BLUE);

  await press('Paint type: Opaque');
  await press(/^Hide discontinued/, 'switch');

  expect(await readStoredState('settings')).toMatchObject({ isDiscontinuedHidden: true });
});

test('a custom paint passes the preselected favourites', async () => {
  await renderResults(BLUE, ({ catalogOverrides }) =>
    catalogOverrides.addCustomPaint({
      brandName: 'Mine',
      name: 'Sea',
      paintType: 'opaque',
      hex: BLUE,
    }),
  );

  expect(getMatchRows()[0]).toHaveTextContent(/Sea.*Custom/);
});
