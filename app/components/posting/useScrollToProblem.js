import { useRef } from 'react';

const ROOM_ABOVE = 48;

/** `anchor(...names)` gives the props of the View around those fields; `show(errors)` scrolls to the highest one with a problem. */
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

  async function show(errors) {
    const views = Object.keys(errors).map(name => anchors.current[name]);
    const tops = await Promise.all(views.filter(Boolean).map(topOf));
    // A refusal that names no field is at the very top.
    const y = tops.length > 0 ? Math.min(...tops) - ROOM_ABOVE : 0;
    scrollRef.current?.scrollTo({ y: Math.max(0, y) });
  }

  return { scrollRef, contentRef, anchor, show };
}
