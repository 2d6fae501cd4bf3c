package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

var (
	errEmailTaken = apperror.New(apperror.Conflict, "email_taken",
		"This email already has an account. Sign in instead.").WithField("email")
	errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials",
		"That email and password don’t match.").WithField("password")
	errPasswordIncorrect = apperror.New(apperror.Forbidden, "password_incorrect", "That password isn’t right.")
)

const accountColumns = "id, email, created_at, password_hash, is_email_verified"

type account struct {
	api.User
	passwordHash    string
	isEmailVerified bool
}

func scanAccount(row pgx.Row) (account, error) {
	var result account
	if err := row.Scan(&result.ID, &result.Email, &result.CreatedAt, &result.passwordHash, &result.isEmailVerified); err != nil {
		return account{}, fmt.Errorf("read account: %w", err)
	}
	return result, nil
}

// Register creates an account with an unverified email address, and its first session.
func (s *Service) Register(ctx context.Context, client Client, email, password string) (result api.AuthResult, err error) {
	email, err = s.admitRequest(client, email)
	if err != nil {
		return result, err
	}
	passwordHash, err := s.hashNewPassword(password, "password")
	if err != nil {
		return result, err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		account, err := scanAccount(tx.QueryRow(ctx, `
			INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
			ON CONFLICT (email) DO NOTHING RETURNING `+accountColumns, email, passwordHash))
		if errors.Is(err, pgx.ErrNoRows) {
			return errEmailTaken
		}
		if err != nil {
			return err
		}
		result, err = s.createSession(ctx, tx, account, client)
		return err
	})
	return result, err
}

// Login creates a session if password is the account's.
func (s *Service) Login(ctx context.Context, client Client, email, password string) (result api.AuthResult, err error) {
	email, err = s.admitRequest(client, email)
	if err != nil {
		return result, err
	}
	account, err := scanAccount(s.pool.QueryRow(ctx, `SELECT `+accountColumns+` FROM accounts WHERE email = $1`, email))
	if errors.Is(err, pgx.ErrNoRows) {
		// An unknown address takes as long to refuse as a wrong password.
		account.Email, account.passwordHash = email, s.getDummyHash()
	} else if err != nil {
		return result, err
	}
	err = s.runWithPassword(ctx, account, password, errInvalidCredentials, func(tx pgx.Tx) error {
		result, err = s.createSession(ctx, tx, account, client)
		return err
	})
	return result, err
}

// ChangePassword replaces the password and revokes every session except the caller's.
func (s *Service) ChangePassword(ctx context.Context, session Session, currentPassword, newPassword string) error {
	account, err := s.getAccount(ctx, session)
	if err != nil {
		return err
	}
	return s.runWithPassword(ctx, account, currentPassword, errPasswordIncorrect.WithField("currentPassword"), func(tx pgx.Tx) error {
		return s.replacePassword(ctx, tx, account.ID, newPassword, session.ID)
	})
}

// DeleteAccount deletes the account. The schema cascades to its sessions, records, revisions and media rows.
func (s *Service) DeleteAccount(ctx context.Context, session Session, password string) error {
	account, err := s.getAccount(ctx, session)
	if err != nil {
		return err
	}
	return s.runWithPassword(ctx, account, password, errPasswordIncorrect.WithField("password"), func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM accounts WHERE id = $1`, account.ID); err != nil {
			return fmt.Errorf("delete accountID %s: %w", account.ID, err)
		}
		return nil
	})
}

func (s *Service) getAccount(ctx context.Context, session Session) (account, error) {
	result, err := scanAccount(s.pool.QueryRow(ctx, `SELECT `+accountColumns+` FROM accounts WHERE id = $1`, session.AccountID))
	if errors.Is(err, pgx.ErrNoRows) {
		return account{}, apperror.ErrSessionInvalid
	}
	return result, err
}

// runWithPassword verifies password, then runs operation with the account row locked.
// It returns mismatchError if the password is wrong, or was replaced during the bcrypt comparison.
func (s *Service) runWithPassword(ctx context.Context, account account, password string, mismatchError error, operation func(pgx.Tx) error) error {
	if err := s.verifyPassword(account, password, mismatchError); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		tag, err := tx.Exec(ctx, `SELECT FROM accounts WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`, account.ID, account.passwordHash)
		if err != nil {
			return fmt.Errorf("lock accountID %s: %w", account.ID, err)
		}
		if tag.RowsAffected() == 0 {
			return mismatchError
		}
		return operation(tx)
	})
}

// replacePassword stores newPassword and revokes every session of accountID except keptSessionID.
func (s *Service) replacePassword(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, newPassword string, keptSessionID uuid.UUID) error {
	passwordHash, err := s.hashNewPassword(newPassword, "newPassword")
	if err != nil {
		return err
	}
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE accounts SET password_hash = $2 WHERE id = $1`, accountID, passwordHash)
	batch.Queue(`DELETE FROM sessions WHERE account_id = $1 AND id <> $2`, accountID, keptSessionID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("replace password of accountID %s: %w", accountID, err)
	}
	return nil
}
