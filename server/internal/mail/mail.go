// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the SMTP_* settings. An empty Host turns mail off.
type Config struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender delivers mail through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	securityOption, ok := securityOptions[config.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST %q and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// Send delivers one message on a new connection.
func (s *Sender) Send(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender %q: %w", s.from, err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail through %s: %w", s.client.ServerAddr(), err)
	}
	return nil
}
