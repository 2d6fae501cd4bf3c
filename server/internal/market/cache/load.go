package cache

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/sources"
)

// staleTimeout is how long a request waits for a refresh when it could answer with an older copy.
const staleTimeout = 3 * time.Second

// ErrSourceFailed reports a failed source for which the cache has no earlier copy.
var ErrSourceFailed = apperror.New(apperror.UpstreamFailed, "market_source_failed", "The market data source isn’t answering. Try again in a moment.")

// Resource describes one document of a source.
type Resource[T any] struct {
	// Kind names the stored format. Rename it when T changes incompatibly.
	Kind   string
	URL    string
	Access *sources.Access
	// IsThirdParty marks a URL whose host the operator did not configure. It gets the address policy and no headers.
	IsThirdParty bool
	// IsRequired marks a document that must exist, so that a 404 is a failure and not an empty value.
	IsRequired bool
	MaxAge     time.Duration
	// MaxBytes is the fetcher's default if zero.
	MaxBytes int64
	Parse    func(body []byte) (T, error)
	// Merge, if set, combines a parsed document with the stored one, which is the zero value at first.
	Merge func(current, previous T) T
	// Summarize, if set, returns the value that LoadSummary reads.
	Summarize func(value T) any
}

// Entry is a cached value. Value is the zero value if the source has never had the document.
type Entry[T any] struct {
	Value   T
	AsOf    api.Timestamp
	IsStale bool
}

// getKey hashes the URL, which can contain an API key or a user's keywords.
func (r Resource[T]) getKey() string {
	digest := sha256.Sum256([]byte(r.URL))
	return r.Kind + ":" + hex.EncodeToString(digest[:16])
}

// Load returns the parsed document, after refreshing it if it is older than MaxAge.
func Load[T any](ctx context.Context, store *Store, resource Resource[T]) (Entry[T], error) {
	return loadColumn[T](ctx, store, resource, payloadColumn)
}

// LoadSummary is Load for the result of resource.Summarize.
func LoadSummary[Summary, T any](ctx context.Context, store *Store, resource Resource[T]) (Entry[Summary], error) {
	return loadColumn[Summary](ctx, store, resource, summaryColumn)
}

func loadColumn[Value, T any](ctx context.Context, store *Store, resource Resource[T], column contentColumn) (entry Entry[Value], err error) {
	stored, err := readRefreshedRow(ctx, store, resource, column)
	if err != nil {
		return entry, err
	}
	if stored.fetchedAt == nil {
		return entry, ErrSourceFailed.WithCause(fmt.Errorf("source %q failed and has no cached %s", resource.Access.Label, resource.Kind))
	}
	entry.AsOf, entry.IsStale = api.Timestamp{Time: *stored.fetchedAt}, stored.isDue || stored.hasFailed
	if stored.content != nil {
		if err := json.Unmarshal(stored.content, &entry.Value); err != nil {
			return entry, fmt.Errorf("decode market cache key %s: %w", resource.getKey(), err)
		}
	}
	return entry, nil
}

func readRefreshedRow[T any](ctx context.Context, store *Store, resource Resource[T], column contentColumn) (row, error) {
	key := resource.getKey()
	stored, err := store.readRow(ctx, key, column)
	if err != nil || !stored.isDue {
		return stored, err
	}
	// The refresh outlives a cancelled request, because other requests can be waiting for it.
	refresh := store.refreshes.DoChan(key, func() (any, error) {
		return nil, refreshResource(context.WithoutCancel(ctx), store, resource)
	})
	var timeout <-chan time.Time
	if stored.fetchedAt != nil {
		timeout = time.After(staleTimeout)
	}
	select {
	case result := <-refresh:
		if result.Err != nil {
			return row{}, result.Err
		}
		return store.readRow(ctx, key, column)
	case <-timeout:
		return stored, nil
	case <-ctx.Done():
		return stored, nil
	}
}
