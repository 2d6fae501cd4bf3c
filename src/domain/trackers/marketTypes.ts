import type { Schemas } from '../records/recordTypes';

export type AssetClass = Schemas['AssetClass'];
export type MarketSources = Schemas['MarketSources'];
export type MarketFeed = Schemas['MarketFeed'];
export type Quote = Schemas['Quote'];
export type PricePoint = Schemas['PricePoint'];
export type NewsItem = Schemas['NewsItem'];
export type NewsList = Schemas['NewsList'];
export type SentimentDay = Schemas['SentimentDay'];
export type SentimentTrend = Schemas['SentimentTrend'];
export type Statement = Schemas['Statement'];
export type StatementLine = Schemas['StatementLine'];
export type StatementFrequency = Schemas['StatementFrequency'];
export type RatingValue = Schemas['RatingValue'];
export type AnalystRating = Schemas['AnalystRating'];
export type PriceTargets = Schemas['PriceTargets'];
export type Filing = Schemas['Filing'];
export type FilingSection = Schemas['FilingSection'];
export type FilingDocument = Schemas['FilingDocument'];
export type EarningsCall = Schemas['EarningsCall'];
export type SpeakerTurn = Schemas['SpeakerTurn'];
export type Transcript = Schemas['Transcript'];

/** A security is identified by its asset class and symbol. `name` is for display. */
export type SecurityReference = Pick<Schemas['Security'], 'symbol' | 'assetClass' | 'name'>;

/** A call from the server, or a transcript that the user pasted, whose `documentId` is then a page id. */
export interface CallReference {
  security: SecurityReference;
  documentId: string;
  title: string;
  isPasted: boolean;
}
