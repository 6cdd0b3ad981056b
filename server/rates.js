import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { BUNDLED_RATES } from '../rules/money/bundledRates.js';
import { CURRENCIES } from '../rules/money/currencies.js';
import { SetupError } from './refusal.js';

const RATE_TABLE = z.object({
  date: z.iso.date(),
  perEuro: z.partialRecord(z.enum(CURRENCIES), z.number().positive()),
});

/** The bundled exchange rates, overlaid with those in the operator's file. */
export async function loadRates({ ratesFile }) {
  if (!ratesFile) {
    return BUNDLED_RATES;
  }
  try {
    const { date, perEuro } = RATE_TABLE.parse(
      JSON.parse(await readFile(ratesFile, 'utf8')),
    );
    return { date, perEuro: { ...BUNDLED_RATES.perEuro, ...perEuro, EUR: 1 } };
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new SetupError(`RATES_FILE cannot be used: ${reason}`);
  }
}
