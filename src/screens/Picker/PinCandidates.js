import { useTranslation } from 'react-i18next';
import { MatchRow } from '../shared/results/MatchRow';
import { ResultNote } from '../shared/results/ResultNote';

/** The content of the sheet that swaps a pin's paint. `onSelect` receives a paint id. */
export function PinCandidates({ color, candidates, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      {candidates.map(match => (
        <MatchRow
          key={match.paint.id}
          {...match}
          color={color}
          onPress={() => onSelect(match.paint.id)}
        />
      ))}
      <ResultNote message={t('results.accuracy')} />
    </>
  );
}
