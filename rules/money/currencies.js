export const MAX_PRICE = 100_000_000;

// Stored prices are counted in these digits, so an entry must never move to another row.
// They follow ISO 4217, except that a currency with over 200 units to the euro (September 2026)
// is counted in whole units: with cents, MAX_PRICE would stop an Indonesian kite at 49 euros.
const CODES_BY_DIGITS = {
  0: `AMD AOA ARS BIF CDF CLP COP CRC DJF GNF GYD HUF IDR IQD IRR ISK JPY KHR
    KMF KPW KRW KZT LAK LBP LKR MGA MMK MNT MWK NGN PKR PYG RWF SDG SOS SSP
    SYP TZS UGX UZS VES VND VUV XAF XOF XPF YER`,
  2: `AED AFN ALL AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD
    CAD CHF CNY CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
    GIP GMD GTQ HKD HNL HTG ILS INR JMD KES KGS KYD LRD LSL MAD MDL MKD MOP
    MRU MUR MVR MXN MYR MZN NAD NIO NOK NPR NZD PAB PEN PGK PHP PLN QAR RON
    RSD RUB SAR SBD SCR SEK SGD SHP SLE SRD STN SZL THB TJS TMT TOP TRY TTD
    TWD UAH USD UYU WST XCD XCG ZAR ZMW ZWG`,
  3: `BHD JOD KWD LYD OMR TND`,
};

// Countries whose currency code does not begin with their own code, the euro's aside.
const COUNTRIES_BY_CURRENCY = {
  AUD: 'CC CX HM KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  GBP: 'GG GS IM JE',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'BV SJ',
  NZD: 'CK NU PN TK',
  USD: 'AS BQ EC FM GU IO MH MP PA PR PW SV TC TL UM VG VI',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

function invert(table) {
  return new Map(
    Object.entries(table).flatMap(([key, members]) =>
      members.split(/\s+/).map(member => [member, key]),
    ),
  );
}

const DIGITS = invert(CODES_BY_DIGITS);
const SHARED_CURRENCY = invert(COUNTRIES_BY_CURRENCY);

export const CURRENCIES = [...DIGITS.keys()].sort();

/** How many decimals a currency's minor unit stands for. */
export function minorDigits(currency) {
  if (!DIGITS.has(currency))
    throw new RangeError(`Unknown currency: ${currency}`);
  return Number(DIGITS.get(currency));
}

/** The currency of an ISO 3166 country code; the euro where there is no other. */
export function currencyOfCountry(iso2) {
  const country = iso2?.toUpperCase();
  return (
    SHARED_CURRENCY.get(country) ??
    CURRENCIES.find(code => code.slice(0, 2) === country) ??
    'EUR'
  );
}
