import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { HexForm } from '../shared/HexForm';
import { useColorSampling } from '../shared/photo/useColorSampling';

/** Returns the ways to change the color of `paint`. Each change shows a toast that offers undo. */
export function useColorCorrection(paint) {
  const { t } = useTranslation();
  const { showSheet, showToast } = useOverlays();
  const { setColorOverride, resetColorOverride } = useStores().catalogOverrides.getState();
  const sampleColor = useColorSampling();

  function storeOverride(hex) {
    if (hex) setColorOverride(paint.id, hex);
    else resetColorOverride(paint.id);
  }

  function changeOverride(hex) {
    const previousHex = paint.isColorCorrected ? paint.hex : null;
    storeOverride(hex);
    showToast({
      message: t(hex ? 'results.correction.corrected' : 'results.correction.wasReset'),
      actionLabel: t('common.undo'),
      onAction: () => storeOverride(previousHex),
    });
  }

  async function sampleSwatch() {
    const hex = await sampleColor();
    if (hex) changeOverride(hex);
  }

  async function enterHex() {
    const hex = await showSheet({
      title: t('results.correction.hexTitle'),
      renderContent: close => (
        <HexForm submitLabel={t('picker.useColor')} autoFocus onSubmit={close} />
      ),
    });
    if (hex) changeOverride(hex);
  }

  return { sampleSwatch, enterHex, resetColor: () => changeOverride(null) };
}
