import { valibotResolver } from '@hookform/resolvers/valibot';
import pick from 'lodash/pick';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useStores } from '../../modules/app/useStores';
import {
  DEFAULT_PROJECT_FIELDS,
  MAX_PROJECT_NAME_LENGTH,
  MAX_PROJECT_NOTES_LENGTH,
  projectFieldsSchema,
} from '../../modules/projects/project';
import { getProject } from '../../modules/projects/projectSelectors';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { CategoryField } from './CategoryField';
import { StatusField } from './StatusField';

/** Route params: `projectId` to edit a project, and `focusedField` (`name` or `notes`). */
export function ProjectFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projects: store } = useStores();
  const { projectId, focusedField = projectId ? null : 'name' } = route.params ?? {};
  const project = getProject(store.getState(), projectId);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(projectFieldsSchema),
    defaultValues: project
      ? pick(project, Object.keys(DEFAULT_PROJECT_FIELDS))
      : DEFAULT_PROJECT_FIELDS,
  });
  const notes = useWatch({ control, name: 'notes' });
  const allowRemoval = useUnsavedChangesGuard(formState.isDirty);

  function saveProject(fields) {
    allowRemoval();
    if (project) {
      store.getState().updateProject(project.id, fields);
      navigation.goBack();
    } else {
      navigation.replace('ProjectDetail', { projectId: store.getState().createProject(fields).id });
    }
  }

  return (
    <Screen
      header={
        <NavigationHeader title={t(project ? 'projects.form.editTitle' : 'projects.newProject')} />
      }
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
          <Button
            label={t('common.save')}
            isDisabled={formState.isSubmitSuccessful}
            onPress={handleSubmit(saveProject)}
          />
        </ButtonRow>
      }
    >
      <FormTextField
        errorArea="projects"
        control={control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        autoFocus={focusedField === 'name'}
        enterKeyHint="done"
      />
      <FormTextField
        errorArea="projects"
        control={control}
        name="notes"
        label={t('projects.form.notes')}
        placeholder={t('projects.form.notesPlaceholder')}
        hint={t('projects.form.notesLength', {
          length: notes.length,
          maxLength: MAX_PROJECT_NOTES_LENGTH,
        })}
        autoFocus={focusedField === 'notes'}
        multiline
      />
      <CategoryField control={control} />
      <StatusField control={control} />
    </Screen>
  );
}
