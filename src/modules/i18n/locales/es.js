import common from './es/common.json';
import inventory from './es/inventory.json';
import picker from './es/picker.json';
import projects from './es/projects.json';
import results from './es/results.json';
import scanning from './es/scanning.json';
import settings from './es/settings.json';
import transfer from './es/transfer.json';

export const es = { common, inventory, picker, projects, results, scanning, settings, transfer };
