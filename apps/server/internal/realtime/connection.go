package realtime

import (
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxQueueLength = 256
	writeTimeout   = 10 * time.Second
	closeTimeout   = time.Second
)

// connection is the write side of a WebSocket. Its methods never block. It has a writer goroutine
// only while frames are queued, so an idle socket holds no second stack.
type connection struct {
	websocket *websocket.Conn
	logger    *slog.Logger

	mutex     sync.Mutex
	queue     []*websocket.PreparedMessage
	hasWriter bool
	isClosed  bool
}

// send queues frame. It closes the connection of a client that is maxQueueLength frames behind.
func (c *connection) send(frame *websocket.PreparedMessage) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case c.isClosed:
	case !c.hasWriter:
		c.hasWriter = true
		go c.writeFrames(frame)
	case len(c.queue) < maxQueueLength:
		c.queue = append(c.queue, frame)
	default:
		c.closeLocked(websocket.CloseTryAgainLater)
	}
}

// writeFrames writes frame, and then the queue until it is empty.
func (c *connection) writeFrames(frame *websocket.PreparedMessage) {
	for ; frame != nil; frame = c.dequeueFrame() {
		err := c.websocket.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err == nil {
			err = c.websocket.WritePreparedMessage(frame)
		}
		if err != nil {
			c.close(websocket.CloseTryAgainLater)
		}
	}
}

// dequeueFrame returns nil, and releases the writer, if the queue is empty.
func (c *connection) dequeueFrame() *websocket.PreparedMessage {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.queue) == 0 {
		c.queue, c.hasWriter = nil, false
		return nil
	}
	frame := c.queue[0]
	c.queue = c.queue[1:]
	return frame
}

// close drops the queued frames and closes the connection with code. Later calls do nothing.
func (c *connection) close(code int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.isClosed {
		c.closeLocked(code)
	}
}

func (c *connection) closeLocked(code int) {
	c.queue, c.isClosed = nil, true
	go func() {
		payload := websocket.FormatCloseMessage(code, "")
		err := c.websocket.WriteControl(websocket.CloseMessage, payload, time.Now().Add(closeTimeout))
		if err = errors.Join(err, c.websocket.Close()); err != nil {
			// Expected whenever the client has closed first.
			c.logger.Debug("close socket", "code", code, "error", err)
		}
	}()
}
