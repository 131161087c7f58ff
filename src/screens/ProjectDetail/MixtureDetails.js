import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { resolvePaintReference } from '../../modules/catalog/paintReference';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { PaintSource } from './PaintSource';

/** Each paint of a mixture, with its number of parts. */
export function MixtureParts({ components }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return components.map(component => {
    const paint = resolvePaintReference(catalog, component);
    return (
      <View key={component.paintId} style={styles.component}>
        <Text variant="caption">
          <Text variant="captionStrong">
            {t('projects.palette.partCount', { count: component.partCount })}
          </Text>{' '}
          {paint.name}
        </Text>
        <PaintSource paint={paint} />
      </View>
    );
  });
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

const styles = StyleSheet.create({ component: { paddingVertical: 2 } });
