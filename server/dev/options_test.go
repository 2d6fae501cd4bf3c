package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	for origin, expected := range map[string]bool{
		"http://localhost:8082":         true,
		"http://127.0.0.1:40123":        true,
		"http://[::1]:8082":             true,
		"http://localhost.example.test": false,
		"null":                          false,
		"":                              false,
	} {
		assert.Equal(t, expected, isLoopbackOrigin(origin), origin)
	}
}
