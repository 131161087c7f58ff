import { screen, within } from '@testing-library/react-native';
import {
  KHORNE_RED,
  LEADBELCHER,
  MACRAGGE_BLUE,
  MEPHISTON_RED,
  NULN_OIL,
  WHITE_SCAR,
} from '../../../test/fixtures/paints';
import { createProjectContext } from '../../../test/fixtures/projects';
import { renderProject } from '../../../test/projectSteps';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton } from '../../../test/renderApp';
import { getProjectEntries } from '../../modules/projects/projectSelectors';

const DRAFTS = [
  { paint: MEPHISTON_RED, modelPart: 'Shield', label: 'base', sample: KHORNE_RED, deltaE: 9 },
  { paint: NULN_OIL, modelPart: 'Shield', label: 'shade' },
  { paint: MACRAGGE_BLUE, modelPart: 'Armour' },
];

async function renderPalette() {
  const context = await createProjectContext({ drafts: DRAFTS });
  context.stores.inventory.getState().addPaint(NULN_OIL);
  async function readEntries() {
    return getProjectEntries(
      await readStoredState(context.services, 'projects'),
      context.project.id,
    );
  }
  return { ...context, readEntries, user: await renderProject(context) };
}

function createPinnedDraft({ photos }) {
  return {
    paint: WHITE_SCAR,
    sample: WHITE_SCAR,
    photoId: photos[0].id,
    samplePoint: { x: 0.5, y: 0.5 },
  };
}

async function selectPaint(user, { name }) {
  await user.paste(await screen.findByRole('searchbox'), name);
  await pressButton(user, new RegExp(name));
}

test('each entry shows whether its paint is owned', async () => {
  await renderPalette();

  expect(screen.getByRole('button', { name: /Nuln Oil/ })).toHaveTextContent(/owned ×1/);
  expect(screen.getByRole('button', { name: /Macragge Blue/ })).toHaveTextContent(/to buy/);
});

test('one tap puts the unowned paints on the shopping list', async () => {
  const { user, services } = await renderPalette();

  await pressButton(user, 'Add 2 paints to shopping list');

  expect((await readStoredState(services, 'shopping')).items).toMatchObject([
    { paintId: MEPHISTON_RED.id },
    { paintId: MACRAGGE_BLUE.id },
  ]);
});

test('a paint found by search joins the model part with a suggested label', async () => {
  const { user, readEntries } = await renderPalette();
  await pressButton(user, 'Add paint to Armour');
  await selectPaint(user, LEADBELCHER);
  await user.press(await screen.findByRole('radio', { name: 'highlight' }));

  await pressButton(user, 'Add to palette');

  expect((await readEntries()).at(-1)).toMatchObject({
    paintId: LEADBELCHER.id,
    modelPart: 'Armour',
    label: 'highlight',
  });
});

test('a label can be typed', async () => {
  const { user, readEntries } = await renderPalette();
  await pressButton(user, /Mephiston Red/);
  await pressButton(user, 'Edit label and model part');
  await pressButton(user, 'Your own label');
  await user.paste(screen.getByDisplayValue('base'), 'drybrush');

  await pressButton(user, 'Save');

  expect((await readEntries())[0].label).toBe('drybrush');
});

test('Move down reorders an entry without a drag', async () => {
  const { user, readEntries } = await renderPalette();
  await pressButton(user, /Mephiston Red/);

  await pressButton(user, 'Move down');

  expect((await readEntries()).map(entry => entry.label)).toEqual(['shade', 'base', '']);
});

test('moving a model part renumbers it', async () => {
  const { user } = await renderPalette();
  await pressButton(user, '2. Armour');

  await pressButton(user, 'Move up');

  expect(await screen.findByRole('button', { name: '1. Armour' })).toBeOnTheScreen();
});

test('a swapped paint shows its recomputed ΔE', async () => {
  const { user } = await renderPalette();
  await pressButton(user, /Mephiston Red/);
  await pressButton(user, 'Swap paint');

  await pressButton(user, /Khorne Red/);

  expect(await screen.findByText('base · ΔE 0.00')).toBeOnTheScreen();
});

