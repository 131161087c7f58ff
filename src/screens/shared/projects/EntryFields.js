import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../../modules/app/useStores';
import { getModelPartKey } from '../../../modules/projects/paletteGroups';
import { getProjectEntries } from '../../../modules/projects/projectSelectors';
import { SuggestionField } from './SuggestionField';

const LABEL_KEYS = ['base', 'shade', 'layer', 'highlight'];
const MODEL_PART_KEYS = ['armour', 'cloth', 'skin', 'metal', 'leather', 'weapon', 'basing'];

/** The `label` and `modelPart` fields of a form. Both offer the project's own values too. */
export function EntryFields({ control, projectId, hasLabelField = true }) {
  const { t } = useTranslation();
  const entries = useStoreState('projects', state => getProjectEntries(state, projectId));
  const labels = union(
    LABEL_KEYS.map(key => t(`projects.entry.labels.${key}`)),
    entries.map(entry => entry.label),
  );
  const modelParts = uniqBy(
    [
      ...entries.map(entry => entry.modelPart),
      ...MODEL_PART_KEYS.map(key => t(`projects.entry.modelParts.${key}`)),
    ],
    getModelPartKey,
  );

  return (
    <>
      {hasLabelField && (
        <SuggestionField
          control={control}
          name="label"
          label={t('projects.entry.label')}
          suggestions={labels}
        />
      )}
      <SuggestionField
        control={control}
        name="modelPart"
        label={t('projects.entry.modelPart')}
        suggestions={modelParts}
      />
    </>
  );
}
