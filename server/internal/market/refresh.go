package market

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

const (
	refreshConcurrency = 4
	// maxKeywordCount equals the limit of GET /market/topic-feed, which a synced record is not checked against.
	maxKeywordCount = 10
)

type trackedTopic struct {
	Keywords, Sources []string
}

// RefreshTracked is a scheduled task that loads whatever is due for each security and topic that any user tracks.
func (s *Service) RefreshTracked(ctx context.Context) error {
	if s.sources == nil {
		return nil
	}
	securities, err := queryTracked[SecurityQuery](ctx, s, `
		SELECT DISTINCT data->>'symbol', data->>'assetClass' FROM records WHERE entity = 'tracked' AND NOT is_deleted`)
	if err != nil {
		return err
	}
	topics, err := queryTracked[trackedTopic](ctx, s, `
		SELECT DISTINCT data->'keywords', data->'sources' FROM records WHERE entity = 'topic' AND NOT is_deleted`)
	if err != nil {
		return err
	}
	var refreshes errgroup.Group
	refreshes.SetLimit(refreshConcurrency)
	for _, security := range securities {
		refreshes.Go(func() error { return s.refreshSecurity(ctx, security) })
	}
	for _, topic := range topics {
		keywords := topic.Keywords[:min(len(topic.Keywords), maxKeywordCount)]
		refreshes.Go(func() error { return getInternalError(s.GetTopicFeed(ctx, keywords, topic.Sources)) })
	}
	return refreshes.Wait()
}

func queryTracked[T any](ctx context.Context, service *Service, query string) ([]T, error) {
	rows, err := service.pool.Query(ctx, query)
	if err != nil {
		return nil, fmt.Errorf("list tracked records: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[T])
}

func (s *Service) refreshSecurity(ctx context.Context, query SecurityQuery) error {
	err := errors.Join(getInternalError(s.GetQuote(ctx, query)), getInternalError(s.GetNews(ctx, query)))
	if query.AssetClass == nil || *query.AssetClass != api.AssetClassStock {
		return err
	}
	return errors.Join(err,
		getInternalError(s.GetFilings(ctx, query)),
		getInternalError(s.GetStatements(ctx, query, api.StatementFrequencyAnnual)),
		getInternalError(s.GetRatings(ctx, query)),
		getInternalError(s.GetEarningsCalls(ctx, query)),
	)
}

// getInternalError drops an unknown symbol and a failed source, which the cache has already logged.
func getInternalError[T any](_ T, err error) error {
	if _, isClientError := errors.AsType[*apperror.Error](err); isClientError {
		return nil
	}
	return err
}
