import { matchHex, openRowActions } from '../../../test/browser/support/paintSteps';

const ARMOUR_HEX = '#22519A';
const DEMO = { catalog: 'full', demo: 'standard' };

/** Returns steps that open the results of `hex` and tap the control of each translation. */
function createSteps(hex, ...labelKeys) {
  return async app => {
    await matchHex(app, hex);
    for (const labelKey of labelKeys) {
      await app.tap(app.t(labelKey));
    }
  };
}

async function openTypeMenu(app) {
  await app.tap(new RegExp(`^${app.t('results.filter.paintType')}`));
}

function createMixSteps(hex, expectedTextKey) {
  return async app => {
    await createSteps(hex, 'results.tabs.mix')(app);
    await app.page.getByText(app.t(expectedTextKey)).waitFor();
  };
}

/** Runs in the page. The mix search yields through zero-delay timers, so it stops after one batch. */
function stallZeroDelayTimers() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs) => (delayMs === 0 ? 0 : setTimeout(callback, delayMs));
}

export const scenes = [
  { name: 'matches', options: DEMO, run: createSteps(ARMOUR_HEX) },
  { name: 'long-names', options: { demo: 'longNames' }, run: createSteps('#27458F') },
  {
    name: 'row-actions',
    options: DEMO,
    async run(app) {
      await matchHex(app, ARMOUR_HEX);
      await openRowActions(app, 0);
    },
  },
  {
    name: 'type-menu',
    async run(app) {
      await matchHex(app, ARMOUR_HEX);
      await openTypeMenu(app);
    },
  },
  { name: 'brands', options: DEMO, run: createSteps(ARMOUR_HEX, 'results.filter.moreBrands') },
  {
    name: 'brands-no-results',
    async run(app) {
      await createSteps(ARMOUR_HEX, 'results.filter.moreBrands')(app);
      await app.page.getByRole('searchbox').fill('zzz');
    },
  },
  { name: 'empty-inventory', run: createSteps(ARMOUR_HEX, 'results.filter.ownedOnly') },
  {
    name: 'no-matches',
    options: { catalog: 'full', settings: { favouriteBrandIds: ['reaper'] } },
    async run(app) {
      await matchHex(app, ARMOUR_HEX);
      await openTypeMenu(app);
      await app.tap(new RegExp(`^${app.t('common.paintTypes.contrast')}`));
    },
  },
  { name: 'shades', options: DEMO, run: createSteps(ARMOUR_HEX, 'results.tabs.shades') },
  {
    name: 'shades-unfilled',
    options: DEMO,
    run: createSteps('#B0309A', 'results.tabs.shades', 'results.filter.ownedOnly'),
  },
  { name: 'shades-near-white', options: DEMO, run: createSteps('#F4F0E6', 'results.tabs.shades') },
  { name: 'mix', options: DEMO, run: createMixSteps('#3E7C8A', 'results.mix.introduction') },
  { name: 'mix-too-few-paints', run: createMixSteps(ARMOUR_HEX, 'results.mix.tooFewPaints.title') },
  {
    name: 'mix-already-close',
    options: DEMO,
    run: createMixSteps('#960C09', 'results.mix.alreadyClose.title'),
  },
  {
    name: 'mix-out-of-range',
    async run(app) {
      await matchHex(app, '#000000');
      for (const rowIndex of [0, 1]) {
        await openRowActions(app, rowIndex);
        await app.tap(app.t('results.actions.addToInventory'));
        await app.waitUntilIdle();
      }
      await app.tap(app.t('common.close'));
      await createMixSteps('#F0C020', 'results.mix.outOfRange.title')(app);
    },
  },
  {
    name: 'mix-searching',
    options: DEMO,
    async run(app) {
      await matchHex(app, ARMOUR_HEX);
      await app.page.evaluate(stallZeroDelayTimers);
      await app.tap(app.t('results.tabs.mix'));
      await app.page.getByRole('progressbar').waitFor();
    },
  },
];
