package realtime

import (
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// An internal test, because Redis would have to carry the megabytes that fill the kernel's buffers.
func TestSlowClientIsDisconnected(t *testing.T) {
	t.Parallel()
	framesQueued := make(chan struct{})
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		slow := connection{websocket: lo.Must(upgrader.Upgrade(writer, request, nil)), logger: slog.New(slog.DiscardHandler)}
		frame := lo.Must(websocket.NewPreparedMessage(websocket.BinaryMessage, make([]byte, 1<<20)))
		for range 2 * maxQueueLength {
			slow.send(frame)
		}
		close(framesQueued)
	}))
	defer httpServer.Close()
	client, response, err := new(websocket.Dialer).Dial("ws"+strings.TrimPrefix(httpServer.URL, "http"), nil)
	require.NoError(t, err)
	defer func() { assert.NoError(t, errors.Join(response.Body.Close(), client.Close())) }()
	require.NoError(t, client.SetReadDeadline(time.Now().Add(time.Minute)))
	<-framesQueued

	for err == nil {
		_, _, err = client.ReadMessage()
	}

	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure), err)
}
