// Package migrations embeds the golang-migrate schema migrations.
package migrations

import "embed"

// Files holds the up and down migrations.
//
//go:embed *.sql
var Files embed.FS
