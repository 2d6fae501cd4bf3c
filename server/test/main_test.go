// Package test exercises the real router on a new PostgreSQL database for each test.
package test

import (
	"log"
	"testing"

	"sheaf/server/internal/databasetest"
)

func TestMain(m *testing.M) {
	if err := databasetest.RunWithTemplate(m); err != nil {
		log.Fatal(err)
	}
}
