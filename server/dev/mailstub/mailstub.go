// Package mailstub is a loopback SMTP server that prints and remembers sign-in codes.
package mailstub

import (
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Stub is a running SMTP server.
type Stub struct {
	// Port is the server's ephemeral port on 127.0.0.1.
	Port     int
	listener net.Listener
	output   io.Writer
	mutex    sync.Mutex
	codes    map[string]string
}

// Start starts a Stub that writes a line to output for each message.
func Start(output io.Writer) (*Stub, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	stub := &Stub{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener, output: output, codes: map[string]string{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{stub: stub}, nil }))
	server.EnableSMTPUTF8 = true
	go func() { slog.Debug("SMTP stub stopped", "error", server.Serve(listener)) }()
	return stub, nil
}

// Close stops accepting connections.
func (s *Stub) Close() error {
	return s.listener.Close()
}

// GetLastCode returns the last code mailed to recipient, or an empty string.
func (s *Stub) GetLastCode(recipient string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.codes[strings.ToLower(recipient)]
}

// ServeHTTP answers with {"code"} for the address in the "to" parameter, or with 404.
func (s *Stub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	code := s.GetLastCode(request.URL.Query().Get("to"))
	if code == "" {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(writer).Encode(map[string]string{"code": code}); err != nil {
		slog.Warn("write sign-in code response", "error", err)
	}
}

func (s *Stub) recordMessage(recipient string, body []byte) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	line := "Mail without a code for " + recipient + ": the address has no account"
	if code := string(codePattern.Find(body)); code != "" {
		s.codes[recipient] = code
		line = "Sign-in code for " + recipient + ": " + code
	}
	_, err := fmt.Fprintln(s.output, line)
	return err
}

// session implements smtp.Session.
type session struct {
	stub      *Stub
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	return s.stub.recordMessage(s.recipient, body)
}
