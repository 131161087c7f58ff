import { createProjectContext } from '../../../test/fixtures/projects';
import { convertCustomRecordToPaint } from '../catalog/customPaint';
import { getEntryPaintReferences } from '../projects/paletteEntry';
import { deleteCustomPaint } from './customPaintActions';

test('palettes keep the last name and color of a deleted custom paint', async () => {
  const { stores, project } = await createProjectContext();
  const record = stores.catalogOverrides
    .getState()
    .addCustomPaint({ brandName: 'Home', name: 'Moss', paintType: 'opaque', hex: '#335522' });
  const paint = convertCustomRecordToPaint(record, []);
  const mixture = { components: [{ paint, partCount: 1 }], rgb: paint.rgb };
  stores.projects.getState().addEntries(project.id, [{ paint }, { mixture }]);
  const changes = { name: 'Dark moss', hex: '#223311' };

  deleteCustomPaint(stores, { ...paint, ...changes });

  expect(stores.projects.getState().entries.flatMap(getEntryPaintReferences)).toMatchObject([
    { paintSnapshot: changes },
    { paintSnapshot: changes },
  ]);
});
