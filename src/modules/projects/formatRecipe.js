import { resolvePaintReference } from '../catalog/paintReference';
import { groupEntries } from './paletteGroups';

function formatPaint(catalog, reference) {
  const { name, brandName, line, sku } = resolvePaintReference(catalog, reference);
  const details = [brandName, line, sku].filter(Boolean).join(' ');
  return details ? `${name} (${details})` : name;
}

function formatEntry(entry, { catalog, translate }) {
  const paints = entry.mixture
    ? entry.mixture.components
        .map(
          component =>
            `${translate('projects.palette.partCount', { count: component.partCount })} ${formatPaint(catalog, component)}`,
        )
        .join(' + ')
    : formatPaint(catalog, entry);
  return entry.label ? `- ${entry.label}: ${paints}` : `- ${paints}`;
}

/** Returns a project's name, palette and notes as plain text for a message or a forum post. */
export function formatRecipe(project, entries, { catalog, translate }) {
  const groups = groupEntries(entries);
  const sections = groups.map(group => {
    const lines = group.entries.map(entry => formatEntry(entry, { catalog, translate }));
    if (group.number !== null) {
      lines.unshift(`${group.number}. ${group.modelPart}`);
    } else if (groups.length > 1) {
      lines.unshift(translate('projects.palette.otherPaints'));
    }
    return lines.join('\n');
  });
  return [project.name, ...sections, project.notes.trim()].filter(Boolean).join('\n\n');
}
