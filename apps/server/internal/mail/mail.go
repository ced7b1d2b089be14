// Package mail sends one-time codes by e-mail.
package mail

import (
	"context"
	"errors"
	"time"
)

// ErrAddressRejected reports that the mail server works but the recipient does not exist.
var ErrAddressRejected = errors.New("recipient address rejected")

// Purpose is what a code confirms.
type Purpose string

// Values of Purpose.
const (
	PurposeSignIn      Purpose = "sign_in"
	PurposeEmailChange Purpose = "email_change"
)

// CodeMessage is a one-time code for one recipient.
type CodeMessage struct {
	Address  string
	Code     string
	Purpose  Purpose
	Lifetime time.Duration
}

// Sender delivers one-time codes.
type Sender interface {
	SendCode(ctx context.Context, message CodeMessage) error
}
