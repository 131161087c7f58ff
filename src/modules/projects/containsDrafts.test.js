import { KHORNE_RED, MACRAGGE_BLUE } from '../../../test/fixtures/paints';
import { createProjectContext } from '../../../test/fixtures/projects';
import { containsDrafts } from './containsDrafts';

const DRAFT = { paint: MACRAGGE_BLUE, sample: MACRAGGE_BLUE, samplePoint: { x: 0.5, y: 0.25 } };

test.each([
  ['a stored draft', [DRAFT], true],
  ['the same paint at another point', [{ ...DRAFT, samplePoint: { x: 0, y: 0 } }], false],
  ['a stored draft together with a new one', [DRAFT, { paint: KHORNE_RED }], false],
])('containsDrafts for %s', async (_, drafts, expected) => {
  const { stores, project, photos } = await createProjectContext({ photoCount: 1 });
  stores.projects.getState().addEntries(project.id, [{ ...DRAFT, photoId: photos[0].id }]);

  expect(containsDrafts(stores.projects.getState(), photos[0], drafts)).toBe(expected);
});
