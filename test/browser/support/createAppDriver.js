import { createI18n } from '../../../src/modules/i18n/createI18n';
import { createDeviceDriver } from './createDeviceDriver';
import { createTouchscreen } from './createTouchscreen';
import { waitUntilIdle } from './waitUntilIdle';

const START_TIMEOUT_MS = 90_000;
const TAPPABLE_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];

function createAppUrl(options) {
  const parameters = Object.entries(options).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return `/app.html?${new URLSearchParams(parameters)}`;
}

/** Runs in the page. A stalled start-up renders nothing. */
function hasAppStarted() {
  return location.search.includes('stalledMethod')
    ? Boolean(window.preview?.services)
    : Boolean(document.querySelector('#root [role]'));
}

/** Returns the `app` fixture, which drives the preview by touch. */
export async function createAppDriver(page, defaultOptions) {
  const i18n = createI18n('en');

  async function launch(navigate) {
    let rejectWithPageError;
    const pageError = new Promise((_resolve, reject) => (rejectWithPageError = reject));
    page.once('pageerror', rejectWithPageError);
    async function waitForRender() {
      await navigate();
      await page.waitForFunction(hasAppStarted, null, { timeout: START_TIMEOUT_MS });
    }
    await Promise.race([waitForRender(), pageError]);
    page.off('pageerror', rejectWithPageError);
  }

  /**
   * Starts the app, on the sample catalog by default. `theme` and `language` are those of the
   * system; the other options are listed in dev/app/readLaunchOptions.js.
   */
  async function open(options = {}) {
    const {
      theme = 'light',
      language = 'en',
      ...launchOptions
    } = { catalog: 'sample', ...defaultOptions, ...options };
    await i18n.changeLanguage(language);
    await page.emulateMedia({ colorScheme: theme });
    await page.addInitScript(languageTag => {
      Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    }, language);
    await launch(() => page.goto(createAppUrl(launchOptions)));
  }

  /** Locates the visible control whose whole name is the string `name`, or matches that RegExp. */
  function getControl(name, container = page) {
    return TAPPABLE_ROLES.map(role => container.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  /** Taps a locator, or the control of that name. */
  function tap(target) {
    return (target.tap ? target : getControl(target)).tap();
  }

  /** `tabName` is `dashboard`, `picker`, `projects`, `inventory` or `settings`. */
  function openTab(tabName) {
    return tap(i18n.t(`common.tabs.${tabName}`));
  }

  return {
    page,
    t: i18n.t,
    touch: await createTouchscreen(page),
    ...(await createDeviceDriver(page)),
    open,
    relaunch: () => launch(() => page.reload()),
    getControl,
    tap,
    openTab,
    waitUntilIdle: () => waitUntilIdle(page),
  };
}
