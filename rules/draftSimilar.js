import { fillFromTitle, titleWithoutSize } from './draftTitle.js';
import { valuesOf } from './draftValues.js';

/**
 * The values for the next item of a rack: everything but the photos and the size.
 * What its title says counts as read from it, so another title brings its own brand and model.
 */
export function similarValues(values) {
  const title = titleWithoutSize(values);
  const said = fillFromTitle(valuesOf({ title })).fromTitle;
  const copied = { ...values, title, photos: [], size: '' };
  const held = { ...copied, ...copied.facts };
  const fromTitle = Object.fromEntries(
    Object.entries(said).filter(([name, value]) => value === held[name]),
  );
  return { ...copied, fromTitle };
}
