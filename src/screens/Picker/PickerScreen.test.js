import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { MECHRITE_RED } from '../../../test/fixtures/paints';
import { layOutPhoto, openGalleryPhoto, tapPhoto } from '../../../test/pickerSteps';
import { renderApp } from '../../../test/renderApp';

const LAMP_PHOTO = { bandHexes: ['#EDBE67', '#80401A'] };
const PAPER_POINT = { x: 100 };
const MODEL_POINT = { x: 300 };

async function renderPhoto(image) {
  const app = await renderApp({ tab: 'Picker' });
  await openGalleryPhoto(app, image);
  return app;
}

function findSampleHeading(hex) {
  return screen.findByRole('heading', { name: hex });
}

describe('sources', () => {
  test('a typed hex code shows its results', async () => {
    const app = await renderApp({ tab: 'Picker' });

    await app.user.type(screen.getByLabelText('Hex code'), '22519a', { submitEditing: true });

    expect(await findSampleHeading('#22519A')).toBeOnTheScreen();
  });

  test('an invalid hex code is explained', async () => {
    const app = await renderApp({ tab: 'Picker' });

    await app.user.type(screen.getByLabelText('Hex code'), '22519g', { submitEditing: true });

    expect(screen.getByText(/Use 6 digits or letters/)).toBeOnTheScreen();
  });

  test('a camera photo can be sampled', async () => {
    const app = await renderApp({ tab: 'Picker' });
    app.services.controls.queueCameraImage({ hex: '#22519A' });
    await app.press('Camera');
    await app.user.press(await screen.findByRole('button', { name: 'Take photo' }));
    await layOutPhoto();

    await tapPhoto();

    expect(await findSampleHeading('#22519A')).toBeOnTheScreen();
  });

  test('a corrupt file is explained, and another can be picked', async () => {
    const app = await renderApp({ tab: 'Picker' });
    app.services.controls.queueGalleryFile('not an image');
    app.services.controls.queueGalleryImage({ hex: '#22519A' });

    await app.press('Gallery');

    expect(await screen.findByText(/damaged or isn't a picture/)).toBeOnTheScreen();
    await app.press('Try another photo');
    expect(await screen.findByTestId('photoStage')).toBeOnTheScreen();
  });

  test('a denied photo library offers the system settings', async () => {
    const app = await renderApp({ tab: 'Picker' });
    app.services.controls.setDeviceState({ isGalleryDenied: true });
    await app.press('Gallery');

    await app.user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(app.services.links.openSettings).toHaveBeenCalled();
  });

  test('closing a photo leaves no temporary file', async () => {
    const app = await renderPhoto({ hex: '#22519A' });
    const { files } = app.services;

    await app.press('Close');

    await waitFor(async () => expect(await files.listFiles(files.temporaryDirectory)).toEqual([]));
  });
});

describe('sampling', () => {
  test('a touch outside the image is ignored', async () => {
    await renderPhoto({ hex: '#22519A', height: 100 });

    await tapPhoto({ y: 10 });

    expect(screen.getByRole('heading', { name: 'Touch a colour' })).toBeOnTheScreen();
  });

  test('changing the sample size samples the same pixel again', async () => {
    const app = await renderPhoto({ bandHexes: ['#000000', '#FFFFFF'] });
    await tapPhoto({ x: 200 });
    await findSampleHeading('#999999');

    await app.press('Sample area: 5×5');

    expect(await findSampleHeading('#FFFFFF')).toBeOnTheScreen();
  });

  test('the sample can be taken and moved without gestures', async () => {
    const app = await renderPhoto({ bandHexes: ['#000000', '#FFFFFF'] });
    await app.press('Fine position', 'switch');

    await app.press('Move left');

    expect(await findSampleHeading('#666666')).toBeOnTheScreen();
  });

  test('Copy puts the hex code on the clipboard', async () => {
    const app = await renderPhoto({ hex: '#22519A' });
    await tapPhoto();

    await app.press('Copy hex code');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith('#22519A');
  });

  test('the lighting hint is shown for the first sample only', async () => {
    await renderPhoto(LAMP_PHOTO);
    await tapPhoto(MODEL_POINT);
    expect(await screen.findByText(/Taken under a lamp/)).toBeOnTheScreen();

    await tapPhoto(PAPER_POINT);

    expect(screen.queryByText(/Taken under a lamp/)).toBeNull();
  });
});

describe('lighting', () => {
  async function renderCorrectedPaper() {
    const app = await renderPhoto(LAMP_PHOTO);
    await app.press('Fix lighting');
    await tapPhoto(PAPER_POINT);
    await tapPhoto(PAPER_POINT);
    return app;
  }

  test('the header shows the color before and after the correction', async () => {
    await renderCorrectedPaper();

    expect(await findSampleHeading('#F1F1F1')).toBeOnTheScreen();
    expect(screen.getByText('Before the fix: #EDBE67')).toBeOnTheScreen();
  });

  test('the lighting hint is not shown for a corrected sample', async () => {
    await renderCorrectedPaper();

    await findSampleHeading('#F1F1F1');

    expect(screen.queryByText(/Taken under a lamp/)).toBeNull();
  });

  test('the correction can be turned off', async () => {
    const app = await renderCorrectedPaper();

    await app.press('Fix lighting');
    await app.press('Turn the fix off');

    expect(await findSampleHeading('#EDBE67')).toBeOnTheScreen();
  });

  test('the selected results tab survives a correction', async () => {
    const app = await renderPhoto(LAMP_PHOTO);
    await tapPhoto(MODEL_POINT);
    await app.press('Shades', 'tab');

    await app.press('Fix lighting');
    await tapPhoto(PAPER_POINT);

    expect(screen.getByRole('tab', { name: 'Shades' })).toBeSelected();
  });

  test('a clipped reference is refused with the reason', async () => {
    const app = await renderPhoto({ hex: '#FFFFFF' });
    await app.press('Fix lighting');

    await tapPhoto();

    expect(screen.getByText(/burnt out/)).toBeOnTheScreen();
  });
});

describe('palette', () => {
  async function renderPalette() {
    const app = await renderPhoto({ bandHexes: ['#9A1115', '#22519A', '#1F7A38'] });
    await app.press('Find palette', 'switch');
    await screen.findByRole('button', { name: 'Add all 3 to project…' });
    return app;
  }

  test('a pin can be removed', async () => {
    const app = await renderPalette();

    await app.press('Remove pin 2');

    expect(screen.getByRole('button', { name: 'Add all 2 to project…' })).toBeOnTheScreen();
  });

  test("a pin's paint can be swapped for another match", async () => {
    const app = await renderPhoto({ hex: MECHRITE_RED.hex });
    await app.press('Find palette', 'switch');
    await app.user.press(await screen.findByText('Mechrite Red'));

    await app.press(/Mephiston Red/);

    expect(await screen.findByRole('button', { name: 'Remove pin 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /ΔE/ })).toHaveTextContent(/Mephiston Red/);
  });

  test('a discontinued match is replaced in one tap', async () => {
    const app = await renderPhoto({ hex: MECHRITE_RED.hex });
    await app.press('Find palette', 'switch');
    await screen.findByText('Mechrite Red');

    await app.press('Replace 1 discontinued paint');

    expect(screen.getByRole('button', { name: /ΔE/ })).not.toHaveTextContent(/Discontinued/);
  });

  test('the Android back button closes the palette and keeps the photo', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPalette();
    const [, handleBack] = addListener.mock.lastCall;

    await act(async () => handleBack());

    expect(screen.getByRole('heading', { name: 'Touch a colour' })).toBeOnTheScreen();
    platform.restore();
  });

  test('all pins are saved to a project in one step', async () => {
    const app = await renderPalette();

    await app.press('Add all 3 to project…');
    await app.user.type(screen.getByLabelText('Project name'), 'Knight');
    await app.press('Create project and add');

    await waitFor(async () => {
      const { projects } = await app.services.keyValueStorage.getMany(['projects']);
      expect(JSON.parse(projects).data.entries).toHaveLength(3);
    });
  });
});
