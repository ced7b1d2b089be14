package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apptest/smtptest"
	"goodturn/server/internal/mail"
)

const recipient = "ana@example.com"

func newMessage(address string) mail.CodeMessage {
	return mail.CodeMessage{Address: address, Code: "042917", Purpose: mail.PurposeSignIn, Lifetime: 10 * time.Minute}
}

func newSender(serverURL string) *mail.SMTPSender {
	return lo.Must(mail.NewSMTPSender(mail.SMTPConfig{URL: serverURL, From: "Goodturn <codes@example.com>"}))
}

// newRemoteSender returns a sender that treats the loopback server as a remote host.
func newRemoteSender(scheme string, server *smtptest.Server, roots *x509.CertPool) *mail.SMTPSender {
	sender := newSender(scheme + "://mailer:p%40ss@example.com:587")
	sender.RedirectTo(server.Address, roots)
	return sender
}

// loadCertificate returns httptest's certificate for example.com and a pool that trusts it.
func loadCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, roots
}

func TestSendCodeDeliversWellFormedMessage(t *testing.T) {
	t.Parallel()
	server := smtptest.StartServer(t, smtptest.Options{})

	require.NoError(t, newSender("smtp://"+server.Address).SendCode(t.Context(), newMessage(recipient)))

	content := server.GetLatest(recipient).Content
	message := lo.Must(netmail.ReadMessage(strings.NewReader(content)))
	assert.Equal(t, "<"+recipient+">", message.Header.Get("To"))
	assert.Equal(t, "Your Goodturn sign-in code", message.Header.Get("Subject"))
	assert.Contains(t, content, "\r\n042917\r\n")
	assert.Contains(t, content, "expires in 10 minutes")
}

func TestRemoteServerReceivesCredentialsOverTLS(t *testing.T) {
	t.Parallel()
	tlsConfig, roots := loadCertificate()
	for _, scheme := range []string{"smtp", "smtps"} {
		server := smtptest.StartServer(t, smtptest.Options{TLSConfig: tlsConfig, IsImplicitTLS: scheme == "smtps"})

		require.NoError(t, newRemoteSender(scheme, server, roots).SendCode(t.Context(), newMessage(recipient)))

		actual := server.GetLatest(recipient)
		assert.Equal(t, smtptest.Delivery{Content: actual.Content, Username: "mailer", Password: "p@ss", IsTLS: true}, actual)
	}
}

func TestRemoteServerWithoutSTARTTLSIsRefused(t *testing.T) {
	t.Parallel()
	server := smtptest.StartServer(t, smtptest.Options{})

	err := newRemoteSender("smtp", server, nil).SendCode(t.Context(), newMessage(recipient))

	require.ErrorContains(t, err, "STARTTLS")
	assert.Zero(t, server.GetLatest(recipient))
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	t.Parallel()
	tlsConfig, _ := loadCertificate()
	server := smtptest.StartServer(t, smtptest.Options{TLSConfig: tlsConfig})

	err := newRemoteSender("smtp", server, x509.NewCertPool()).SendCode(t.Context(), newMessage(recipient))

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestUnknownRecipientIsReportedAsRejectedAddress(t *testing.T) {
	t.Parallel()
	server := smtptest.StartServer(t, smtptest.Options{})

	err := newSender("smtp://"+server.Address).SendCode(t.Context(), newMessage(smtptest.UnknownAddress))

	assert.ErrorIs(t, err, mail.ErrAddressRejected)
}

func TestAddressWithLineBreakIsRefused(t *testing.T) {
	t.Parallel()
	server := smtptest.StartServer(t, smtptest.Options{})

	err := newSender("smtp://"+server.Address).SendCode(t.Context(), newMessage(recipient+"\r\nBcc: ben@example.com"))

	assert.Error(t, err)
}

func TestUnresponsiveServerFailsAtContextDeadline(t *testing.T) {
	t.Parallel()
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	err := newSender("smtp://"+listener.Addr().String()).SendCode(ctx, newMessage(recipient))

	assert.Error(t, err)
}

func TestInvalidURLIsRefusedWithoutRevealingPassword(t *testing.T) {
	t.Parallel()
	for _, serverURL := range []string{
		"http://mailer:hunter2@localhost:25",
		"smtp://mailer:hunter2@localhost",
		"smtp://mailer:hunter2@localhost:465",
		"smtp://mailer:hunter2@localhost:port",
	} {
		_, err := mail.NewSMTPSender(mail.SMTPConfig{URL: serverURL, From: "codes@example.com"})

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
