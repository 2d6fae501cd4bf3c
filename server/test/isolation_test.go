package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/api"
	"sheaf/server/internal/servertest"
)

func TestNoRouteExposesOrChangesAnotherAccount(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	page := buildPage("secret title")
	block := buildBlock(page, "secret revision")
	phone.pushMutations(buildPage("secret page"), page, block, block.editText(monday, "secret text"), page.deleteRecord(monday))
	ownedIDs := []string{page.getID(), block.getID(), phone.uploadImage("secret file").String(), getCurrentSession(phone.Client).ID.String()}
	expectedChanges := phone.pullChanges("").Changes
	stranger := server.SignUp(strangerEmail)

	responses := []servertest.Response{stranger.Get("/changes"), stranger.Get("/pages")}
	for _, route := range listRoutes() {
		if !strings.Contains(route.path, "{id}") {
			continue
		}
		for _, id := range ownedIDs {
			responses = append(responses, stranger.Send(route.method, route.getPath(id), buildBodyWithID(route, id)))
		}
	}

	for _, response := range responses {
		assert.Less(t, response.StatusCode, http.StatusInternalServerError)
		assert.NotContains(t, string(response.Body), "secret")
	}
	assert.Equal(t, expectedChanges, phone.pullChanges("").Changes)
}

func buildBodyWithID(route route, id string) any {
	if route.RequestBody == nil {
		return nil
	}
	body := buildSampleValue(route.RequestBody.Value.Content["application/json"].Schema.Value).(object)
	body["id"], body["updatedAt"] = id, wednesday
	return body
}

func TestReplayWithIDsOfAnotherAccountWritesSeparateRecords(t *testing.T) {
	t.Parallel()
	server, phone, _, block := startWithBlock(t)
	stranger := device{server.SignUp(strangerEmail), t}

	stranger.pushMutations(block.editText(wednesday, "overwritten"))

	assert.Equal(t, "original", phone.getText(block))
	assert.Equal(t, "overwritten", stranger.getText(block))
}

func TestActionIDOfAnotherAccountIsNotARepeat(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	action := buildAction(buildPage("Notes"))
	device{server.SignUp(strangerEmail), t}.replayActions(action)

	phone.replayActions(action)

	assert.Equal(t, []string{"Notes"}, phone.getPageTitles())
}

func TestSessionListOmitsOtherAccounts(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)

	sessions := servertest.Decode[api.SessionList](server.SignUp(strangerEmail).Get("/auth/sessions")).Sessions

	assert.Len(t, sessions, 1)
}
