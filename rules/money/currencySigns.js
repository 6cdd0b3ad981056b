import { foldText } from '../text.js';
import { CURRENCIES } from './currencies.js';

const DOLLARS_AND_PESOS = `ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD HKD JMD KYD
  LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD`;

// What people write beside an amount, and the currencies that each can mean.
const MEANINGS = [
  ['€ e euro euros евро', 'EUR'],
  ['$ dollar dollars', DOLLARS_AND_PESOS],
  ['peso pesos', 'ARS CLP COP CUP DOP MXN PHP UYU'],
  ['£ pound pounds', 'GBP EGP FKP GIP SHP'],
  ['¥', 'JPY CNY'],
  ['円 yen jp¥', 'JPY'],
  ['元 rmb cn¥', 'CNY'],
  ['kr', 'DKK ISK NOK SEK'],
  ['fr sfr', 'CHF'],
  ['r$ real reais', 'BRL'],
  ['r rand', 'ZAR'],
  ['rs', 'INR LKR MUR NPR PKR SCR'],
  ['dh dhs', 'MAD AED'],
  ['cfa fcfa', 'XAF XOF'],
  ['cfp cfpf', 'XPF'],
  ['₽ р руб', 'RUB'],
  ['₴ грн', 'UAH'],
  ['₺ tl', 'TRY'],
  ['฿ baht', 'THB'],
  ['₫ đ', 'VND'],
  ['₩ 원', 'KRW'],
  ['le e£', 'EGP'],
  ['ƒ cg', 'XCG'],
  ['₹', 'INR'],
  ['₱', 'PHP'],
  ['₪', 'ILS'],
  ['₡', 'CRC'],
  ['₦', 'NGN'],
  ['zł', 'PLN'],
  ['kč', 'CZK'],
  ['ft', 'HUF'],
  ['lei', 'RON'],
  ['rp', 'IDR'],
  ['rm', 'MYR'],
  ['dt', 'TND'],
  ['s/', 'PEN'],
  ['ksh', 'KES'],
  ['tsh', 'TZS'],
  ['us$', 'USD'],
  ['a$ au$', 'AUD'],
  ['c$ ca$', 'CAD NIO'],
  ['nz$', 'NZD'],
  ['hk$', 'HKD'],
  ['mx$', 'MXN'],
  ['nt$', 'TWD'],
  ['ec$', 'XCD'],
  ['rd$', 'DOP'],
  ['s$', 'SGD'],
  ...CURRENCIES.map(code => [code, code]),
];

const CURRENCIES_BY_SIGN = new Map(
  MEANINGS.flatMap(([signs, codes]) =>
    signs.split(' ').map(sign => [foldText(sign), codes.split(/\s+/)]),
  ),
);

/** The currencies that a sign, name or code can stand for; none if it is not one. */
export function currenciesOfSign(sign) {
  return CURRENCIES_BY_SIGN.get(foldText(sign).replace(/[\s.]/g, '')) ?? [];
}
