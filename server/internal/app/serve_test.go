package app

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeFinishesAnActiveRequestBeforeItReturns(t *testing.T) {
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		time.Sleep(100 * time.Millisecond)
		writer.WriteHeader(http.StatusNoContent)
	})
	addresses, serveErrors := make(chan net.Addr, 1), make(chan error, 1)
	go func() {
		serveErrors <- Serve(ctx, "127.0.0.1:0", handler, func(address net.Addr) { addresses <- address })
	}()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+(<-addresses).String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
