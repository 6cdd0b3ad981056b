import { useCallback, useState } from 'react';

// A nudge of less than this share of the view is not worth a new search.
const NUDGE = 0.03;

const boundsOf = ({ west, south, east, north }) => ({
  west,
  south,
  east,
  north,
});

function differs(view, bounds) {
  const allowed = (view.north - view.south) * NUDGE;
  return Object.keys(bounds).some(
    side => Math.abs(view[side] - bounds[side]) > allowed,
  );
}

/**
 * The map's `view`, and the `bounds` that its pins were asked for. They agree at first,
 * when `subject` changes, and after `searchHere` or the move that `searchAfterMove` awaits.
 */
export function useSearchedArea(subject) {
  const [state, setState] = useState({ subject, awaitsMove: true });
  const { view, bounds } = state;
  if (state.subject !== subject) {
    setState({ ...state, subject, bounds: view && boundsOf(view) });
  }
  return {
    view,
    bounds,
    hasMoved: Boolean(view) && differs(view, bounds),
    onViewChange: next =>
      setState(last => ({
        ...last,
        view: next,
        bounds: last.awaitsMove ? boundsOf(next) : last.bounds,
        awaitsMove: false,
      })),
    searchHere: () =>
      setState(last => ({ ...last, bounds: boundsOf(last.view) })),
    searchAfterMove: useCallback(
      () => setState(last => ({ ...last, awaitsMove: true })),
      [],
    ),
  };
}
