// Package devdb creates and drops the databases of development servers and tests.
package devdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"sheaf/server/internal/database"
)

const maintenanceDatabase = "postgres"

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != pgerrcode.InvalidCatalogName {
		return database.DescribeConnectError(err)
	}
	return runDatabaseStatement(ctx, databaseURL, "CREATE DATABASE %s")
}

// CreateTemporary creates a uniquely named database on the PostgreSQL server of serverURL, and returns its URL.
func CreateTemporary(ctx context.Context, serverURL string) (string, error) {
	return createFromTemplate(ctx, serverURL, "template1")
}

// Clone creates a uniquely named copy of the database that sourceURL names, which must have no connections.
func Clone(ctx context.Context, sourceURL string) (string, error) {
	config, err := parseConfig(sourceURL)
	if err != nil {
		return "", err
	}
	return createFromTemplate(ctx, sourceURL, config.Database)
}

func createFromTemplate(ctx context.Context, serverURL, templateName string) (string, error) {
	address, err := url.Parse(serverURL)
	if err != nil || address.Scheme == "" {
		return "", errors.New("parse DATABASE_URL: expected a postgres:// URL")
	}
	address.Path = "/sheaf_temporary_" + strings.ToLower(rand.Text())
	// A dbname parameter would override the path, and Drop would then drop that database.
	query := address.Query()
	query.Del("dbname")
	address.RawQuery = query.Encode()
	return address.String(), runDatabaseStatement(ctx, address.String(), "CREATE DATABASE %s TEMPLATE "+pgx.Identifier{templateName}.Sanitize())
}

// Drop drops the database that databaseURL names, and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return runDatabaseStatement(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// runDatabaseStatement runs format, with the database name of databaseURL for its %s, from the maintenance database.
func runDatabaseStatement(ctx context.Context, databaseURL, format string) (err error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.DescribeConnectError(err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("run %s as the user of DATABASE_URL: %w", statement, err)
	}
	return nil
}

func parseConfig(databaseURL string) (*pgx.ConnConfig, error) {
	// Unlike pgx.ParseConfig, this accepts the pool_* parameters.
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = database.ConnectTimeout
	return config.ConnConfig, nil
}
