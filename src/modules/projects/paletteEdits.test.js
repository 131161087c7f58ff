import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { createEntries } from '../../../test/fixtures/projects';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import {
  moveEntry,
  moveModelPart,
  removeEntry,
  renameModelPart,
  restoreEntry,
  updateEntryFields,
} from './paletteEdits';
import { groupEntries } from './paletteGroups';

const ENTRIES = createEntries([
  { modelPart: 'Armour', label: 'a' },
  { modelPart: 'Armour', label: 'b' },
  { modelPart: 'Shield', label: 'c' },
]);

const entriesArbitrary = fc
  .array(fc.record({ modelPart: fc.constantFrom('', 'Armour', 'armour', 'Shield') }), {
    minLength: 1,
  })
  .map(createEntries);

function describeGroups(entries) {
  return groupEntries(entries).map(
    group => `${group.modelPart}:${group.entries.map(entry => entry.label).join('')}`,
  );
}

test('moveEntry reorders within the model part', () => {
  expect(describeGroups(moveEntry(ENTRIES, ENTRIES[0].id, 1))).toEqual(['Armour:ba', 'Shield:c']);
});

test('moveModelPart moves all entries of the part', () => {
  expect(describeGroups(moveModelPart(ENTRIES, 1, 0))).toEqual(['Shield:c', 'Armour:ab']);
});

test('an entry that changes its model part becomes the last of that part', () => {
  const entries = updateEntryFields(ENTRIES, ENTRIES[0].id, { label: 'a', modelPart: 'Shield' });

  expect(describeGroups(entries)).toEqual(['Armour:b', 'Shield:ca']);
});

test('an entry that changes only its label keeps its index', () => {
  const entries = updateEntryFields(ENTRIES, ENTRIES[0].id, { label: 'x', modelPart: 'Armour' });

  expect(describeGroups(entries)).toEqual(['Armour:xb', 'Shield:c']);
});

test('renaming a model part to an existing name merges the two', () => {
  expect(describeGroups(renameModelPart(ENTRIES, 'Shield', 'Armour'))).toEqual(['Armour:abc']);
});

test('restoreEntry reverts removeEntry', () => {
  fc.assert(
    fc.property(entriesArbitrary, fc.nat(), (entries, seed) => {
      const entry = entries[seed % entries.length];

      expect(restoreEntry(removeEntry(entries, entry.id), entry)).toEqual(entries);
    }),
    PROPERTY_OPTIONS,
  );
});

test('moveEntry keeps every entry for any target index', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      fc.nat(),
      fc.integer({ min: -2, max: 15 }),
      (entries, seed, toIndex) => {
        const movedEntries = moveEntry(entries, entries[seed % entries.length].id, toIndex);

        expect(sortBy(movedEntries, 'sortOrder')).toEqual(entries);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
