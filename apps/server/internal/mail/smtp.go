package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"strings"
	"time"
)

// sendTimeout bounds the whole SMTP conversation; net/smtp has no timeout of its own.
const sendTimeout = 10 * time.Second

// SMTPConfig holds the settings of an SMTPSender.
type SMTPConfig struct {
	// URL has the scheme smtps for implicit TLS, or smtp for STARTTLS.
	URL  string `env:"SMTP_URL,notEmpty"`
	From string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender is a Sender that opens one connection per message. It requires TLS except on loopback.
type SMTPSender struct {
	serverURL        *url.URL
	from             *netmail.Address
	tlsConfig        *tls.Config
	requiresSTARTTLS bool
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings SMTPConfig) (*SMTPSender, error) {
	serverURL, err := url.Parse(settings.URL)
	if err != nil || serverURL.Port() == "" || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") {
		// The parser's error repeats the URL, which can hold a password.
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[USER:PASSWORD@]HOST:PORT")
	}
	if serverURL.Scheme == "smtp" && serverURL.Port() == "465" {
		return nil, errors.New("SMTP_URL with port 465 must have the scheme smtps")
	}
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", settings.From, err)
	}
	host := serverURL.Hostname()
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	return &SMTPSender{
		serverURL:        serverURL,
		from:             from,
		tlsConfig:        &tls.Config{ServerName: host},
		requiresSTARTTLS: serverURL.Scheme == "smtp" && !isLoopback,
	}, nil
}

// SendCode implements Sender.
func (s *SMTPSender) SendCode(ctx context.Context, message CodeMessage) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.serverURL.Host)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// Runs on return too. Closing interrupts a blocked read or write.
	context.AfterFunc(ctx, func() {
		connection.Close() //nolint:errcheck // The connection is already closed after QUIT.
	})

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session: %w", err)
	}
	if err := s.transmitMessage(client, message); err != nil {
		return fmt.Errorf("send SMTP message: %w", err)
	}
	client.Quit() //nolint:errcheck // The server has accepted the message, so its code must stay valid.
	return nil
}

func (s *SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	if s.serverURL.Scheme == "smtps" {
		connection = tls.Client(connection, s.tlsConfig)
	}
	host := s.serverURL.Hostname()
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(getDomain(s.from)); err != nil {
		return nil, err
	}
	if s.requiresSTARTTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if credentials := s.serverURL.User; credentials != nil {
		password, _ := credentials.Password()
		return client, client.Auth(smtp.PlainAuth("", credentials.Username(), password, host))
	}
	return client, nil
}

func (s *SMTPSender) transmitMessage(client *smtp.Client, message CodeMessage) error {
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	// Rcpt refuses an address with a line break, so the address cannot add a header.
	if err := client.Rcpt(message.Address); err != nil {
		return classifyRecipientError(err)
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	_, err = writer.Write(formatMessage(s.from, message, time.Now()))
	return errors.Join(err, writer.Close())
}

// classifyRecipientError detects RFC 3463's statuses for a bad destination mailbox, system or syntax.
func classifyRecipientError(err error) error {
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		switch status, _, _ := strings.Cut(reply.Msg, " "); status {
		case "5.1.1", "5.1.2", "5.1.3":
			return ErrAddressRejected
		}
	}
	return err
}
