/**
 * Reads the query string of app.html:
 * - `catalog`: `full` (default, if it has been built), `sample` or `corrupt`
 * - `demo`: `standard` or `longNames`; loaded only while storage is empty
 * - `settings`: JSON fields of the settings store; applied only while storage is empty
 * - `device`: JSON fields of the simulated device
 * - `fontScale`: the system text size, 1 by default
 * - `stalledMethod`, `failingMethod`: a service method, such as `keyValueStorage.getMany`
 */
export function readLaunchOptions() {
  const parameters = new URLSearchParams(location.search);
  return {
    catalog: parameters.get('catalog') ?? 'full',
    demo: parameters.get('demo'),
    settings: JSON.parse(parameters.get('settings')),
    device: JSON.parse(parameters.get('device')),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    stalledMethod: parameters.get('stalledMethod'),
    failingMethod: parameters.get('failingMethod'),
  };
}
