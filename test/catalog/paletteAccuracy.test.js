import range from 'lodash/range';
import { filterPaints } from '../../src/modules/matching/filterPaints';
import { findPalette } from '../../src/modules/sampling/findPalette';
import { computeChroma } from '../../src/utils/color/chromaAndHue';
import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { createColorFromHex } from '../../src/utils/color/createColor';
import { createRandom } from '../createRandom';
import { createShadedImage, findSphereAt } from '../fixtures/createShadedImage';
import { loadFullCatalogData } from './loadFullCatalog';

const SCENE_COUNT = 40;
const IMAGE_SIZE = 500;
const BACKDROP_HEXES = ['#FAFAF5', '#101014', '#8FA8C8', '#707070', '#D8C4A0'];
const MINIMUM_PAINT_DELTA_E = 22;
const MINIMUM_ACCENT_CHROMA = 55;
const ACCENT_LAYOUT = { x: 0.66, y: 0.3, radius: 0.018 };
const SPHERE_LAYOUTS = [
  { x: 0.3, y: 0.3, radius: 0.18 },
  { x: 0.66, y: 0.34, radius: 0.22 },
  { x: 0.36, y: 0.68, radius: 0.21 },
  { x: 0.72, y: 0.72, radius: 0.12 },
  ACCENT_LAYOUT,
];

/** Paints the spheres in arbitrary catalog colors that differ from each other and the backdrop. */
function createScene(paints, random) {
  const backdropHex = random.pickItem(BACKDROP_HEXES);
  const usedLabs = [createColorFromHex(backdropHex).lab];
  const spheres = SPHERE_LAYOUTS.map(layout => {
    const candidates = paints.filter(
      ({ lab }) =>
        usedLabs.every(usedLab => computeDeltaE(lab, usedLab) > MINIMUM_PAINT_DELTA_E) &&
        (layout !== ACCENT_LAYOUT || computeChroma(lab) > MINIMUM_ACCENT_CHROMA),
    );
    const { hex, lab } = random.pickItem(candidates);
    usedLabs.push(lab);
    return { ...layout, hex };
  });
  return { size: IMAGE_SIZE, backdropHex, spheres, noise: random.getInteger(2, 12) };
}

test('findPalette pins 95% of the paints of arbitrary scenes, with under 5% surplus pins', async () => {
  const paints = filterPaints(loadFullCatalogData().paints, { brandIds: ['vallejo'] });
  const random = createRandom(77);
  const scenes = range(SCENE_COUNT).map(() => createScene(paints, random));
  const pinnedSpheres = [];

  for (const scene of scenes) {
    const pins = await findPalette(createShadedImage(scene));
    pinnedSpheres.push(
      ...pins.map(({ x, y }) => findSphereAt(scene.spheres, x / IMAGE_SIZE, y / IMAGE_SIZE)),
    );
  }

  const sphereCount = SCENE_COUNT * SPHERE_LAYOUTS.length;
  const foundCount = new Set(pinnedSpheres.filter(Boolean)).size;
  expect(foundCount / sphereCount).toBeGreaterThanOrEqual(0.95);
  expect((pinnedSpheres.length - foundCount) / sphereCount).toBeLessThan(0.05);
});
