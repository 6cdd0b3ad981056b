import { useCallback, useMemo, useState } from 'react';

// Less than this share of the view is a nudge, and not worth a new search.
const NUDGE = 0.03;

function isElsewhere(view, searched) {
  const allowed = (view.north - view.south) * NUDGE;
  return (
    Math.abs(view.zoom - searched.zoom) > NUDGE ||
    Math.abs(view.center.lat - searched.center.lat) > allowed ||
    Math.abs(view.center.lng - searched.center.lng) > allowed
  );
}

/**
 * The map's `view`, and the `bounds` that its pins are asked for. The bounds follow the view
 * until the user moves the map, and catch up when `subject` changes, on `searchHere`,
 * or after the move that `searchAfterMove` announces.
 */
export function useSearchedArea(subject) {
  const [state, setState] = useState({ subject, awaitsMove: true });
  const { view, searched } = state;
  if (state.subject !== subject) {
    setState({ ...state, subject, searched: view });
  }

  const onViewChange = next =>
    setState(last => {
      // Such as when the map only changed its size.
      const stayed =
        last.view === last.searched &&
        last.view &&
        !isElsewhere(next, last.view);
      return {
        ...last,
        view: next,
        searched: last.awaitsMove || stayed ? next : last.searched,
        awaitsMove: false,
      };
    });

  return {
    view,
    bounds: useMemo(() => {
      const { zoom, center, ...bounds } = searched ?? {};
      return searched && bounds;
    }, [searched]),
    hasMoved: view !== searched,
    onViewChange,
    searchHere: () => setState(last => ({ ...last, searched: last.view })),
    searchAfterMove: useCallback(
      () => setState(last => ({ ...last, awaitsMove: true })),
      [],
    ),
  };
}
