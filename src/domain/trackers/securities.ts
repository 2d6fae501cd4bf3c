import { z, type ZodType } from 'zod';
import { deriveId } from '../records/recordIds';
import type { AssetClass, SecurityReference } from './marketTypes';

export const assetClasses = ['stock', 'etf', 'crypto', 'index'] as const;

export const assetClassLabels: Record<AssetClass, { singular: string; plural: string }> = {
  stock: { singular: 'Stock', plural: 'Stocks' },
  etf: { singular: 'ETF', plural: 'ETFs' },
  crypto: { singular: 'Crypto', plural: 'Crypto' },
  index: { singular: 'Index', plural: 'Indices' },
};

export const securityReferenceSchema = z.object({
  symbol: z.string(),
  assetClass: z.enum(assetClasses),
  name: z.string(),
}) satisfies ZodType<SecurityReference>;

/** Two devices that add the same security write the same record. */
export function getTrackedId({ assetClass, symbol }: SecurityReference): string {
  return deriveId('tracked', assetClass, symbol);
}

export function toSecurityReference({ symbol, assetClass, name }: SecurityReference): SecurityReference {
  return { symbol, assetClass, name };
}

export function isSameSecurity(left: SecurityReference, right: SecurityReference): boolean {
  return left.symbol === right.symbol && left.assetClass === right.assetClass;
}

/** Only a company has statements, ratings, filings and earnings calls. */
export function isCompany({ assetClass }: SecurityReference): boolean {
  return assetClass === 'stock';
}

/** Returns "Apple Inc. · Stock". */
export function describeSecurity({ name, assetClass }: SecurityReference): string {
  return [name, assetClassLabels[assetClass].singular].filter(Boolean).join(' · ');
}
