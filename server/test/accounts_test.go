package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/crypto/bcrypt"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/ratelimit"
	"sheaf/server/internal/servertest"
)

const newPassword = "a brand new password"

func sendRegistration(server *servertest.Server, email, password string) servertest.Response {
	return server.NewClient("").Send(http.MethodPost, "/auth/register", api.Credentials{Email: email, Password: password})
}

func sendLogin(server *servertest.Server, email, password string) servertest.Response {
	return server.NewClient("").Send(http.MethodPost, "/auth/login", api.Credentials{Email: email, Password: password})
}

func requireSignedOut(client *servertest.Client) {
	client.Get("/changes").RequireError(http.StatusUnauthorized, "session_invalid")
}

func TestNewAccountHasNoRecords(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	assert.Empty(t, phone.pullChanges("").Changes)
}

func TestPasswordIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	hash := servertest.QueryValue[[]byte](server, `SELECT password_hash FROM accounts`)

	assert.NoError(t, bcrypt.CompareHashAndPassword(hash, []byte(servertest.Password)))
}

func TestLoginIgnoresCaseAndOuterSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	result := servertest.Decode[api.AuthResult](sendLogin(server, "  ADA@Example.Test ", servertest.Password))

	assert.Equal(t, ownerEmail, result.User.Email)
}

func TestRegistrationRefusesTakenEmail(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	sendRegistration(server, "Ada@example.test", newPassword).RequireError(http.StatusConflict, "email_taken")
}

func TestRegistrationNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, testCase := range []struct{ email, password, expectedCode, expectedField string }{
		{"not an address", newPassword, "invalid_email", "email"},
		{"ada\x00@example.test", newPassword, "invalid_email", "email"},
		{"ada@example.test\r\nBcc: eve@example.test", newPassword, "invalid_email", "email"},
		{ownerEmail, "1234567", "password_too_short", "password"},
		{ownerEmail, strings.Repeat("密", 25), "password_too_long", "password"},
	} {
		failure := sendRegistration(server, testCase.email, testCase.password).RequireError(http.StatusBadRequest, testCase.expectedCode)
		assert.Equal(t, &testCase.expectedField, failure.Field)
	}
}

func TestLoginAnswersUnknownEmailAndWrongPasswordAlike(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	wrongPassword := sendLogin(server, ownerEmail, newPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := sendLogin(server, strangerEmail, newPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestLoginRefusesSuffixAfterPasswordOfMaximumLength(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	password := strings.Repeat("p", 72)
	sendRegistration(server, ownerEmail, password).RequireStatus(http.StatusOK)

	sendLogin(server, ownerEmail, password+"x").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestWrongPasswordsAreRateLimited(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)
	for range auth.ProductionPolicy.PasswordLimit.Burst {
		sendLogin(server, ownerEmail, newPassword).RequireStatus(http.StatusUnauthorized)
	}

	sendLogin(server, ownerEmail, servertest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

// sendForwardedLogins allows one attempt for each IP address, and returns the response to the second of two logins
// with different X-Forwarded-For headers.
func sendForwardedLogins(t *testing.T, trustedProxies []string) (response servertest.Response) {
	client := servertest.Start(t, func(options *app.Options) {
		options.Config.TrustedProxies = trustedProxies
		options.AuthPolicy.AddressLimit = ratelimit.Limit{Burst: 1, RefillInterval: time.Hour}
	}).NewClient("")
	for _, forwardedAddress := range []string{"192.0.2.1", "192.0.2.2"} {
		request := client.NewRequest(http.MethodPost, "/auth/login", strings.NewReader(`{"email":"ada@example.test","password":"wrong"}`))
		request.Header.Set("X-Forwarded-For", forwardedAddress)
		response = client.SendRequest(request)
	}
	return response
}

func TestAddressLimitIgnoresForwardedHeaderByDefault(t *testing.T) {
	t.Parallel()
	sendForwardedLogins(t, nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAddressLimitUsesForwardedHeaderOfTrustedProxy(t *testing.T) {
	t.Parallel()
	sendForwardedLogins(t, []string{"127.0.0.1"}).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func (d device) changePassword(currentPassword string) servertest.Response {
	return d.Send(http.MethodPut, "/auth/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	phone.changePassword(servertest.Password).RequireStatus(http.StatusNoContent)

	sendLogin(server, ownerEmail, servertest.Password).RequireStatus(http.StatusUnauthorized)
	sendLogin(server, ownerEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	tablet := server.SignIn(ownerEmail)

	phone.changePassword(servertest.Password).RequireStatus(http.StatusNoContent)

	requireSignedOut(tablet)
	phone.Get("/changes").RequireStatus(http.StatusOK)
}

func TestPasswordChangeRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	failure := phone.changePassword("wrong").RequireError(http.StatusForbidden, "password_incorrect")

	assert.Equal(t, new("currentPassword"), failure.Field)
}

func (d device) deleteAccount(password string) servertest.Response {
	return d.Send(http.MethodPost, "/auth/account/deletion", api.AccountDeletion{Password: password})
}

func TestAccountDeletionRequiresThePassword(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	phone.deleteAccount("wrong").RequireError(http.StatusForbidden, "password_incorrect")
}

func TestAccountDeletionErasesAllItsData(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	page := buildPage("Notes")
	block := buildBlock(page, "first")
	phone.pushMutations(page, block, block.editText(monday, "second"))
	phone.uploadImage("pixels")

	phone.deleteAccount(servertest.Password).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"accounts", "sessions", "records", "revisions", "applied_actions", "media_files"} {
		assert.Zero(t, servertest.QueryValue[int](server, "SELECT count(*) FROM "+table), table)
	}
	assert.Empty(t, listMediaFiles(t, server))
}

func TestAccountDeletionKeepsOtherAccounts(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	phone.pushMutations(buildPage("Notes"))

	device{server.SignUp(strangerEmail), t}.deleteAccount(servertest.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Notes"}, phone.getPageTitles())
}
