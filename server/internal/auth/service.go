// Package auth manages accounts, sessions and emailed sign-in codes.
package auth

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/ratelimit"
)

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited", "Too many attempts. Wait a while, then try again.")

// Policy sets the cost of hashing a password and the rate limits.
type Policy struct {
	BcryptCost int
	// AddressLimit counts the public auth requests of one IP address.
	AddressLimit ratelimit.Limit
	// PasswordLimit counts the consecutive wrong passwords for one email address.
	PasswordLimit ratelimit.Limit
	// CodeLimit counts the codes requested for one email address.
	CodeLimit ratelimit.Limit
}

// ProductionPolicy is the Policy of the production entry point.
var ProductionPolicy = Policy{
	BcryptCost:    12,
	AddressLimit:  ratelimit.Limit{Burst: 30, RefillInterval: 6 * time.Second},
	PasswordLimit: ratelimit.Limit{Burst: 10, RefillInterval: time.Minute},
	CodeLimit:     ratelimit.Limit{Burst: 5, RefillInterval: 30 * time.Minute},
}

// Client describes the caller of a public auth route.
type Client struct {
	IPAddress  string
	DeviceName string
}

// Service implements the /auth routes.
type Service struct {
	pool            *pgxpool.Pool
	mailSender      *mail.Sender
	secret          []byte
	bcryptCost      int
	addressLimiter  *ratelimit.Limiter
	passwordLimiter *ratelimit.Limiter
	codeLimiter     *ratelimit.Limiter
}

// NewService returns a Service that signs tokens with secret. A nil mailSender turns sign-in codes off.
func NewService(pool *pgxpool.Pool, mailSender *mail.Sender, secret string, policy Policy) *Service {
	return &Service{
		pool:            pool,
		mailSender:      mailSender,
		secret:          []byte(secret),
		bcryptCost:      policy.BcryptCost,
		addressLimiter:  ratelimit.New(policy.AddressLimit),
		passwordLimiter: ratelimit.New(policy.PasswordLimit),
		codeLimiter:     ratelimit.New(policy.CodeLimit),
	}
}

// admitRequest applies the address limit to a public request and returns its normalized email address.
func (s *Service) admitRequest(client Client, email string) (string, error) {
	if !s.addressLimiter.Allow(client.IPAddress) {
		return "", errRateLimited
	}
	return normalizeEmail(email)
}
