import { z, type ZodType } from 'zod';
import type { Schemas } from '../domain/records/recordTypes';
import { securityReferenceSchema } from '../domain/trackers/securities';

type SchemaOf<Name extends keyof Schemas> = ZodType<Schemas[Name]>;

const cachedSchema = z.object({ asOf: z.string(), isStale: z.boolean() });
const feedKindSchema = z.enum(['news', 'social']);
const ratingValueSchema = z.enum(['strong_buy', 'buy', 'hold', 'sell', 'strong_sell']);
const securitySchema = securityReferenceSchema.extend({ currency: z.string() });
const earningsCallSchema = z.object({ id: z.string(), title: z.string(), publishedAt: z.string().nullable() });
const speakerTurnsSchema = z.array(z.object({ speaker: z.string(), text: z.string() }));
const filingSchema = z.object({
  accessionNumber: z.string(),
  form: z.string(),
  filingDate: z.string(),
  reportDate: z.string(),
  itemTitles: z.array(z.string()),
  url: z.string(),
});
const statementLineSchema = z.object({
  id: z.string(),
  label: z.string(),
  unit: z.enum(['currency', 'perShare', 'shares']),
  isTotal: z.boolean(),
  values: z.array(z.number().nullable()),
  derivedIndexes: z.array(z.number()),
});

export const marketSourcesSchema: SchemaOf<'MarketSources'> = z.object({
  isConfigured: z.boolean(),
  isSample: z.boolean(),
  feeds: z.array(z.object({ id: z.string(), name: z.string(), kind: feedKindSchema, supportsTopics: z.boolean() })),
});

export const securityListSchema: SchemaOf<'SecurityList'> = cachedSchema.extend({
  securities: z.array(securitySchema),
});

export const quoteSchema: SchemaOf<'Quote'> = cachedSchema.extend({
  ...securitySchema.shape,
  price: z.number(),
  previousClose: z.number().nullable(),
  change: z.number().nullable(),
  changePercent: z.number().nullable(),
  isDateOnly: z.boolean(),
  sparkline: z.array(z.number()),
});

export const priceHistorySchema: SchemaOf<'PriceHistory'> = cachedSchema.extend({
  isDateOnly: z.boolean(),
  points: z.array(z.object({ time: z.string(), close: z.number() })),
});

export const newsListSchema: SchemaOf<'NewsList'> = cachedSchema.extend({
  failedSources: z.array(z.string()),
  items: z.array(
    z.object({
      id: z.string(),
      source: z.string(),
      kind: feedKindSchema,
      title: z.string(),
      summary: z.string(),
      url: z.string(),
      publishedAt: z.string(),
      sentiment: z.number(),
    }),
  ),
});

export const sentimentTrendSchema: SchemaOf<'SentimentTrend'> = cachedSchema.extend({
  average: z.number().nullable(),
  days: z.array(z.object({ date: z.string(), score: z.number().nullable(), itemCount: z.number() })),
});

export const statementSetSchema: SchemaOf<'StatementSet'> = cachedSchema.extend({
  currency: z.string(),
  statements: z.array(
    z.object({
      kind: z.enum(['income', 'balance', 'cashFlow']),
      periods: z.array(z.object({ start: z.string(), end: z.string() })),
      lines: z.array(statementLineSchema),
    }),
  ),
});

export const ratingSummarySchema: SchemaOf<'RatingSummary'> = cachedSchema.extend({
  consensus: ratingValueSchema.optional(),
  targets: z
    .object({
      currency: z.string(),
      count: z.number(),
      low: z.number(),
      mean: z.number(),
      median: z.number(),
      high: z.number(),
    })
    .optional(),
  ratings: z.array(
    z.object({
      date: z.string(),
      firm: z.string(),
      rating: ratingValueSchema,
      target: z.number().nullable(),
      currency: z.string(),
      url: z.string(),
    }),
  ),
});

export const filingListSchema: SchemaOf<'FilingList'> = cachedSchema.extend({ filings: z.array(filingSchema) });

export const filingDocumentSchema: SchemaOf<'FilingDocument'> = cachedSchema.extend({
  filing: filingSchema,
  sections: z.array(
    z.object({ part: z.string(), item: z.string(), label: z.string(), title: z.string(), text: z.string() }),
  ),
});

export const earningsCallListSchema: SchemaOf<'EarningsCallList'> = cachedSchema.extend({
  calls: z.array(earningsCallSchema),
});

export const transcriptSchema: SchemaOf<'Transcript'> = z.object({
  presentation: speakerTurnsSchema,
  questionsAndAnswers: speakerTurnsSchema,
});

export const callTranscriptSchema: SchemaOf<'CallTranscript'> = cachedSchema.extend({
  call: earningsCallSchema,
  transcript: transcriptSchema,
});
