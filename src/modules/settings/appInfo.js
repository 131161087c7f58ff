import appConfig from '../../../app.json';
import manifest from '../../../package.json';

export const APP_NAME = appConfig.displayName;
export const APP_VERSION = manifest.version;
export const FEEDBACK_EMAIL = appConfig.feedbackEmail;
