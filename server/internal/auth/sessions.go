package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/database"
)

const (
	sessionLifetime = 365 * 24 * time.Hour
	// lastUsedResolution limits the writes of last_used_at, so that most requests only read their session.
	lastUsedResolution = 5 * time.Minute
)

var errSessionNotFound = apperror.New(apperror.NotFound, "session_not_found", "That device is already signed out.")

// Session identifies an authenticated device.
type Session struct {
	ID        uuid.UUID `json:"id"`
	AccountID uuid.UUID `json:"accountId"`
}

type tokenClaims struct {
	jwt.RegisteredClaims
	Session Session `json:"session"`
}

func (s *Service) createSession(ctx context.Context, tx pgx.Tx, account account, client Client) (api.AuthResult, error) {
	session := Session{ID: uuid.New(), AccountID: account.ID}
	expiresAt := time.Now().Add(sessionLifetime)
	_, err := tx.Exec(ctx, `INSERT INTO sessions (id, account_id, device_name, expires_at) VALUES ($1, $2, $3, $4)`,
		session.ID, account.ID, database.SanitizeText(client.DeviceName), expiresAt)
	if err != nil {
		return api.AuthResult{}, fmt.Errorf("create session for accountID %s: %w", account.ID, err)
	}
	claims := tokenClaims{RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)}, Session: session}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return api.AuthResult{}, fmt.Errorf("sign token for sessionID %s: %w", session.ID, err)
	}
	return api.AuthResult{Token: token, User: account.User}, nil
}

// Authenticate returns the session of token, or apperror.ErrSessionInvalid.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims tokenClaims
	getSecret := func(*jwt.Token) (any, error) { return s.secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getSecret,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, apperror.ErrSessionInvalid.WithCause(err)
	}
	return claims.Session, s.VerifySession(ctx, claims.Session)
}

// VerifySession records a use of session. It returns apperror.ErrSessionInvalid if session is revoked or expired.
func (s *Service) VerifySession(ctx context.Context, session Session) error {
	var isLastUsedStale bool
	err := s.pool.QueryRow(ctx, `
		SELECT last_used_at < now() - $3::interval FROM sessions WHERE id = $1 AND account_id = $2 AND expires_at > now()`,
		session.ID, session.AccountID, lastUsedResolution).Scan(&isLastUsedStale)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.ErrSessionInvalid
	}
	if err != nil {
		return fmt.Errorf("read sessionID %s: %w", session.ID, err)
	}
	if !isLastUsedStale {
		return nil
	}
	if _, err := s.pool.Exec(ctx, `UPDATE sessions SET last_used_at = now() WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("update last_used_at of sessionID %s: %w", session.ID, err)
	}
	return nil
}

// ListSessions returns the sessions of the caller's account, most recently used first.
func (s *Service) ListSessions(ctx context.Context, session Session) ([]api.Session, error) {
	rows, err := s.pool.Query(ctx, `
		SELECT id, device_name, created_at, last_used_at, id = $2 AS is_current
		FROM sessions WHERE account_id = $1 AND expires_at > now() ORDER BY last_used_at DESC`, session.AccountID, session.ID)
	if err != nil {
		return nil, fmt.Errorf("list sessions of accountID %s: %w", session.AccountID, err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[api.Session])
}

// RevokeSession deletes a session of accountID.
func (s *Service) RevokeSession(ctx context.Context, accountID, sessionID uuid.UUID) error {
	tag, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1 AND id = $2`, accountID, sessionID)
	if err != nil {
		return fmt.Errorf("revoke sessionID %s: %w", sessionID, err)
	}
	if tag.RowsAffected() == 0 {
		return errSessionNotFound
	}
	return nil
}

// DeleteExpiredCredentials deletes expired sessions and sign-in codes.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM sessions WHERE expires_at <= now()`)
	batch.Queue(`DELETE FROM sign_in_codes WHERE expires_at <= now()`)
	return s.pool.SendBatch(ctx, batch).Close()
}
