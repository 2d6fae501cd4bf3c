package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeFailures = 5

	mailSubject  = "Signing in to Sheaf"
	codeMailBody = "Your Sheaf sign-in code is %s.\n\n" +
		"It works once, within 10 minutes. If you didn't ask for it, you can ignore this email.\n"
	noAccountMailBody = "Someone asked for a Sheaf sign-in code, but this address has no account.\n\n" +
		"If that was you, try another address or create an account in the app. Otherwise you can ignore this email.\n"
)

var (
	errMailNotConfigured = apperror.New(apperror.Conflict, "mail_not_configured",
		"This server isn’t set up to send email. Sign in with your password.")
	errMailFailed  = apperror.New(apperror.UpstreamFailed, "mail_failed", "The email couldn’t be sent. Try again in a moment.")
	errInvalidCode = apperror.New(apperror.Unauthenticated, "invalid_code",
		"That code is wrong or has expired. Check it, or ask for a new one.").WithField("code")
	errNewPasswordRequired = apperror.New(apperror.Conflict, "new_password_required",
		"Choose a new password to finish signing in.").WithField("newPassword")
)

// RequestCode mails a sign-in code that replaces any earlier one. An address without an account is mailed a notice
// instead, so that neither the result nor the duration reveals whether the account exists.
func (s *Service) RequestCode(ctx context.Context, client Client, email string) error {
	if s.mailSender == nil {
		return errMailNotConfigured
	}
	email, err := s.admitRequest(client, email)
	if err != nil {
		return err
	}
	if !s.codeLimiter.Allow(email) {
		return errRateLimited
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	tag, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_codes (account_id, code_hash, expires_at)
		SELECT id, $2, now() + $3::interval FROM accounts WHERE email = $1
		ON CONFLICT (account_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failure_count = 0`,
		email, s.hashCode(email, code), codeLifetime)
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	body := noAccountMailBody
	if tag.RowsAffected() > 0 {
		body = fmt.Sprintf(codeMailBody, code)
	}
	if err := s.mailSender.Send(ctx, email, mailSubject, body); err != nil {
		return errMailFailed.WithCause(err)
	}
	return nil
}

// VerifyCode consumes a sign-in code and creates a session. A non-nil newPassword replaces the password and revokes
// the earlier sessions. An unverified address requires one, because someone else may have registered it.
func (s *Service) VerifyCode(ctx context.Context, client Client, email, code string, newPassword *string) (result api.AuthResult, err error) {
	email, err = s.admitRequest(client, email)
	if err != nil {
		return result, err
	}
	codeHash := s.hashCode(email, strings.TrimSpace(code))
	if err := s.recordCodeAttempt(ctx, email, codeHash); err != nil {
		return result, err
	}
	// Any error rolls the transaction back, which leaves the code valid.
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		account, err := consumeCode(ctx, tx, email, codeHash)
		if err != nil {
			return err
		}
		if newPassword != nil {
			if err := s.replacePassword(ctx, tx, account.ID, *newPassword, uuid.Nil); err != nil {
				return err
			}
		} else if !account.isEmailVerified {
			return errNewPasswordRequired
		}
		result, err = s.createSession(ctx, tx, account, client)
		return err
	})
	return result, err
}

// recordCodeAttempt returns errInvalidCode unless codeHash is current. It compares and counts in one statement,
// so concurrent attempts cannot exceed maxCodeFailures.
func (s *Service) recordCodeAttempt(ctx context.Context, email string, codeHash []byte) error {
	var isMatch bool
	err := s.pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET failure_count = failure_count + (code_hash <> $2)::integer
		WHERE account_id = (SELECT id FROM accounts WHERE email = $1) AND expires_at > now() AND failure_count < $3
		RETURNING code_hash = $2`, email, codeHash, maxCodeFailures).Scan(&isMatch)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("record sign-in code attempt: %w", err)
	}
	if !isMatch {
		return errInvalidCode
	}
	return nil
}

// consumeCode deletes the code and marks the address as verified. It returns the account as it was before.
func consumeCode(ctx context.Context, tx pgx.Tx, email string, codeHash []byte) (account, error) {
	result, err := scanAccount(tx.QueryRow(ctx, `SELECT `+accountColumns+` FROM accounts WHERE email = $1 FOR NO KEY UPDATE`, email))
	if errors.Is(err, pgx.ErrNoRows) {
		return account{}, errInvalidCode
	}
	if err != nil {
		return account{}, err
	}
	tag, err := tx.Exec(ctx, `
		WITH consumed AS (DELETE FROM sign_in_codes WHERE account_id = $1 AND code_hash = $2 RETURNING account_id)
		UPDATE accounts SET is_email_verified = true WHERE id = (SELECT account_id FROM consumed)`, result.ID, codeHash)
	if err != nil {
		return account{}, fmt.Errorf("consume sign-in code of accountID %s: %w", result.ID, err)
	}
	if tag.RowsAffected() == 0 {
		return account{}, errInvalidCode
	}
	return result, nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// hashCode uses a keyed hash, because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte("sign-in code\n" + email + "\n" + code))
	return hash.Sum(nil)
}
