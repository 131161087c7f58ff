import { getPoint } from '../../../test/browser/support/createTouchscreen';

async function tapInInventory(app, ...labelKeys) {
  await app.openTab('inventory');
  for (const labelKey of labelKeys) await app.tap(app.t(labelKey));
}

function searchFor(app, query) {
  return app.page.getByRole('searchbox').last().fill(query);
}

async function openShoppingList(app) {
  await app.openTab('inventory');
  await app.tap(new RegExp(`^${app.t('inventory.toBuy')}`));
}

async function openChecklist(app) {
  await tapInInventory(app, 'inventory.addPaint.title');
  await app.tap(/^Base \D*\d+ \D+ \d+/);
}

const demo = 'standard';

export const scenes = [
  { name: 'empty', run: app => tapInInventory(app) },
  { name: 'list', options: { demo }, run: app => tapInInventory(app) },
  {
    name: 'long-names',
    options: { demo: 'longNames', settings: { inventorySortKey: 'name' } },
    run: app => tapInInventory(app),
  },
  {
    name: 'grid',
    options: { demo, settings: { inventorySortKey: 'color' } },
    run: app => tapInInventory(app, 'inventory.showGrid'),
  },
  {
    name: 'no-results',
    options: { demo },
    async run(app) {
      await tapInInventory(app);
      await searchFor(app, 'squig orange');
    },
  },
  { name: 'menu', options: { demo }, run: app => tapInInventory(app, 'common.moreActions') },
  {
    name: 'swipe',
    options: { demo },
    async run(app) {
      await tapInInventory(app);
      await app.waitUntilIdle();
      const start = await getPoint(app.page.getByText('Abaddon Black'), { x: 0.9, y: 0.5 });
      await app.touch.press(start);
      await app.touch.moveTo({ x: start.x - 130, y: start.y });
    },
  },
  {
    name: 'write-failed',
    options: { demo },
    async run(app) {
      await tapInInventory(app);
      await app.setDeviceState({ isDiskFull: true });
      const label = app.t('inventory.quantityOf', { name: 'Abaddon Black' });
      await app.tap(app.t('common.increase', { label }));
      await app.page.getByText(app.t('common.storage.notSaved')).waitFor();
    },
  },
  {
    name: 'add-lines',
    options: { demo, catalog: 'full' },
    run: app => tapInInventory(app, 'inventory.addPaint.title'),
  },
  {
    name: 'add-search',
    options: { demo },
    async run(app) {
      await tapInInventory(app, 'inventory.addPaint.title');
      await searchFor(app, 'red');
      await app.tap(app.t('inventory.addNamedPaint', { name: 'Mephiston Red' }));
      await app.tap(app.t('inventory.addNamedPaint', { name: 'Khorne Red' }));
    },
  },
  {
    name: 'add-no-results',
    async run(app) {
      await tapInInventory(app, 'inventory.addPaint.title');
      await searchFor(app, 'homemade rust');
    },
  },
  { name: 'checklist', options: { demo, catalog: 'full' }, run: openChecklist },
  {
    name: 'custom-paint',
    options: { demo },
    async run(app) {
      await tapInInventory(app, 'common.moreActions', 'inventory.customPaint.create');
      const getField = name =>
        app.page.getByRole('textbox', { name: app.t(`inventory.customPaint.fields.${name}`) });
      await getField('name').fill('Verdigris Mix');
      await getField('hex').fill('3FA796');
    },
  },
  {
    name: 'custom-paint-errors',
    options: { demo },
    run: app =>
      tapInInventory(app, 'common.moreActions', 'inventory.customPaint.create', 'common.save'),
  },
  { name: 'shopping-list', options: { demo }, run: openShoppingList },
  {
    name: 'shopping-list-bought',
    options: { demo },
    async run(app) {
      await openShoppingList(app);
      await app.tap(app.t('inventory.shopping.bought', { name: 'Moot Green' }));
    },
  },
  {
    name: 'shopping-list-empty',
    async run(app) {
      await openChecklist(app);
      await app.tap(/Abaddon Black/);
      await app.tap(app.t('common.back'));
      await app.tap(app.t('common.back'));
      await openShoppingList(app);
    },
  },
];
