package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeclock"
)

const (
	// runMainVariable makes the test binary act as the rosini command, so that no test has to compile one.
	runMainVariable = "ROSINI_TEST_RUN_MAIN"
	processTimeout  = time.Minute
)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// serverProcess is a `rosini serve` process, which is killed when the test ends.
type serverProcess struct {
	t         *testing.T
	command   *exec.Cmd
	addresses chan string
	exited    chan struct{}
}

// launchProcess starts a process with the settings of buildEnvironment and then settings, and does not wait for it.
func launchProcess(t *testing.T, databaseURL string, settings map[string]string) *serverProcess {
	t.Helper()
	environment := buildEnvironment(t)
	environment["DATABASE_URL"] = databaseURL
	maps.Copy(environment, settings)

	command := exec.Command(os.Args[0], "serve")
	command.Env = []string{runMainVariable + "=true", "HTTP_ADDRESS=127.0.0.1:0", "DATABASE_MAX_CONNECTIONS=10", "GORACE=halt_on_error=1"}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	logPipe, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	process := &serverProcess{t: t, command: command, addresses: make(chan string, 1), exited: make(chan struct{})}
	go func() {
		process.readLog(bufio.NewScanner(logPipe))
		// waitForExit reads the result from command.ProcessState.
		_ = command.Wait()
		close(process.exited)
	}()
	t.Cleanup(process.kill)
	return process
}

// startProcess is launchProcess, and returns when the process listens.
func startProcess(t *testing.T, databaseURL string, settings map[string]string) (process *serverProcess, serverURL string) {
	t.Helper()
	process = launchProcess(t, databaseURL, settings)
	return process, process.waitForURL()
}

// readLog finds the listen address, and copies warnings and errors to the test's output.
func (p *serverProcess) readLog(lines *bufio.Scanner) {
	for lines.Scan() {
		var entry struct{ Level, Msg, Address string }
		if err := json.Unmarshal(lines.Bytes(), &entry); err != nil || entry.Level != "INFO" {
			fmt.Fprintln(p.t.Output(), lines.Text())
		} else if entry.Msg == "listening" {
			p.addresses <- entry.Address
		}
	}
}

func (p *serverProcess) waitForURL() string {
	p.t.Helper()
	select {
	case address := <-p.addresses:
		return "http://" + address
	case <-p.exited:
		require.FailNow(p.t, "process exited before it listened")
	case <-time.After(processTimeout):
		require.FailNow(p.t, "process did not listen within processTimeout")
	}
	return ""
}

func (p *serverProcess) waitForExit() (exitCode int) {
	p.t.Helper()
	select {
	case <-p.exited:
	case <-time.After(processTimeout):
		require.FailNow(p.t, "process did not exit within processTimeout")
	}
	return p.command.ProcessState.ExitCode()
}

func (p *serverProcess) sendSignal(signal syscall.Signal) {
	assert.NoError(p.t, p.command.Process.Signal(signal))
}

// kill sends SIGKILL, unless the process has exited, and waits for the exit.
func (p *serverProcess) kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

// newFixtureServer prepares users and initiatives for a process, at the system time that the process uses.
func newFixtureServer(t *testing.T) *apitest.Server {
	return apitest.NewStoppedServer(t,
		apitest.WithSetting("PERSONAL_CODE_HASH_KEY", testHashKey),
		func(options *devserver.Options) { options.Clock = &fakeclock.Clock{} },
	)
}
