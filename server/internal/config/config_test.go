package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "too short"},
		{"SEARXNG_URL", "search.example.test"},
	} {
		environment := map[string]string{"DATABASE_URL": "postgres:///sheaf", "JWT_SECRET": strings.Repeat("s", 32)}
		environment[testCase.name] = testCase.value

		_, err := Load(environment)

		assert.ErrorContains(t, err, testCase.name)
	}
}
