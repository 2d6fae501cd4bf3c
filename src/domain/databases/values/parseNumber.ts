export type DecimalSeparator = '.' | ',';

const CURRENCY_CODES =
  'USD|EUR|GBP|JPY|CNY|RMB|INR|CAD|AUD|NZD|CHF|SEK|NOK|DKK|ISK|PLN|CZK|HUF|RON|BGN|RUB|UAH|TRY|ILS|AED|SAR|EGP|ZAR|' +
  'NGN|KES|BRL|MXN|ARS|CLP|COP|HKD|SGD|TWD|KRW|THB|IDR|MYR|PHP|VND|PKR';
const CURRENCY_SIGNS = '(?:US|CA?|AU?|NZ|HK|S|R|MX|NT|CN|JP)?[$¥]|[€£₹₩₽₺₪₫₱₴₦฿円元]|kr\\.?|zł|Kč|Fr\\.|Rs\\.?';
const CURRENCY = `(?:${CURRENCY_CODES}|${CURRENCY_SIGNS})`;

/** Captures the sign or parenthesis before and after a leading currency, the digits, and a closing parenthesis. */
const AMOUNT_PATTERN = new RegExp(
  `^([-+(]?) ?(?:${CURRENCY} ?)?([-+(]?) ?([\\d.,][\\d.,'’ ]*?(?:[eE][-+]\\d+)?) ?(\\)?) ?(?:${CURRENCY}|%)? ?(\\)?)$`,
);

const SIGNS: Record<string, number> = { '': 1, '+': 1, '-': -1, '()': -1 };

/** A double holds 15 decimal digits exactly. A longer integer is an identifier. */
const MAX_INTEGER_DIGITS = 15;
const PHONE_NUMBER_PATTERN = /^\+[\d ]{8,}$/;

/** Captures the integer part (plain, in thousands or in Indian groups), its separator, the fraction and the exponent. */
function buildDigitsPattern(decimalSeparator: string, groupSeparator: string): RegExp {
  const thousands = `[1-9]\\d{0,2}([${groupSeparator}'’ ])\\d{3}(?:\\2\\d{3})*`;
  const indianGroups = groupSeparator === ',' ? '|[1-9]\\d?(?:,\\d{2})+,\\d{3}' : '';
  return new RegExp(`^(0|[1-9]\\d*|${thousands}${indianGroups})?(?:[${decimalSeparator}](\\d+))?([eE][-+]\\d+)?$`);
}

const DIGITS_PATTERNS = { '.': buildDigitsPattern('.', ','), ',': buildDigitsPattern(',', '.') };

/** Reads `normalizedText` with `decimalSeparator`. A currency or percent sign is dropped, so `12%` is 12. */
export function parseNumber(normalizedText: string, decimalSeparator: DecimalSeparator): number | null {
  const amount = AMOUNT_PATTERN.exec(normalizedText);
  if (!amount || PHONE_NUMBER_PATTERN.test(normalizedText)) return null;

  const [, outerSign, innerSign, digits = '', innerParenthesis, outerParenthesis] = amount;
  const sign = SIGNS[`${outerSign}${innerSign}${innerParenthesis}${outerParenthesis}`];
  const parts = DIGITS_PATTERNS[decimalSeparator].exec(digits);
  if (sign === undefined || !parts) return null;

  const [, integerPart = '0', , fraction = '0', exponent = ''] = parts;
  const integerDigits = integerPart.replace(/\D/g, '');
  const magnitude = Number(`${integerDigits}.${fraction}${exponent}`);
  if (integerDigits.length > MAX_INTEGER_DIGITS || !Number.isFinite(magnitude)) return null;
  return magnitude === 0 ? 0 : sign * magnitude;
}
