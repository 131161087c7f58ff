import fs from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * Returns the `scenes` of every file in scenes/, each with the `id` `<file name>/<scene name>`.
 * A scene is `{name, options, run}`: the options of `app.open`, and the steps that reach the state.
 * The environment variable SCENES selects by id prefix: `settings,picker/loupe`.
 */
export function loadScenes() {
  const prefixes = (process.env.SCENES ?? '').split(',');
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .map(fileName => path.basename(fileName, '.js'))
    .filter(area => prefixes.some(prefix => area.startsWith(prefix.split('/')[0])))
    .flatMap(area =>
      require(path.join(SCENE_DIRECTORY, area)).scenes.map(scene => ({
        ...scene,
        id: `${area}/${scene.name}`,
      })),
    )
    .filter(scene => prefixes.some(prefix => scene.id.startsWith(prefix)));
}

export async function openScene(app, scene) {
  await app.open(scene.options);
  await scene.run?.(app);
  await app.waitUntilIdle();
}
