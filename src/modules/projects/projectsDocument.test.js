import omit from 'lodash/omit';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { parseDocument } from '../storage/parseDocument';
import { createPhotoRecord } from './projectPhoto';
import { projectsDocument } from './projectsDocument';

function parseProjects(data) {
  return parseDocument(projectsDocument, {
    version: 1,
    data: { projects: [], photos: [], entries: [], ...data },
  });
}

test('an entry with neither a paint nor a mixture is dropped alone', () => {
  const [entry] = createEntries([{}]);

  const { data, isDamaged } = parseProjects({ entries: [omit(entry, 'paintId'), entry] });

  expect(data.entries).toEqual([entry]);
  expect(isDamaged).toBe(true);
});

test('a photo whose fileName leaves the photo directory is dropped', () => {
  const photo = createPhotoRecord({ projectId: 'project', width: 4, height: 3 });

  const { data } = parseProjects({ photos: [{ ...photo, fileName: '../other.jpg' }] });

  expect(data.photos).toEqual([]);
});

test('canonicalize replaces a former paint id in entries and in mixtures', () => {
  const formerPaint = { ...MEPHISTON_RED, id: 'former-id' };
  const catalog = { getPaintById: () => MEPHISTON_RED };
  const mixture = { components: [{ paint: formerPaint, partCount: 1 }], rgb: MEPHISTON_RED.rgb };
  const entries = createEntries([{ paint: formerPaint }, { mixture }]);

  expect(projectsDocument.canonicalize({ entries }, catalog).entries).toMatchObject([
    { paintId: MEPHISTON_RED.id },
    { mixture: { components: [{ paintId: MEPHISTON_RED.id }] } },
  ]);
});