test('Undo restores a removed entry at its index', async () => {
  const { user, readEntries } = await renderPalette();
  const entriesBefore = await readEntries();
  await pressButton(user, /Mephiston Red/);
  await pressButton(user, 'Remove from palette');
  expect(await readEntries()).toHaveLength(2);

  await pressButton(user, 'Undo');

  expect(await readEntries()).toEqual(entriesBefore);
});

test('a mixture lists the parts of each paint', async () => {
  const components = [
    { paint: MACRAGGE_BLUE, partCount: 2 },
    { paint: WHITE_SCAR, partCount: 1 },
  ];
  const drafts = [{ mixture: { components, rgb: MACRAGGE_BLUE.rgb } }];

  await renderProject(await createProjectContext({ drafts }));

  expect(screen.getByText('2 parts Macragge Blue')).toBeOnTheScreen();
  expect(screen.getByText('1 part White Scar')).toBeOnTheScreen();
});

test('an entry shows the brand, line and SKU of its paint', async () => {
  await renderPalette();

  expect(screen.getByRole('button', { name: /Mephiston Red/ })).toHaveTextContent(
    /Citadel · Base.*21-03/,
  );
});

test('a pinned entry without a model part shows the number of its pin', async () => {
  const context = await createProjectContext({ photoCount: 1, drafts: DRAFTS });
  context.stores.projects.getState().addEntries(context.project.id, [createPinnedDraft(context)]);

  await renderProject(context);

  expect(
    within(screen.getByRole('button', { name: /White Scar/ })).getByLabelText('Pin 3'),
  ).toHaveTextContent('3');
});

test('continuing reopens the search and keeps the model part', async () => {
  const { user, readEntries } = await renderPalette();
  await pressButton(user, 'Add paint');
  await selectPaint(user, LEADBELCHER);
  await user.press(await screen.findByRole('radio', { name: 'Weapon' }));

  await pressButton(user, 'Add and search for the next');
  await selectPaint(user, WHITE_SCAR);
  await pressButton(user, 'Add to palette');

  expect((await readEntries()).slice(DRAFTS.length)).toMatchObject([
    { paintId: LEADBELCHER.id, modelPart: 'Weapon' },
    { paintId: WHITE_SCAR.id, modelPart: 'Weapon' },
  ]);
});

test('a label typed for one entry is offered for the others', async () => {
  const drafts = [{ paint: MEPHISTON_RED, label: 'drybrush' }, { paint: NULN_OIL }];
  const user = await renderProject(await createProjectContext({ drafts }));
  await pressButton(user, /Nuln Oil/);

  await pressButton(user, 'Edit label and model part');

  expect(await screen.findByRole('radio', { name: 'drybrush' })).toBeOnTheScreen();
});

test('a paint is marked as owned from its entry', async () => {
  const { user } = await renderPalette();
  await pressButton(user, /Macragge Blue/);

  await pressButton(user, 'I already own it');

  expect(await screen.findByRole('button', { name: /Macragge Blue/ })).toHaveTextContent(
    /owned ×1/,
  );
});

test('swap candidates can be limited to the brand of the entry', async () => {
  const { user } = await renderPalette();
  await pressButton(user, /Mephiston Red/);
  await pressButton(user, 'Swap paint');

  await user.press(await screen.findByRole('radio', { name: 'Same brand' }));

  expect(screen.getByRole('button', { name: /Khorne Red/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Vallejo/ })).toEqual([]);
});

test('Undo restores an entry without a pin if its photo was deleted meanwhile', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  context.stores.projects.getState().addEntries(context.project.id, [createPinnedDraft(context)]);
  const user = await renderProject(context);
  await pressButton(user, /White Scar/);
  await pressButton(user, 'Remove from palette');
  await user.press(await screen.findByRole('tab', { name: 'Photos' }));
  await pressButton(user, 'Delete photo 1');
  await pressButton(user, 'Delete');

  await pressButton(user, 'Undo');

  expect((await readStoredState(context.services, 'projects')).entries).toMatchObject([
    { paintId: WHITE_SCAR.id, photoId: null, samplePoint: null },
  ]);
});
