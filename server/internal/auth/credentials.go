package auth

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"sheaf/server/internal/apperror"
)

const (
	minPasswordCharacters = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
)

var (
	errInvalidEmail     = apperror.New(apperror.Invalid, "invalid_email", "Enter a valid email address.").WithField("email")
	errPasswordTooShort = apperror.New(apperror.Invalid, "password_too_short", "Use at least 8 characters for your password.")
	errPasswordTooLong  = apperror.New(apperror.Invalid, "password_too_long",
		"That password is too long. Use up to 72 letters and digits, or fewer with accents, emoji or other scripts.")
)

func normalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	parsed, err := mail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized {
		return "", errInvalidEmail
	}
	return normalized, nil
}

// hashNewPassword checks the length of password and hashes it. A length error names field.
func (s *Service) hashNewPassword(password, field string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordCharacters {
		return "", errPasswordTooShort.WithField(field)
	}
	if len(password) > maxPasswordBytes {
		return "", errPasswordTooLong.WithField(field)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash %s with cost %d: %w", field, s.bcryptCost, err)
	}
	return string(hash), nil
}

// verifyPassword returns mismatchError unless password belongs to account. Wrong passwords are rate-limited.
func (s *Service) verifyPassword(account account, password string, mismatchError error) error {
	if !s.passwordLimiter.Allow(account.Email) {
		return errRateLimited
	}
	// bcrypt compares only the first maxPasswordBytes.
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(account.passwordHash), []byte(password)) != nil {
		return mismatchError
	}
	s.passwordLimiter.Reset(account.Email)
	return nil
}

// getDummyHash returns a well-formed bcrypt hash that no password matches.
func (s *Service) getDummyHash() string {
	const saltAndDigestLength = 53
	return fmt.Sprintf("$2a$%02d$%s", s.bcryptCost, strings.Repeat(".", saltAndDigestLength))
}
