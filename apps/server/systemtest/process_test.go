//go:build system

package systemtest_test

import (
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory := lo.Must(os.MkdirTemp("", "goodturn-system-"))
	defer func() { lo.Must0(os.RemoveAll(outputDirectory)) }()
	binaryPath = filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "../cmd/server").CombinedOutput(); err != nil {
		panic(fmt.Errorf("build cmd/server: %w\n%s", err, output))
	}
	m.Run()
}

// process is a child process that is killed when the test ends.
type process struct {
	t           *testing.T
	command     *exec.Cmd
	outputPath  string
	waitForExit func() error
}

func startProcess(t *testing.T, environment []string, name string, arguments ...string) *process {
	t.Helper()
	output := lo.Must(os.CreateTemp(t.TempDir(), "output"))
	command := exec.Command(name, arguments...)
	command.Env, command.Stdout, command.Stderr = environment, output, output
	require.NoError(t, errors.Join(command.Start(), output.Close()))
	child := &process{t: t, command: command, outputPath: output.Name(), waitForExit: sync.OnceValue(command.Wait)}
	t.Cleanup(func() {
		child.killProcess()
		if t.Failed() {
			t.Logf("output of %v:\n%s", command.Args, child.readOutput())
		}
	})
	return child
}

// killProcess sends SIGKILL, unless the process has exited, and waits.
func (p *process) killProcess() {
	if err := p.command.Process.Kill(); !errors.Is(err, os.ErrProcessDone) {
		assert.Error(p.t, p.waitForExit())
	}
}

// terminateProcess sends SIGTERM and requires exit status 0.
func (p *process) terminateProcess() {
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	require.NoError(p.t, p.waitForExit())
}

func (p *process) readOutput() string {
	return string(lo.Must(os.ReadFile(p.outputPath)))
}

// findFreeAddress releases the port before a child binds it, so these tests do not run in parallel.
func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, description)
}

func waitForListener(t *testing.T, address string) {
	t.Helper()
	waitUntil(t, address+" accepts connections", func() bool {
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	})
}
