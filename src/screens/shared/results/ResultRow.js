import { createMatchDraft } from '../../../modules/projects/entryDrafts';
import { MatchRow } from './MatchRow';
import { ResultActionsButton } from './ResultActionsButton';

/** A MatchRow that opens its paint and has the row actions. `actions` is from useResultActions. */
export function ResultRow({ match: { paint, deltaE }, source, actions }) {
  return (
    <MatchRow
      paint={paint}
      deltaE={deltaE}
      color={source.color}
      onPress={() => actions.openPaint(paint)}
      action={
        <ResultActionsButton
          paint={paint}
          onPress={() => actions.showActions(createMatchDraft(source, paint))}
        />
      }
    />
  );
}
