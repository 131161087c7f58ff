export const projectTabs = {};

export const projectRoutes = [];
