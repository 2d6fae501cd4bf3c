package httpapi

import (
	"cmp"

	"github.com/gin-gonic/gin"

	"sheaf/server/api"
	"sheaf/server/internal/auth"
)

func getClient(c *gin.Context, deviceName *string) auth.Client {
	return auth.Client{IPAddress: c.ClientIP(), DeviceName: cmp.Or(getValue(deviceName), "Unknown device")}
}

// Register implements POST /auth/register.
func (h *Handlers) Register(c *gin.Context) {
	var body api.Credentials
	if !readJSON(c, &body) {
		return
	}
	result, err := h.Auth.Register(c.Request.Context(), getClient(c, body.DeviceName), body.Email, body.Password)
	writeJSON(c, result, err)
}

// Login implements POST /auth/login.
func (h *Handlers) Login(c *gin.Context) {
	var body api.Credentials
	if !readJSON(c, &body) {
		return
	}
	result, err := h.Auth.Login(c.Request.Context(), getClient(c, body.DeviceName), body.Email, body.Password)
	writeJSON(c, result, err)
}

// Logout implements POST /auth/logout.
func (h *Handlers) Logout(c *gin.Context) {
	h.RevokeSession(c, getSession(c).ID)
}

// RequestSignInCode implements POST /auth/code.
func (h *Handlers) RequestSignInCode(c *gin.Context) {
	var body api.SignInCodeRequest
	if !readJSON(c, &body) {
		return
	}
	writeNoContent(c, h.Auth.RequestCode(c.Request.Context(), getClient(c, nil), body.Email))
}

// VerifySignInCode implements POST /auth/code/verify.
func (h *Handlers) VerifySignInCode(c *gin.Context) {
	var body api.SignInCodeVerification
	if !readJSON(c, &body) {
		return
	}
	result, err := h.Auth.VerifyCode(c.Request.Context(), getClient(c, body.DeviceName), body.Email, body.Code, body.NewPassword)
	writeJSON(c, result, err)
}

// ChangePassword implements PUT /auth/password.
func (h *Handlers) ChangePassword(c *gin.Context) {
	var body api.PasswordChange
	if !readJSON(c, &body) {
		return
	}
	writeNoContent(c, h.Auth.ChangePassword(c.Request.Context(), getSession(c), body.CurrentPassword, body.NewPassword))
}

// ListSessions implements GET /auth/sessions.
func (h *Handlers) ListSessions(c *gin.Context) {
	sessions, err := h.Auth.ListSessions(c.Request.Context(), getSession(c))
	writeJSON(c, api.SessionList{Sessions: sessions}, err)
}

// RevokeSession implements DELETE /auth/sessions/{id}.
func (h *Handlers) RevokeSession(c *gin.Context, id api.ID) {
	writeNoContent(c, h.Auth.RevokeSession(c.Request.Context(), getSession(c).AccountID, id))
}

// DeleteAccount implements POST /auth/account/deletion.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	var body api.AccountDeletion
	if !readJSON(c, &body) {
		return
	}
	h.finishDeletion(c, h.Auth.DeleteAccount(c.Request.Context(), getSession(c), body.Password))
}
