import { filterQuery } from '../../rules/filters';
import { readPrice } from '../../rules/money/readPrice';

/** Typed limits as `{priceMin, priceMax}` in minor units, with a locale key in `problems` for each wrong one. */
export function readPriceRange(texts, currency) {
  const [range, problems] = [{}, {}];
  for (const [name, text] of Object.entries(texts)) {
    const { minor, problem } = readPrice(text, currency);
    range[name] = minor ?? undefined;
    problems[name] = problem;
  }
  // The server's own rules. They name both ends of a reversed range; once is enough.
  const broken = filterQuery.safeParse(range).error?.issues.at(-1);
  if (broken) {
    problems[broken.path[0]] = broken.message;
  }
  return { range, problems, isValid: !Object.values(problems).some(Boolean) };
}
