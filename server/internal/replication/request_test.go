package replication

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/apischema"
	"sheaf/server/internal/apperror"
)

func encodeBlockAction(content string) string {
	const id, timestamp = `"7aea013e-ee84-4428-bda5-930ebeb90af6"`, `"2024-03-04T12:00:00.000Z"`
	return `{"id":` + id + `,"kind":"edit","createdAt":` + timestamp + `,"payload":{"mutations":[{"entity":"block","changedFields":["content"],` +
		`"record":{"id":` + id + `,"updatedAt":` + timestamp + `,"deletedAt":null,"pageId":` + id +
		`,"order":1,"type":"text","checked":null,"mediaId":null,"content":` + content + `}}]}}`
}

var unusableActions = []string{
	"null",
	"7",
	"{}",
	encodeBlockAction(`{"number":1e999}`),
	encodeBlockAction(`{"text":"a","text":"b"}`),
	encodeBlockAction(`{"nested":` + strings.Repeat("[", 200) + strings.Repeat("]", 200) + `}`),
}

func TestUnusableActionIsRejectedAlone(t *testing.T) {
	t.Parallel()
	for _, unusable := range unusableActions {
		actions, err := parseActions(strings.NewReader(`{"actions":[` + unusable + `,` + encodeBlockAction(`{}`) + `]}`))

		require.NoError(t, err, unusable)
		require.Error(t, actions[0].rejection, unusable)
		assert.NoError(t, actions[1].rejection, unusable)
	}
}

func TestRequestMayHaveNoActions(t *testing.T) {
	t.Parallel()
	actions, err := parseActions(strings.NewReader(`{"actions":[]}`))

	require.NoError(t, err)
	assert.Empty(t, actions)
}

func TestRequestAboveTheActionLimitIsRefused(t *testing.T) {
	t.Parallel()
	_, err := parseActions(strings.NewReader(`{"actions":[` + strings.Repeat("0,", maxActionCount) + `0]}`))

	assert.ErrorContains(t, err, "maxActionCount")
}

// FuzzParseActions checks that each action is either rejected with a client error or can be stored.
func FuzzParseActions(f *testing.F) {
	f.Add(`{"actions":[` + encodeBlockAction(`{"text":"a\u0000\ud800"}`) + `]}`)
	for _, unusable := range unusableActions {
		f.Add(`{"actions":[` + unusable + `]}`)
	}
	f.Fuzz(func(t *testing.T, body string) {
		actions, err := parseActions(strings.NewReader(body))
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
		for _, action := range actions {
			if action.rejection != nil {
				require.ErrorAs(t, action.rejection, new(*apperror.Error))
			}
			for _, incoming := range action.mutations {
				created := mergeMutation(nil, incoming, incoming.getEditTime(time.Now()))
				require.NoError(t, apischema.ValidateValue(entities[created.key.entity].schema, map[string]any(created.values), "record"))
				require.NotContains(t, fmt.Sprint(created.values), "\x00")
			}
		}
	})
}
