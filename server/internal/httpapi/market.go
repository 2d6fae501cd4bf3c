package httpapi

import (
	"encoding/json"

	"github.com/gin-gonic/gin"

	"sheaf/server/api"
	"sheaf/server/internal/market"
)

// GetMarketSources implements GET /market/sources.
func (h *Handlers) GetMarketSources(c *gin.Context) {
	writeJSON(c, h.Market.DescribeSources(), nil)
}

// SearchSymbols implements GET /market/symbols.
func (h *Handlers) SearchSymbols(c *gin.Context, params api.SearchSymbolsParams) {
	securities, err := h.Market.SearchSymbols(c.Request.Context(), params.Q)
	writeJSON(c, securities, err)
}

// GetQuote implements GET /market/quote.
func (h *Handlers) GetQuote(c *gin.Context, params api.GetQuoteParams) {
	quote, err := h.Market.GetQuote(c.Request.Context(), market.SecurityQuery(params))
	writeJSON(c, quote, err)
}

// GetPriceHistory implements GET /market/history.
func (h *Handlers) GetPriceHistory(c *gin.Context, params api.GetPriceHistoryParams) {
	history, err := h.Market.GetPriceHistory(c.Request.Context(), market.SecurityQuery(params))
	writeCompressedJSON(c, history, err)
}

// GetNews implements GET /market/news.
func (h *Handlers) GetNews(c *gin.Context, params api.GetNewsParams) {
	news, err := h.Market.GetNews(c.Request.Context(), market.SecurityQuery(params))
	writeCompressedJSON(c, news, err)
}

// GetSentiment implements GET /market/sentiment.
func (h *Handlers) GetSentiment(c *gin.Context, params api.GetSentimentParams) {
	trend, err := h.Market.GetSentiment(c.Request.Context(), market.SecurityQuery(params))
	writeJSON(c, trend, err)
}

// GetStatements implements GET /market/statements.
func (h *Handlers) GetStatements(c *gin.Context, params api.GetStatementsParams) {
	statements, err := h.Market.GetStatements(c.Request.Context(), market.SecurityQuery{Symbol: params.Symbol, AssetClass: params.AssetClass}, getValue(params.Period))
	writeCompressedJSON(c, statements, err)
}

// GetRatings implements GET /market/ratings.
func (h *Handlers) GetRatings(c *gin.Context, params api.GetRatingsParams) {
	ratings, err := h.Market.GetRatings(c.Request.Context(), market.SecurityQuery(params))
	writeJSON(c, ratings, err)
}

// GetFilings implements GET /market/filings.
func (h *Handlers) GetFilings(c *gin.Context, params api.GetFilingsParams) {
	filings, err := h.Market.GetFilings(c.Request.Context(), market.SecurityQuery(params))
	writeCompressedJSON(c, filings, err)
}

// GetFilingSections implements GET /market/filings/{accessionNumber}/sections.
func (h *Handlers) GetFilingSections(c *gin.Context, accessionNumber string, params api.GetFilingSectionsParams) {
	document, err := h.Market.GetFilingSections(c.Request.Context(), market.SecurityQuery(params), accessionNumber)
	writeCompressedJSON(c, document, err)
}

// GetEarningsCalls implements GET /market/calls.
func (h *Handlers) GetEarningsCalls(c *gin.Context, params api.GetEarningsCallsParams) {
	calls, err := h.Market.GetEarningsCalls(c.Request.Context(), market.SecurityQuery(params))
	writeJSON(c, calls, err)
}

// GetCallTranscript implements GET /market/calls/{callId}.
func (h *Handlers) GetCallTranscript(c *gin.Context, callID string, params api.GetCallTranscriptParams) {
	transcript, err := h.Market.GetCallTranscript(c.Request.Context(), market.SecurityQuery(params), callID)
	writeCompressedJSON(c, transcript, err)
}

// GetTopicFeed implements GET /market/topic-feed.
func (h *Handlers) GetTopicFeed(c *gin.Context, params api.GetTopicFeedParams) {
	news, err := h.Market.GetTopicFeed(c.Request.Context(), params.Keyword, getValue(params.Source))
	writeCompressedJSON(c, news, err)
}

// SplitTranscript implements POST /market/transcripts/split.
func (h *Handlers) SplitTranscript(c *gin.Context) {
	var body api.TranscriptText
	if readJSON(c, &body) {
		transcript, err := market.SplitTranscript(body.Text)
		writeCompressedJSON(c, transcript, err)
	}
}

// writeCompressedJSON is writeJSON for a body that can be large.
func writeCompressedJSON(c *gin.Context, body any, err error) {
	var encoded []byte
	if err == nil {
		encoded, err = json.Marshal(body)
	}
	writeEncodedJSON(c, encoded, err)
}
