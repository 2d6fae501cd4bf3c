import { clamp } from 'es-toolkit';
import type { Quote } from './marketTypes';

export type Direction = 'up' | 'down' | 'flat';

const MINUS_SIGN = '−';
const MAX_FRACTION_DIGITS = 12;
const SMALL_PRICE_SIGNIFICANT_DIGITS = 4;
const currencySymbols: Partial<Record<string, string>> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹' };

/** Creating a formatter is slow on Hermes, and a statement has hundreds of cells. */
const formattersByFractionDigits = new Map<number, Intl.NumberFormat>();

/** Formats the absolute value of `value` with thousands separators. */
export function formatMagnitude(value: number, fractionDigits: number): string {
  const formatter =
    formattersByFractionDigits.get(fractionDigits) ??
    new Intl.NumberFormat('en-US', { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits });
  formattersByFractionDigits.set(fractionDigits, formatter);
  return formatter.format(Math.abs(value));
}

/** A value that rounds to zero at `fractionDigits` is flat. */
export function getDirection(value: number, fractionDigits: number = 2): Direction {
  if (Number(value.toFixed(fractionDigits)) === 0) return 'flat';
  return value > 0 ? 'up' : 'down';
}

export function formatSigned(value: number, fractionDigits: number = 2): string {
  const sign = { up: '+', down: MINUS_SIGN, flat: '' }[getDirection(value, fractionDigits)];
  return sign + formatMagnitude(value, fractionDigits);
}

export function formatPercent(percent: number): string {
  return `${formatSigned(percent)}%`;
}

/** Returns null when `baseValue` is zero. */
export function getPercentChange(baseValue: number, value: number): number | null {
  return baseValue === 0 ? null : ((value - baseValue) / Math.abs(baseValue)) * 100;
}

function getPriceFractionDigits(price: number): number {
  if (price === 0 || Math.abs(price) >= 1) return 2;
  const leadingZeroCount = -Math.floor(Math.log10(Math.abs(price))) - 1;
  return clamp(leadingZeroCount + SMALL_PRICE_SIGNIFICANT_DIGITS, 2, MAX_FRACTION_DIGITS);
}

/** Returns "$231.40", "84.10 CHF", or the bare number for an empty `currency`. */
export function formatPrice(price: number, currency: string = ''): string {
  const symbol = currencySymbols[currency];
  const amount = `${price < 0 ? MINUS_SIGN : ''}${symbol ?? ''}${formatMagnitude(price, getPriceFractionDigits(price))}`;
  return symbol || !currency ? amount : `${amount} ${currency}`;
}

/** Returns "+2.86 (1.25%)". */
export function formatPriceChange(basePrice: number, price: number): string {
  const percent = getPercentChange(basePrice, price);
  const amount = formatSigned(price - basePrice, getPriceFractionDigits(price));
  return percent === null ? amount : `${amount} (${formatMagnitude(percent, 2)}%)`;
}

export function getPriceDirection(basePrice: number, price: number): Direction {
  return getDirection(price - basePrice, getPriceFractionDigits(price));
}

/** An index is measured in points, whatever currency its members trade in. */
export function getDisplayCurrency({ assetClass, currency }: Quote): string {
  return assetClass === 'index' ? '' : currency;
}
