import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../../modules/app/useStores';
import { getModelPartKey } from '../../../modules/projects/paletteGroups';
import { getProjectEntries } from '../../../modules/projects/projectSelectors';
import { SuggestionField } from './SuggestionField';

const LABEL_KEYS = ['base', 'shade', 'layer', 'highlight'];
const MODEL_PART_KEYS = ['armour', 'cloth', 'skin', 'metal', 'leather', 'weapon', 'basing'];

/** The `label` and `modelPart` fields of a form. The project's own model parts are offered first. */
export function EntryFields({ control, projectId, hasLabelField = true }) {
  const { t } = useTranslation();
  const entries = useStoreState('projects', state => getProjectEntries(state, projectId));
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
          suggestions={LABEL_KEYS.map(key => t(`projects.entry.labels.${key}`))}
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
