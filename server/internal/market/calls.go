package market

import (
	"context"
	"net/url"
	"slices"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/calls"
)

var (
	errCallNotFound         = apperror.New(apperror.NotFound, "call_not_found", "This earnings call is no longer available.")
	errTranscriptUnreadable = apperror.New(apperror.Unprocessable, "transcript_unreadable",
		"This transcript can’t be read. Start each paragraph with the speaker’s name and a colon.")
)

// SplitTranscript parses a transcript that is already in memory. It needs no source.
func SplitTranscript(text string) (api.Transcript, error) {
	transcript, err := calls.ParseTranscript([]byte(text))
	if err != nil {
		return api.Transcript{}, errTranscriptUnreadable.WithCause(err)
	}
	return transcript, nil
}

// GetEarningsCalls lists the calls of a security without their text.
func (s *Service) GetEarningsCalls(ctx context.Context, query SecurityQuery) (api.EarningsCallList, error) {
	feed, err := s.resolveCallFeed(ctx, query)
	entry := newEmptyEntry[[]api.EarningsCall]()
	if feed != nil {
		entry, err = cache.LoadSummary[[]api.EarningsCall](ctx, s.cache, *feed)
	}
	return api.EarningsCallList{AsOf: entry.AsOf, IsStale: entry.IsStale, Calls: ensureSlice(entry.Value)}, err
}

// GetCallTranscript returns one call by speaker, from the feed's own text or from the document that it links to.
func (s *Service) GetCallTranscript(ctx context.Context, query SecurityQuery, callID string) (api.CallTranscript, error) {
	feed, err := s.resolveCallFeed(ctx, query)
	var entry cache.Entry[[]calls.Call]
	if feed != nil {
		entry, err = cache.Load(ctx, s.cache, *feed)
	}
	if err != nil {
		return api.CallTranscript{}, err
	}
	index := slices.IndexFunc(entry.Value, func(call calls.Call) bool { return call.ID == callID })
	if index < 0 {
		return api.CallTranscript{}, errCallNotFound
	}
	call := entry.Value[index]
	if call.TranscriptURL == "" {
		transcript, err := SplitTranscript(call.Text)
		return api.CallTranscript{AsOf: entry.AsOf, IsStale: entry.IsStale, Call: call.EarningsCall, Transcript: transcript}, err
	}
	linked, err := cache.Load(ctx, s.cache, cache.Resource[api.Transcript]{
		Kind: "transcript", URL: call.TranscriptURL, Access: feed.Access, IsThirdParty: !hasSameOrigin(call.TranscriptURL, feed.URL),
		IsRequired: true, MaxAge: documentMaxAge, Parse: calls.ParseTranscript,
	})
	return api.CallTranscript{AsOf: linked.AsOf, IsStale: linked.IsStale, Call: call.EarningsCall, Transcript: linked.Value}, err
}

// resolveCallFeed returns nil if no transcript source covers the security.
func (s *Service) resolveCallFeed(ctx context.Context, query SecurityQuery) (*cache.Resource[[]calls.Call], error) {
	listing, err := s.resolveListing(ctx, query)
	if err != nil {
		return nil, err
	}
	address, ok := expandSecurityURL(s.sources.Transcripts, listing)
	if !ok {
		return nil, nil
	}
	return &cache.Resource[[]calls.Call]{
		Kind: "calls", URL: address, Access: &s.sources.Transcripts.Access, MaxAge: companyDataMaxAge, MaxBytes: maxDocumentBytes,
		Parse: func(body []byte) ([]calls.Call, error) { return calls.ParseFeed(body, address) },
		Summarize: func(feedCalls []calls.Call) any {
			summaries := make([]api.EarningsCall, len(feedCalls))
			for index, call := range feedCalls {
				summaries[index] = call.EarningsCall
			}
			return summaries
		},
	}, nil
}

func hasSameOrigin(firstURL, secondURL string) bool {
	first, firstErr := url.Parse(firstURL)
	second, secondErr := url.Parse(secondURL)
	return firstErr == nil && secondErr == nil && first.Scheme == second.Scheme && first.Host == second.Host
}
