package fakes

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"

	"goodturn/server/internal/mail"
)

// LogSender is a mail.Sender that logs each code and keeps it in memory.
type LogSender struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.CodeMessage
}

// NewLogSender returns a LogSender that writes to logger.
func NewLogSender(logger *slog.Logger) *LogSender {
	return &LogSender{logger: logger}
}

// SendCode implements mail.Sender.
func (s *LogSender) SendCode(ctx context.Context, message mail.CodeMessage) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	s.logger.InfoContext(ctx, "e-mail code", "address", message.Address, "code", message.Code)
	return nil
}

// FindLatest returns the newest message whose address ends with addressSuffix.
func (s *LogSender) FindLatest(addressSuffix string) (mail.CodeMessage, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, message := range slices.Backward(s.messages) {
		if strings.HasSuffix(message.Address, addressSuffix) {
			return message, true
		}
	}
	return mail.CodeMessage{}, false
}
