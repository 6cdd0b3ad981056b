// Rewrites the bundled exchange rates from the installed @fawazahmed0/currency-api.
// Install its newest version first. The list of currencies and their minor digits stay as they are.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { CURRENCIES } from '../rules/money/currencies.js';

const source = new URL(
  import.meta.resolve('@fawazahmed0/currency-api/v1/currencies/eur.json'),
);
const target = fileURLToPath(
  new URL('../rules/money/bundledRates.js', import.meta.url),
);

const { date, eur } = JSON.parse(await readFile(source, 'utf8'));
const perEuro = {};
for (const code of CURRENCIES) {
  const rate = eur[code.toLowerCase()];
  if (!(rate > 0))
    throw new Error(`The table of ${date} has no rate for ${code}.`);
  perEuro[code] = Number(rate.toPrecision(6));
}

const text = `// Written by scripts/update-rates.js from @fawazahmed0/currency-api (CC0):
// https://github.com/fawazahmed0/exchange-api
export const BUNDLED_RATES = ${JSON.stringify({ date, perEuro })};
`;
await writeFile(
  target,
  await format(text, { ...(await resolveConfig(target)), filepath: target }),
);
console.log(`Wrote ${CURRENCIES.length} rates of ${date}.`);
