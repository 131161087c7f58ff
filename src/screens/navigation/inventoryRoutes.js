export const inventoryTabs = {};

export const inventoryRoutes = [];
