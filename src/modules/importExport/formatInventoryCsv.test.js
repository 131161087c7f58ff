import fc from 'fast-check';
import identity from 'lodash/identity';
import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { createTestStores } from '../../../test/createTestStores';
import { importText } from '../../../test/fixtures/importText';
import { simulateSpreadsheetSave } from '../../../test/fixtures/paintLists';
import { VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { fillStores, getCurrentCatalog, userDataArbitrary } from '../../../test/fixtures/userData';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { createInventoryItem } from '../inventory/inventoryItem';
import { formatInventoryCsv, getCsvDelimiter } from './formatInventoryCsv';

async function formatBlackPot(note) {
  const { catalog } = await createTestStores();
  return formatInventoryCsv(catalog, [
    { ...createInventoryItem(VALLEJO_BLACK), quantity: 3, note },
  ]);
}

function listItems({ stores }) {
  const { items } = stores.inventory.getState();
  return sortBy(items, 'paintId').map(({ id, createdAt, updatedAt, ...item }) => item);
}

test('the file has a byte order mark, paintRack columns first and a SKU kept as text', async () => {
  expect(await formatBlackPot('añadir')).toBe(
    '\uFEFFBrand,SKU,Paint Name,Paint Class,Size,Count,Colour,Type,Note,Paintloupe ID\r\n' +
      `Vallejo,"70.950\t",Black,Model Color,,3,${VALLEJO_BLACK.hex},opaque,añadir,${VALLEJO_BLACK.id}\r\n`,
  );
});

test.each(['=SUM(A1)', '+ thinner', '- dry', '@home', '\t=A1', '=A1\nsecond line'])(
  'the note %j is not written as a formula',
  async note => {
    const { data } = Papa.parse(await formatBlackPot(note), { header: true, delimiter: ',' });

    expect(data[0].Note).toBe(`'${note}`);
  },
);

test.each([
  ['en-GB', ','],
  ['es-ES', ';'],
  ['es-MX', ','],
])('the delimiter for %s is "%s"', (languageTag, delimiter) => {
  expect(getCsvDelimiter(languageTag)).toBe(delimiter);
});

test.each([
  ['with commas', ',', identity],
  ['with semicolons', ';', identity],
  ['saved again by a spreadsheet', ',', simulateSpreadsheetSave],
])('an export %s restores the same inventory', async (_, delimiter, transformText) => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async userData => {
      const source = await createTestStores();
      const target = await createTestStores();
      await fillStores(source, { ...userData, projects: [] });
      const { items } = source.stores.inventory.getState();
      const text = formatInventoryCsv(getCurrentCatalog(source), items, delimiter);

      await importText(target, transformText(text));

      expect(listItems(target)).toEqual(listItems(source));
    }),
    PROPERTY_OPTIONS,
  );
});
