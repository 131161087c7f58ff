import uniqBy from 'lodash/uniqBy';
import { useOverlays } from '../../components/overlays/useOverlays';
import { createPaintChoice } from '../../modules/importExport/importChoices';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { describeRow } from './describeRow';
import { RowOptions } from './RowOptions';

const SEARCH_REQUEST = 'search';

/** Returns the ways to decide one entry: directly, by search, or in a sheet of all its options. */
export function useRowDecision(entry, onDecide) {
  const { showSheet } = useOverlays();
  const selectPaint = usePaintSelection();
  const { name } = describeRow(entry.row);

  function setChoice(choice) {
    onDecide([[entry.id, choice]]);
  }

  async function searchPaint() {
    const paint = await selectPaint({ title: name, initialQuery: name });
    if (paint) setChoice(createPaintChoice(paint));
  }

  async function showOptions() {
    const paints = uniqBy([...entry.paints, entry.choice?.paint].filter(Boolean), 'id');
    const answer = await showSheet({
      title: name,
      renderContent: close => (
        <RowOptions
          entry={entry}
          paints={paints}
          onChoose={close}
          onSearch={() => close(SEARCH_REQUEST)}
        />
      ),
    });
    if (answer === SEARCH_REQUEST) await searchPaint();
    else if (answer) setChoice(answer);
  }

  return { setChoice, searchPaint, showOptions };
}
