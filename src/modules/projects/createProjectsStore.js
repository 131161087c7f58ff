import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createPaintReference } from '../catalog/paintReference';
import {
  createEntryRecord,
  detachPhoto,
  mapPaintReferences,
  paletteEntrySchema,
} from './paletteEntry';
import { groupEntries } from './paletteGroups';
import { createProjectRecord, projectFieldsSchema } from './project';
import { projectPhotoSchema } from './projectPhoto';
import { getPhoto, getProject, getProjectEntries } from './projectSelectors';

/**
 * Actions change records only. Anything that involves a photo file goes through addPhoto,
 * deletePhoto, deleteProject or duplicateProject, which order the file and record changes.
 */
export function createProjectsStore() {
  return createStore((set, get) => {
    /** Applies `changes` to the state and `fields` to the project, and renews its `updatedAt`. */
    function changeProject(projectId, changes, fields = {}) {
      if (!getProject(get(), projectId)) {
        return;
      }
      const updatedAt = new Date().toISOString();
      const projects = get().projects.map(project =>
        project.id === projectId ? { ...project, ...fields, updatedAt } : project,
      );
      set({ ...changes, projects });
    }

    return {
      projects: [],
      photos: [],
      entries: [],

      createProject(fields) {
        const project = createProjectRecord(fields);
        get().insertProject({ project, photos: [], entries: [] });
        return project;
      },

      insertProject({ project, photos, entries }) {
        set(state => ({
          projects: [...state.projects, project],
          photos: [...state.photos, ...photos],
          entries: [...state.entries, ...entries],
        }));
      },

      updateProject(projectId, fields) {
        changeProject(projectId, {}, v.parse(v.partial(projectFieldsSchema), fields));
      },

      removeProject(projectId) {
        set(state => ({
          projects: state.projects.filter(project => project.id !== projectId),
          photos: state.photos.filter(photo => photo.projectId !== projectId),
          entries: state.entries.filter(entry => entry.projectId !== projectId),
        }));
      },

      clearCategory(categoryId) {
        const projects = get().projects.map(project =>
          project.categoryId === categoryId ? { ...project, categoryId: null } : project,
        );
        set({ projects });
      },

      insertPhoto(photo) {
        changeProject(photo.projectId, { photos: [...get().photos, photo] });
      },

      /** Entries sampled from the photo keep their color and lose their pin. */
      removePhoto(photoId) {
        changeProject(getPhoto(get(), photoId)?.projectId, {
          photos: get().photos.filter(photo => photo.id !== photoId),
          entries: get().entries.map(entry =>
            entry.photoId === photoId ? detachPhoto(entry) : entry,
          ),
        });
      },

      setPhotoLightingReference(photoId, lightingReference) {
        const photos = get().photos.map(photo =>
          photo.id === photoId
            ? v.parse(projectPhotoSchema, { ...photo, lightingReference })
            : photo,
        );
        set({ photos });
      },

      /**
       * Replaces the palette with `edit(entries)`; both lists are in palette order. The entries of
       * each model part are then made adjacent, so that later edits keep the parts' numbers.
       * An entry that neither changes nor moves keeps its identity, so its row does not render again.
       */
      editPalette(projectId, edit) {
        const entries = getProjectEntries(get(), projectId);
        const editedEntries = groupEntries(edit(entries))
          .flatMap(group => group.entries)
          .map((entry, sortOrder) =>
            entry === entries[sortOrder] && entry.sortOrder === sortOrder
              ? entry
              : v.parse(paletteEntrySchema, { ...entry, sortOrder }),
          );
        const otherEntries = get().entries.filter(entry => entry.projectId !== projectId);
        changeProject(projectId, { entries: [...otherEntries, ...editedEntries] });
      },

      /** Stores the current name and color of `paint` in every entry that uses it. */
      refreshPaintSnapshots(paint) {
        const refreshReference = reference =>
          reference.paintId === paint.id
            ? { ...reference, ...createPaintReference(paint) }
            : reference;
        set({ entries: get().entries.map(entry => mapPaintReferences(entry, refreshReference)) });
      },

      /** Appends one entry per draft; see createEntryRecord. */
      addEntries(projectId, drafts) {
        get().editPalette(projectId, entries => [
          ...entries,
          ...drafts.map(draft => createEntryRecord(projectId, draft)),
        ]);
      },
    };
  });
}
