// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"sheaf/server/migrations"
)

// ConnectTimeout bounds the first connection at start-up.
const ConnectTimeout = 10 * time.Second

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pingContext, cancel := context.WithTimeout(ctx, ConnectTimeout)
	defer cancel()
	if err := pool.Ping(pingContext); err != nil {
		pool.Close()
		return nil, DescribeConnectError(err)
	}
	if err := applyMigrations(pool.Config().ConnConfig); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	return pool, nil
}

// DescribeConnectError turns pgx's multi-line connection error into one line that names DATABASE_URL.
func DescribeConnectError(err error) error {
	return fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
}

func applyMigrations(connectionConfig *pgx.ConnConfig) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	handle := stdlib.OpenDB(*connectionConfig)
	driver, err := migratepgx.WithInstance(handle, &migratepgx.Config{})
	if err != nil {
		return errors.Join(err, handle.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// IsUnavailable reports whether err is a lost connection or another PostgreSQL failure that a retry can outlast.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsTransactionRollback(serverError.Code)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF)
}

// SanitizeText replaces U+0000 and invalid UTF-8, which PostgreSQL refuses, with U+FFFD.
func SanitizeText(text string) string {
	// ValidString has a fast path for ASCII, which ToValidUTF8 lacks.
	if !utf8.ValidString(text) {
		text = strings.ToValidUTF8(text, "\uFFFD")
	}
	return strings.ReplaceAll(text, "\x00", "\uFFFD")
}
