import common from './en/common.json';
import inventory from './en/inventory.json';
import picker from './en/picker.json';
import projects from './en/projects.json';
import results from './en/results.json';
import scanning from './en/scanning.json';
import settings from './en/settings.json';
import transfer from './en/transfer.json';

export const en = { common, inventory, picker, projects, results, scanning, settings, transfer };
