import { useRef } from 'react';

const ROOM_ABOVE = 48;

/** `anchor(...names)` gives the props of the View around those fields; `show(names)` scrolls to the highest of them. */
export function useScrollToProblem() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const anchors = useRef({});

  const anchor = (...names) => ({
    collapsable: false,
    ref(view) {
      names.forEach(name => (anchors.current[name] = view));
    },
  });

  const topOf = view =>
    new Promise(resolve =>
      view.measureLayout(contentRef.current, (x, y) => resolve(y)),
    );

  async function show(names) {
    const views = names.map(name => anchors.current[name]);
    const tops = await Promise.all(views.filter(Boolean).map(topOf));
    // A refusal that names no field is at the very top.
    const y = tops.length > 0 ? Math.min(...tops) - ROOM_ABOVE : 0;
    scrollRef.current?.scrollTo({ y: Math.max(0, y) });
  }

  return { scrollRef, contentRef, anchor, show };
}
