package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/servertest"
)

func sendCodeRequest(server *servertest.Server, email string) servertest.Response {
	return server.NewClient("").Send(http.MethodPost, "/auth/code", api.SignInCodeRequest{Email: email})
}

// requestCode returns the code that the SMTP stub received for ownerEmail.
func requestCode(server *servertest.Server) string {
	sendCodeRequest(server, ownerEmail).RequireStatus(http.StatusNoContent)
	return server.Stubs.Mail.GetLastCode(ownerEmail)
}

func verifyCode(server *servertest.Server, code string, password *string) servertest.Response {
	return server.NewClient("").Send(http.MethodPost, "/auth/code/verify", api.SignInCodeVerification{Email: ownerEmail, Code: code, NewPassword: password})
}

func startWithVerifiedEmail(t *testing.T) (*servertest.Server, device) {
	server, phone := startWithDevice(t)
	server.ExecuteSQL(`UPDATE accounts SET is_email_verified = true`)
	return server, phone
}

func TestCodeSignsInWithoutRevokingOtherSessions(t *testing.T) {
	t.Parallel()
	server, phone := startWithVerifiedEmail(t)

	result := servertest.Decode[api.AuthResult](verifyCode(server, requestCode(server), nil))

	server.NewClient(result.Token).Get("/changes").RequireStatus(http.StatusOK)
	phone.Get("/changes").RequireStatus(http.StatusOK)
}

func TestCodeResetsThePassword(t *testing.T) {
	t.Parallel()
	server, _ := startWithVerifiedEmail(t)

	verifyCode(server, requestCode(server), new(newPassword)).RequireStatus(http.StatusOK)

	sendLogin(server, ownerEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	code := requestCode(server)

	assert.NotContains(t, string(servertest.QueryValue[[]byte](server, `SELECT code_hash FROM sign_in_codes`)), code)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server, _ := startWithVerifiedEmail(t)
	code := requestCode(server)
	verifyCode(server, code, nil).RequireStatus(http.StatusOK)

	verifyCode(server, code, nil).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server, _ := startWithVerifiedEmail(t)

	for age, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized} {
		code := requestCode(server)
		server.ExecuteSQL(`UPDATE sign_in_codes SET expires_at = expires_at - $1::interval`, age)

		verifyCode(server, code, nil).RequireStatus(expectedStatus)
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server, _ := startWithVerifiedEmail(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := requestCode(server)
		for range failureCount {
			verifyCode(server, "wrong", nil).RequireError(http.StatusUnauthorized, "invalid_code")
		}

		verifyCode(server, code, nil).RequireStatus(expectedStatus)
	}
}

func TestCodeRequestSucceedsForUnknownEmailWithoutMailingACode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	assert.Empty(t, requestCode(server))
}

func TestCodeVerificationTreatsUnknownEmailAsWrongCode(t *testing.T) {
	t.Parallel()
	verifyCode(servertest.Start(t), "123456", nil).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeRequestsAreRateLimited(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)
	for range auth.ProductionPolicy.CodeLimit.Burst {
		requestCode(server)
	}

	sendCodeRequest(server, ownerEmail).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCodeOfUnverifiedEmailStaysValidUntilANewPasswordIsAccepted(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)
	code := requestCode(server)

	verifyCode(server, code, nil).RequireError(http.StatusConflict, "new_password_required")
	verifyCode(server, code, new("short")).RequireError(http.StatusBadRequest, "password_too_short")
	verifyCode(server, code, new(newPassword)).RequireStatus(http.StatusOK)
}

func TestFirstCodeEndsTheAccessOfWhoeverRegisteredTheEmail(t *testing.T) {
	t.Parallel()
	server, impostor := startWithDevice(t)

	verifyCode(server, requestCode(server), new(newPassword)).RequireStatus(http.StatusOK)

	requireSignedOut(impostor.Client)
	sendLogin(server, ownerEmail, servertest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestSecondCodeNeedsNoNewPassword(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)
	verifyCode(server, requestCode(server), new(newPassword)).RequireStatus(http.StatusOK)

	verifyCode(server, requestCode(server), nil).RequireStatus(http.StatusOK)
}

func TestCodeRequestWithoutSMTPSaysSo(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(options *app.Options) { options.Config.SMTP.Host = "" })

	sendCodeRequest(server, ownerEmail).RequireError(http.StatusConflict, "mail_not_configured")
}

func TestCodeRequestFailsWhenSMTPLacksRequiredTLS(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(options *app.Options) { options.Config.SMTP.Security = "starttls" })

	sendCodeRequest(server, ownerEmail).RequireError(http.StatusBadGateway, "mail_failed")
}
