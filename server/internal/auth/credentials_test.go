package auth

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestDummyHashRunsAFullComparison(t *testing.T) {
	t.Parallel()
	service := &Service{bcryptCost: bcrypt.MinCost}

	err := bcrypt.CompareHashAndPassword([]byte(service.getDummyHash()), []byte("password"))

	assert.ErrorIs(t, err, bcrypt.ErrMismatchedHashAndPassword)
}

// FuzzNormalizeEmail checks that an accepted address is safe in a mail header and in PostgreSQL.
func FuzzNormalizeEmail(f *testing.F) {
	for _, email := range []string{" Ada@Example.test ", "Ada <ada@example.test>", "a@b\r\nBcc: c@d", "\"a\x00\"@b", "josé@example.test"} {
		f.Add(email)
	}
	f.Fuzz(func(t *testing.T, email string) {
		normalized, err := normalizeEmail(email)
		if err != nil {
			require.ErrorIs(t, err, errInvalidEmail)
		}
		require.False(t, strings.ContainsAny(normalized, "\x00\r\n"))
		require.True(t, utf8.ValidString(normalized))
	})
}
