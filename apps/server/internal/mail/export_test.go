package mail

import "crypto/x509"

// RedirectTo makes the sender connect to address and trust roots, keeping the TLS policy of its URL.
func (s *SMTPSender) RedirectTo(address string, roots *x509.CertPool) {
	s.serverURL.Host = address
	s.tlsConfig.RootCAs = roots
}
