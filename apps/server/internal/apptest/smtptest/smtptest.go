// Package smtptest runs an SMTP server on loopback that keeps the messages it receives.
package smtptest

import (
	"crypto/tls"
	"io"
	"net"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// UnknownAddress is a recipient that the server rejects.
const UnknownAddress = "unknown@example.com"

// Delivery is one received message.
type Delivery struct {
	Content  string
	Username string
	Password string
	IsTLS    bool
}

// Server is a running SMTP server.
type Server struct {
	Address string
	// Stop closes the listener. It also runs when the test ends.
	Stop func()

	mutex      sync.Mutex
	deliveries map[string]Delivery
}

// Options selects the server's use of TLS. The zero value is plain text.
type Options struct {
	TLSConfig     *tls.Config
	IsImplicitTLS bool
}

// StartServer starts a Server on a free port.
func StartServer(t *testing.T, options Options) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if options.IsImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	server := &Server{Address: listener.Addr().String(), deliveries: map[string]Delivery{}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isTLS := connection.TLSConnectionState()
		return &session{server: server, delivery: Delivery{IsTLS: isTLS}}, nil
	}))
	smtpServer.TLSConfig = options.TLSConfig

	var group sync.WaitGroup
	group.Go(func() { assert.ErrorIs(t, smtpServer.Serve(listener), net.ErrClosed) })
	server.Stop = sync.OnceFunc(func() {
		require.NoError(t, listener.Close())
		group.Wait()
	})
	t.Cleanup(server.Stop)
	return server
}

// GetLatest returns the newest delivery to recipient, or the zero value if there is none.
func (s *Server) GetLatest(recipient string) Delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.deliveries[recipient]
}

// session implements smtp.AuthSession.
type session struct {
	server    *Server
	recipient string
	delivery  Delivery
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.delivery.Username, s.delivery.Password = username, password
		return nil
	}), nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownAddress {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such mailbox"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	var content strings.Builder
	if _, err := io.Copy(&content, reader); err != nil {
		return err
	}
	s.delivery.Content = content.String()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries[s.recipient] = s.delivery
	return nil
}
