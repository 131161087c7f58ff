import { addPhoto } from '../../src/modules/projects/addPhoto';
import { findCategoryByName } from '../../src/modules/projects/category';
import { samplePixels } from '../../src/modules/sampling/samplePixels';
import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { createColorFromRgb } from '../../src/utils/color/createColor';
import { waitForNextTask } from '../../src/utils/waitForNextTask';
import { loadSamplePhoto } from '../samplePhotos';
import { writeTemporaryFile } from '../services/writeTemporaryFile';
import { DEMO_PROJECTS } from './demoProjects';
import { findCitadelPaint } from './findCitadelPaint';

const SAMPLE_SIZE = 5;

async function addSamplePhoto({ stores, services }, projectId, photoName) {
  const { files, imageDecoder } = services;
  const sourcePath = await writeTemporaryFile(files, 'demo.jpg', await loadSamplePhoto(photoName));
  const image = await imageDecoder.decodeImage(sourcePath);
  const { id } = await addPhoto({ stores, files }, projectId, { image });
  return { id, image };
}

function sampleEntryColor({ id, image }, samplePoint, paint) {
  const pixel = {
    x: Math.floor(samplePoint.x * image.width),
    y: Math.floor(samplePoint.y * image.height),
  };
  const sample = createColorFromRgb(samplePixels(image, pixel, SAMPLE_SIZE));
  return { photoId: id, samplePoint, sample, deltaE: computeDeltaE(sample.lab, paint.lab) };
}

async function seedProject(app, { categoryKey, photoName, palette, ...fields }) {
  const { stores, catalog, i18n } = app;
  const { createProject, addEntries } = stores.projects.getState();
  const categoryName = i18n.t(`projects.defaultCategories.${categoryKey}`);
  const category = findCategoryByName(stores.categories.getState().categories, categoryName);
  const project = createProject({ ...fields, categoryId: category.id });
  const photo = photoName && (await addSamplePhoto(app, project.id, photoName));

  const drafts = palette.map(([modelPart, label, paintName, samplePoint]) => {
    const paint = findCitadelPaint(catalog, paintName);
    return {
      paint,
      modelPart,
      label,
      ...(samplePoint && sampleEntryColor(photo, samplePoint, paint)),
    };
  });
  addEntries(project.id, drafts);
}

export async function seedProjects(app) {
  for (const project of DEMO_PROJECTS) {
    await seedProject(app, project);
    // Projects are listed by update time, which must differ.
    await waitForNextTask();
  }
}
