import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { sortBySortOrder } from './sortOrder';

const NO_RECORDS = [];

const indexByProjectId = memoizeByReference(
  records => new Map(Object.entries(groupBy(records, 'projectId'))),
);
const sortEntries = memoizeByReference(sortBySortOrder);

function getProjectRecords(records, projectId) {
  return indexByProjectId(records).get(projectId) ?? NO_RECORDS;
}

export function getProject(state, projectId) {
  return state.projects.find(project => project.id === projectId) ?? null;
}

export function getPhoto(state, photoId) {
  return state.photos.find(photo => photo.id === photoId) ?? null;
}

/** Returns the photos of a project, oldest first. The array is stable while `photos` is. */
export function getProjectPhotos(state, projectId) {
  return getProjectRecords(state.photos, projectId);
}

/** Returns the entries of a project in palette order. The array is stable while `entries` is. */
export function getProjectEntries(state, projectId) {
  return sortEntries(getProjectRecords(state.entries, projectId));
}

/** Returns the matching projects, most recently updated first. A null criterion matches all. */
export function filterProjects(projects, { status = null, categoryId = null }) {
  const matchingProjects = projects.filter(
    project =>
      (status === null || project.status === status) &&
      (categoryId === null || project.categoryId === categoryId),
  );
  // Reversed so that the later record comes first among equal timestamps.
  return orderBy(matchingProjects.reverse(), 'updatedAt', 'desc');
}
