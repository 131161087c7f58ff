import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaintMatcher } from '../../../modules/app/usePaintMatcher';
import { NoMatches } from './NoMatches';
import { ResultNote } from './ResultNote';
import { ResultRow } from './ResultRow';

/** The closest paints to a sample, or the equivalents of a paint; only the best if `isCompact`. */
export function MatchesPanel({ source, matchFilter, actions, isCompact }) {
  const { t } = useTranslation();
  const matcher = usePaintMatcher();
  const { color, paint } = source;
  const { filter } = matchFilter;
  const matches = useMemo(
    () => (paint ? matcher.findEquivalents(paint, filter) : matcher.rankPaints(color.lab, filter)),
    [matcher, paint, color, filter],
  );

  if (matches.length === 0) {
    return isCompact ? (
      <ResultNote message={t('results.noMatches.compact')} />
    ) : (
      <NoMatches matchFilter={matchFilter} />
    );
  }
  return (
    <>
      {(isCompact ? matches.slice(0, 1) : matches).map(match => (
        <ResultRow key={match.paint.id} match={match} source={source} actions={actions} />
      ))}
      {!isCompact && <ResultNote message={t('results.accuracy')} />}
    </>
  );
}
