import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SPACING } from '../../components/theme/scales';
import { useStoreState } from '../../modules/app/useStores';
import { isOnShoppingList } from '../../modules/shopping/shoppingSelectors';
import { useAddToProject } from '../shared/projects/useAddToProject';
import { useShoppingListToggle } from '../shared/results/useShoppingListToggle';
import { InventorySection } from './InventorySection';

function getNoticeName(paint) {
  if (paint.isMissing) return paint.hex ? 'missing' : 'missingWithoutColor';
  return paint.hex && !paint.isMatchable ? 'notMatchable' : null;
}

/** The quantity, the paint's two main actions, and any notice about it. */
export function PaintOverview({ paint, style }) {
  const { t } = useTranslation();
  const projectsEnabled = useStoreState('settings', state => state.projectsEnabled);
  const isListed = useStoreState('shopping', state => isOnShoppingList(state, paint.id));
  const addToProject = useAddToProject();
  const toggleShoppingListItem = useShoppingListToggle();
  const noticeName = getNoticeName(paint);

  return (
    <View style={[styles.body, style]}>
      <InventorySection paint={paint} />
      <ButtonRow>
        {projectsEnabled && (
          <Button
            label={t('results.detail.addToProject')}
            icon={SwatchBook}
            variant="secondary"
            onPress={() => addToProject({ entries: [{ paint }] })}
            style={styles.button}
          />
        )}
        <Button
          label={t(isListed ? 'results.detail.listed' : 'results.detail.toBuy')}
          icon={isListed ? Check : ShoppingBasket}
          variant={isListed ? 'primary' : 'secondary'}
          onPress={() => toggleShoppingListItem(paint)}
          style={styles.button}
        />
      </ButtonRow>
      {noticeName && <Banner message={t(`results.detail.notices.${noticeName}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  button: { flexGrow: 1 },
});
