import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { resolvePaintReference } from '../../modules/catalog/paintReference';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';

/** One line per paint of a mixture, with its number of parts. */
export function MixtureParts({ components }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return components.map(component => (
    <Text key={component.paintId} variant="caption" color="textMuted">
      <Text variant="captionStrong">
        {t('projects.palette.partCount', { count: component.partCount })}
      </Text>{' '}
      {resolvePaintReference(catalog, component).name}
    </Text>
  ));
}

/** A mixture counts as owned when all of its paints are. */
export function MixtureBadge({ components }) {
  const { t } = useTranslation();
  const isOwned = useStoreState('inventory', state =>
    components.every(({ paintId }) => getOwnedQuantity(state, paintId) > 0),
  );
  return (
    <Text variant="captionStrong" color={isOwned ? 'success' : 'warning'}>
      {t(isOwned ? 'projects.palette.owned' : 'common.toBuy')}
    </Text>
  );
}
