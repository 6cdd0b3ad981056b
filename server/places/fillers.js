// What riders add to a name, though it may be no part of it.
const FILLER_WORDS = new Set(
  `kite kiting kitesurf kitesurfing kitesurfen kiteboarding kiten kitespot kitebeach
  wing wingfoil wingfoiling foil surf windsurf spot
  beach sands strand playa platja praia plage spiaggia plaza paralia pantai
  bay bucht baie bahia baia baai golf golfe golfo gulf fjord
  lagoon laguna lagoa lagune etang stagno lake lago lac loch lough see meer
  reservoir stausee embalse
  island islands isle insel isla ilha ile isola peninsula halbinsel presqu
  cape cap capo cabo kap point pointe harbour harbor hafen coast kuste
  ostsee nordsee airport flughafen
  near the bei am in on of de del des du d do da di`.split(/\s+/),
);

const NAMED_AFTER_TOWN =
  /^(.{4,}?)(?:er)?(?:see|meer|bucht|bodden|haff|foe?rde|fjord|strand)$/;
const TOWN_ENDINGS = ['', 'e', 'en', 'er'];

export const isFiller = word => FILLER_WORDS.has(word);

export const withoutFillers = words => words.filter(word => !isFiller(word));

/** The words less some fillers at their ends: "kitespot long bay" holds "long bay". */
export function trimmings(words) {
  const first = words.findIndex(word => !isFiller(word));
  const last = words.findLastIndex(word => !isFiller(word));
  const runs = [];
  for (let start = 0; start <= first; start += 1) {
    for (let end = words.length; end > last; end -= 1) {
      runs.push(words.slice(start, end));
    }
  }
  return runs.slice(1);
}

/** What the town may be called that "Rangsdorfer See" or "Murtensee" is named after. */
export function townsOfWater(words) {
  const [, stem] = NAMED_AFTER_TOWN.exec(words.join('')) ?? [];
  return stem ? TOWN_ENDINGS.map(ending => [stem + ending]) : [];
}
