import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { BrandField } from './BrandField';
import { ColorField } from './ColorField';
import { PaintTextField } from './PaintTextField';
import { PaintTypeField } from './PaintTypeField';
import { useCustomPaintForm } from './useCustomPaintForm';

export function CustomPaintFormScreen({ route }) {
  const { paintId, barcode, initialName } = route.params ?? {};
  const { t } = useTranslation();
  const { control, isOwned, setIsOwned, savePaint, deletePaint } = useCustomPaintForm({
    paintId,
    barcode,
    initialName,
  });

  return (
    <Screen
      header={
        <NavigationHeader
          title={t(paintId ? 'inventory.customPaint.edit' : 'inventory.customPaint.create')}
        >
          {paintId && (
            <IconButton
              label={t('inventory.customPaint.delete')}
              icon={Trash2}
              onPress={deletePaint}
            />
          )}
        </NavigationHeader>
      }
      footer={<Button label={t('common.save')} onPress={savePaint} />}
    >
      <PaintTextField control={control} name="name" />
      <BrandField control={control} />
      <ColorField control={control} />
      <PaintTypeField control={control} />
      {!paintId && (
        <Card>
          <SwitchRow
            label={t('inventory.customPaint.addToInventory')}
            isOn={isOwned}
            onChange={setIsOwned}
          />
        </Card>
      )}
      <PaintTextField control={control} name="line" />
      <PaintTextField control={control} name="sku" autoCapitalize="characters" />
    </Screen>
  );
}
