package providers

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/url"
	"os"
	"strings"
)

// settingReader reads the settings of one provider, and collects their errors so that one start reports them all.
type settingReader struct {
	environment map[string]string
	prefix      string

	hasAnySetting bool
	failures      []error
}

func (r *settingReader) addFailure(name string, err error) {
	r.failures = append(r.failures, fmt.Errorf("%s%s: %w", r.prefix, name, err))
}

func (r *settingReader) readOptional(name string) string {
	value := strings.TrimSpace(r.environment[r.prefix+name])
	r.hasAnySetting = r.hasAnySetting || value != ""
	return value
}

func (r *settingReader) readRequired(name string) string {
	value := r.readOptional(name)
	if value == "" {
		r.addFailure(name, fmt.Errorf("required, because another %s* setting is set", r.prefix))
	}
	return value
}

// readURL requires TLS, except on the loopback interface, where no traffic leaves the host.
func (r *settingReader) readURL(defaultURL string) string {
	value := cmp.Or(r.readOptional("URL"), defaultURL)
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && !isLoopbackHTTP(parsed)) {
		r.addFailure("URL", errors.New("expected an https:// URL"))
	}
	return value
}

func isLoopbackHTTP(parsed *url.URL) bool {
	return parsed.Scheme == "http" && net.ParseIP(parsed.Hostname()).IsLoopback()
}

// readFile parses the file whose path is the required setting name. After a failure it returns the zero value.
func readFile[Value any](reader *settingReader, name string, parse func([]byte) (Value, error)) (value Value) {
	path := reader.readRequired(name)
	if path == "" {
		return value
	}
	// The error of os.ReadFile would print the key.
	if strings.Contains(path, "-----BEGIN") {
		reader.addFailure(name, errors.New("expected the path of a PEM file, not its content"))
		return value
	}
	content, err := os.ReadFile(path)
	if err == nil {
		value, err = parse(content)
	}
	if err != nil {
		reader.addFailure(name, err)
	}
	return value
}
