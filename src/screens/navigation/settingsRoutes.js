export const settingsTabs = {};

export const settingsRoutes = [];
