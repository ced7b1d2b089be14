package mail

import (
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
)

// The subjects omit the code, because mail servers log subjects.
var textByPurpose = map[Purpose]struct{ subject, instruction string }{
	PurposeSignIn: {
		subject:     "Your Goodturn sign-in code",
		instruction: "Enter this code in Goodturn to sign in:",
	},
	PurposeEmailChange: {
		subject:     "Confirm your new e-mail address",
		instruction: "Enter this code in Goodturn to use this address for your account:",
	},
}

// formatMessage returns message in the Internet Message Format.
func formatMessage(from *netmail.Address, message CodeMessage, sentAt time.Time) []byte {
	text := textByPurpose[message.Purpose]
	recipient := netmail.Address{Address: message.Address}
	return []byte(strings.Join([]string{
		"From: " + from.String(),
		"To: " + recipient.String(),
		"Subject: " + text.subject,
		"Date: " + sentAt.Format(time.RFC1123Z),
		fmt.Sprintf("Message-ID: <%s@%s>", uuid.New(), getDomain(from)),
		"Auto-Submitted: auto-generated",
		"MIME-Version: 1.0",
		"Content-Type: text/plain; charset=utf-8",
		"",
		text.instruction,
		"",
		message.Code,
		"",
		fmt.Sprintf("It works once and expires in %.0f minutes. Don't share it with anyone.", message.Lifetime.Minutes()),
		"If you didn't ask for it, you can ignore this message.",
		"",
	}, "\r\n"))
}

func getDomain(address *netmail.Address) string {
	return address.Address[strings.LastIndex(address.Address, "@")+1:]
}
