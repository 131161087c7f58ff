import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressScreen } from '../shared/transfer/ProgressScreen';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { ListIllustration } from './ListIllustration';
import { ListSource } from './ListSource';
import { useImportReview } from './useImportReview';
import { useListLoading } from './useListLoading';

/** Three steps: choose a list, review its rows, see the result. Going back loses no typed text. */
export function ImportListScreen() {
  const { t } = useTranslation();
  const [pastedText, setPastedText] = useState('');
  const review = useImportReview();
  const { progress, error, loadFile, loadText } = useListLoading(review.startReview);
  useUnsavedChangesGuard(!review.result && (pastedText.trim() !== '' || review.hasDecisions));

  if (progress !== null) {
    const heading = t(progress > 0 ? 'transfer.import.matching' : 'transfer.import.reading');
    return (
      <ProgressScreen illustration={<ListIllustration />} heading={heading} progress={progress} />
    );
  }
  if (review.result)
    return <ImportResult report={review.result.report} onUndo={review.undoImport} />;
  if (review.entries) return <ImportReview review={review} />;
  return (
    <ListSource
      text={pastedText}
      error={error}
      onChangeText={setPastedText}
      onChooseFile={loadFile}
      onSubmitText={() => loadText(pastedText)}
    />
  );
}
