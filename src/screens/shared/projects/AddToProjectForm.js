import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { SPACING } from '../../../components/theme/scales';
import { useStoreState } from '../../../modules/app/useStores';
import { entryFieldsSchema } from '../../../modules/projects/paletteEntry';
import {
  createProjectRecord,
  MAX_PROJECT_NAME_LENGTH,
  projectFieldsSchema,
} from '../../../modules/projects/project';
import { filterProjects } from '../../../modules/projects/projectSelectors';
import { translateError } from '../translateError';
import { DraftPreview } from './DraftPreview';
import { EntryFields } from './EntryFields';
import { ProjectChoice } from './ProjectChoice';

const newProjectSchema = v.object({
  ...entryFieldsSchema.entries,
  name: projectFieldsSchema.entries.name,
});

/** `onSave(project, drafts)` may reject; the form then shows the error and keeps its values. */
export function AddToProjectForm({ drafts, onSave }) {
  const { t } = useTranslation();
  const allProjects = useStoreState('projects', state => state.projects);
  const projects = filterProjects(allProjects, { status: 'active' });
  // Adding to a project renews its `updatedAt`, so the first one is the one used last.
  const [project, setProject] = useState(projects[0] ?? null);
  const [errorMessage, setErrorMessage] = useState(null);
  const hasLabelField = drafts.length === 1;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(project ? entryFieldsSchema : newProjectSchema),
    defaultValues: { name: '', label: hasLabelField ? (drafts[0].label ?? '') : '', modelPart: '' },
  });

  async function saveDrafts({ name, label, modelPart }) {
    const fields = hasLabelField ? { label, modelPart } : { modelPart };
    try {
      await onSave(
        project ?? createProjectRecord({ name }),
        drafts.map(draft => ({ ...draft, ...fields })),
      );
    } catch (error) {
      setErrorMessage(translateError(t, error, 'projects'));
    }
  }

  return (
    <View style={styles.form}>
      <DraftPreview drafts={drafts} />
      <ProjectChoice projects={projects} selectedProject={project} onSelect={setProject} />
      {!project && (
        <View style={styles.inset}>
          <FormTextField
            errorArea="projects"
            control={control}
            name="name"
            label={t('projects.addToProject.projectName')}
            placeholder={t('projects.form.namePlaceholder')}
            maxLength={MAX_PROJECT_NAME_LENGTH}
            autoFocus={projects.length > 0}
            enterKeyHint="done"
          />
        </View>
      )}
      <EntryFields control={control} projectId={project?.id} hasLabelField={hasLabelField} />
      {errorMessage && <Banner tone="danger" message={errorMessage} style={styles.inset} />}
      <Button
        label={
          project
            ? t('projects.addToProject.add', { name: project.name })
            : t('projects.addToProject.create')
        }
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(saveDrafts)}
        style={styles.inset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  inset: { marginHorizontal: SPACING.lg },
});
