import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { matchLabelText, prepareLabelIndex } from '../../modules/scanning/matchLabelText';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { usePaintConfirmation } from '../shared/scanning/usePaintConfirmation';
import { useUnknownPaintPrompt } from '../shared/scanning/useUnknownPaintPrompt';
import { LabelCandidates } from './LabelCandidates';

/** Returns `resolveLabel(text)`, which offers the candidates and adds one to `purchaseLog`. */
export function useLabelResolution({ purchases, addPaint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { showSheet } = useOverlays();
  const confirmPaint = usePaintConfirmation();
  const identifyPaint = useUnknownPaintPrompt();
  const selectPaint = usePaintSelection();

  // The index is built once the screen has opened, while the user is still aiming the camera.
  useEffect(
    () => navigation.addListener('transitionEnd', () => prepareLabelIndex(catalog)),
    [navigation, catalog],
  );

  async function confirmAndAdd(paint) {
    const answer = paint && (await confirmPaint(paint, { purchases }));
    if (answer) addPaint(paint, answer.quantity);
  }

  async function offerCandidates(candidates) {
    const title = t('scanning.whichPaint');
    const choice = await showSheet({
      title,
      renderContent: close => <LabelCandidates candidates={candidates} onChoose={close} />,
    });
    if (choice?.action === 'add') addPaint(choice.paint);
    if (choice?.action === 'inspect') await confirmAndAdd(choice.paint);
    if (choice?.action === 'search') await confirmAndAdd(await selectPaint({ title }));
  }

  async function offerSearch(text) {
    const paint = await identifyPaint({
      title: t('scanning.label.noCandidateTitle'),
      message: t('scanning.label.noCandidateMessage'),
      scannedText: t('scanning.label.readText', { text: text.replace(/\s+/g, ' ') }),
    });
    await confirmAndAdd(paint);
  }

  return function resolveLabel(text) {
    const candidates = matchLabelText(catalog, text);
    return candidates.length > 0 ? offerCandidates(candidates) : offerSearch(text);
  };
}
