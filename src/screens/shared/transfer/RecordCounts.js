import Barcode from 'lucide-react-native/icons/barcode';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Images from 'lucide-react-native/icons/images';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pipette from 'lucide-react-native/icons/pipette';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { selectListedKinds } from '../../../modules/backup/countRecords';

const ICON_BY_KIND = {
  inventoryItems: LibraryBig,
  shoppingItems: ShoppingBasket,
  projects: SwatchBook,
  photos: Images,
  categories: Tags,
  customPaints: FlaskConical,
  colorOverrides: Pipette,
  barcodeLinks: Barcode,
};

/** Lists a `countRecords` result. Other props go to the Section. */
export function RecordCounts({ counts, ...props }) {
  const { t, i18n } = useTranslation();
  return (
    <Section {...props}>
      {selectListedKinds(counts).map(kind => (
        <ListRow
          key={kind}
          icon={ICON_BY_KIND[kind]}
          label={t(`transfer.records.${kind}`)}
          value={counts[kind].toLocaleString(i18n.language)}
        />
      ))}
    </Section>
  );
}
