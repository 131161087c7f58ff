import { createEntries } from '../../../test/fixtures/projects';
import { createColorFromHex } from '../../utils/color/createColor';
import { getPhotoPins, groupEntries } from './paletteGroups';

const SAMPLE = createColorFromHex('#22519A');

test('model parts are numbered by first appearance, and unassigned entries come last', () => {
  const entries = createEntries([{}, { modelPart: 'Shield' }, { modelPart: 'Armour' }]);

  expect(groupEntries(entries)).toMatchObject([
    { modelPart: 'Shield', number: 1 },
    { modelPart: 'Armour', number: 2 },
    { modelPart: '', number: null },
  ]);
});

test('model parts that differ only in case form one group', () => {
  const entries = createEntries([{ modelPart: 'Armour' }, { modelPart: 'armour' }]);

  expect(groupEntries(entries)).toMatchObject([{ modelPart: 'Armour', entries }]);
});

test('entries sampled at one point share a pin with the number of their model part', () => {
  const sampled = { sample: SAMPLE, photoId: 'front', samplePoint: { x: 0.25, y: 0.5 } };
  const entries = createEntries([
    { modelPart: 'Shield' },
    { modelPart: 'Armour', ...sampled },
    { modelPart: 'Armour', ...sampled },
  ]);

  expect(getPhotoPins(groupEntries(entries), 'front')).toMatchObject([
    { number: 2, hex: '#22519A', x: 0.25, y: 0.5 },
  ]);
});

test('a photo has no pin for an entry sampled on another photo', () => {
  const entries = createEntries([{ sample: SAMPLE, photoId: 'back', samplePoint: { x: 0, y: 0 } }]);

  expect(getPhotoPins(groupEntries(entries), 'front')).toEqual([]);
});

test('points without a model part are numbered after the last model part', () => {
  const sampled = { sample: SAMPLE, photoId: 'front' };
  const entries = createEntries([
    { ...sampled, samplePoint: { x: 0.25, y: 0.5 } },
    { modelPart: 'Shield' },
    { ...sampled, samplePoint: { x: 0.75, y: 0.5 } },
  ]);

  expect(getPhotoPins(groupEntries(entries), 'front')).toMatchObject([
    { number: 2, x: 0.25 },
    { number: 3, x: 0.75 },
  ]);
});
