package replication

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/auth"
)

var errRecordPurged = apperror.New(apperror.Conflict, "record_purged", "This was already deleted forever.")

// Replay applies the actions of a ReplayRequest body in order, in one transaction. An invalid action is rejected
// in its result and does not affect the others.
func (s *Service) Replay(ctx context.Context, session auth.Session, body io.Reader) (api.ReplayResult, error) {
	actions, err := parseActions(body)
	if err != nil {
		return api.ReplayResult{}, err
	}
	changes, err := s.commitActions(ctx, session, actions)
	if err != nil {
		return api.ReplayResult{}, err
	}
	results := make([]api.ActionResult, len(actions))
	for index, action := range actions {
		results[index] = api.ActionResult{ActionID: action.idText, Status: api.ActionResultStatusApplied}
		if rejection, ok := errors.AsType[*apperror.Error](action.rejection); ok {
			results[index].Status, results[index].Error = api.ActionResultStatusRejected, rejection.ToResponse()
		}
	}
	return api.ReplayResult{Results: results, ServerTime: api.Timestamp{Time: changes.now}}, nil
}

// PutRecord applies a decoded JSON record as an action of one mutation, and returns the stored record.
func (s *Service) PutRecord(ctx context.Context, session auth.Session, entityName api.EntityName, id uuid.UUID, value any) (map[string]any, error) {
	incoming, err := parseMutation(fieldValues{"entity": string(entityName), "record": value})
	if err != nil {
		return nil, err
	}
	if incoming.key.id != id {
		return nil, apperror.NewInvalidRequest("id", "the body and the path have different ids")
	}
	put := &action{id: uuid.New(), mutations: []*mutation{incoming}}
	changes, err := s.commitActions(ctx, session, []*action{put})
	if err != nil {
		return nil, err
	}
	if put.rejection != nil {
		return nil, put.rejection
	}
	stored := changes.records[incoming.key]
	if stored.isPurged {
		return nil, errRecordPurged
	}
	return stored.values, nil
}

// commitActions reads once, merges in memory and writes once. It sets the rejection of each action that a rule refuses.
func (s *Service) commitActions(ctx context.Context, session auth.Session, actions []*action) (changes *changeSet, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var reads *pgx.Batch
		changes, reads = newChangeSet(tx, session.AccountID)
		changes.queueRecordLookup(reads, getReferencedKeys(actions))
		isApplied := queueAppliedLookup(reads, session.AccountID, actions)
		if err := tx.SendBatch(ctx, reads).Close(); err != nil {
			return err
		}

		var appliedIDs []uuid.UUID
		for _, action := range actions {
			if action.rejection != nil {
				continue
			}
			if isApplied[action.id] {
				changes.repeatAction(action.mutations)
				continue
			}
			err := changes.applyAction(ctx, action.mutations)
			if _, isRejection := errors.AsType[*apperror.Error](err); isRejection {
				action.rejection = err
				continue
			}
			if err != nil {
				return err
			}
			isApplied[action.id] = true
			appliedIDs = append(appliedIDs, action.id)
		}

		writes := &pgx.Batch{}
		writes.Queue(`INSERT INTO applied_actions (owner_id, id) SELECT $1, unnest($2::uuid[])`, session.AccountID, appliedIDs)
		return changes.saveChanges(ctx, writes, session.ID)
	})
	return changes, err
}

// getReferencedKeys returns the keys of the mutated records and of their pages.
func getReferencedKeys(actions []*action) []recordKey {
	var keys []recordKey
	for _, action := range actions {
		for _, incoming := range action.mutations {
			keys = append(keys, incoming.key)
			if pageID := incoming.values.getID(entities[incoming.key.entity].pageField); pageID.Valid {
				keys = append(keys, getPageKey(pageID.UUID))
			}
		}
	}
	return keys
}

// queueAppliedLookup returns a set that, when batch has run, holds the ids of the actions that were applied before.
func queueAppliedLookup(batch *pgx.Batch, ownerID uuid.UUID, actions []*action) map[uuid.UUID]bool {
	ids := make([]uuid.UUID, len(actions))
	for index, action := range actions {
		ids[index] = action.id
	}
	isApplied := map[uuid.UUID]bool{}
	batch.Queue(`
		SELECT applied.id FROM unnest($2::uuid[]) AS requested (id),
			LATERAL (SELECT id FROM applied_actions WHERE owner_id = $1 AND id = requested.id LIMIT 1) AS applied`,
		ownerID, ids).Query(func(rows pgx.Rows) error {
		var id uuid.UUID
		_, err := pgx.ForEachRow(rows, []any{&id}, func() error {
			isApplied[id] = true
			return nil
		})
		return err
	})
	return isApplied
}
