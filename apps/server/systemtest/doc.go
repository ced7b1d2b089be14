// Package systemtest runs two instances of the production binary against PostgreSQL, a redis-server
// from PATH, an SMTP server and an S3-protocol server, the last three on loopback:
//
//	go test -tags system ./systemtest
package systemtest
