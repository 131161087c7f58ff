import daylightUrl from '../test/fixtures/images/knight.jpg';
import warmLampUrl from '../test/fixtures/images/knight-warm-lamp.jpg';

export const SAMPLE_PHOTO_URLS = { daylight: daylightUrl, warmLamp: warmLampUrl };

export async function loadSamplePhoto(name) {
  const response = await fetch(SAMPLE_PHOTO_URLS[name]);
  return new Uint8Array(await response.arrayBuffer());
}
