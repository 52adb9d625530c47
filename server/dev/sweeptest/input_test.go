package sweeptest

import (
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// oversizedLength exceeds the limit of every string, and fits into the limit of the request headers.
const oversizedLength = 20_000

// listValues returns the values that a test tries for one input.
type listValues func(target position, schema *openapi3.Schema) []any

// sweepInputs sends, for each input of each operation, the valid request with that input replaced by each listed value.
func sweepInputs(t *testing.T, list listValues, assertResponse func(*testing.T, operation, response, string)) {
	s := newSweep(t)
	runForEachOperation(t, func(o operation) bool { return len(o.inputs) > 0 }, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for target, schema := range o.inputs {
			for _, value := range list(target, schema) {
				received := s.sendRequest(t, valid.withValue(target, value))
				assertResponse(t, o, received, fmt.Sprint(target, " = ", value))
				// A change can make the resource refuse the next request before it reads the input.
				if received.statusCode < http.StatusBadRequest && o.method != http.MethodGet {
					valid = s.buildValidRequest(t, o)
				}
			}
		}
	})
}

// hasFallback is true for the language of a web page, which shows Latvian in place of an unknown one.
func hasFallback(target position) bool {
	return target == position{openapi3.ParameterInQuery, "lang"}
}

func TestValidRequest_Succeeds(t *testing.T) {
	// These need a real provider, a link from an e-mail, a WebSocket handshake or the app link settings.
	expectedStatusCodes := map[string]int{
		"exchangeAuthorizationCode":    http.StatusForbidden,
		"getIdentityForm":              http.StatusBadRequest,
		"receiveIdentityCallbackQuery": http.StatusBadRequest,
		"receiveIdentityCallbackForm":  http.StatusBadRequest,
		"showEmailConfirmation":        http.StatusNotFound,
		"confirmEmail":                 http.StatusNotFound,
		"showUnsubscribe":              http.StatusNotFound,
		"unsubscribe":                  http.StatusNotFound,
		"watchLiveCount":               http.StatusBadRequest,
		"getAppleAppSiteAssociation":   http.StatusNotFound,
		"getAndroidAssetLinks":         http.StatusNotFound,
	}
	s := newSweep(t)
	runForEachOperation(t, isAnyOperation, func(t *testing.T, o operation) {
		received := s.sendRequest(t, s.buildValidRequest(t, o))

		if expectedStatusCode, isListed := expectedStatusCodes[o.OperationID]; isListed {
			assertRefusedWith(t, o, received, expectedStatusCode, "valid request")
		} else {
			assert.Less(t, received.statusCode, http.StatusBadRequest, received.body)
		}
	})
}

func TestNUL_IsRefusedInPathQueryAndBody(t *testing.T) {
	sweepInputs(t, func(target position, schema *openapi3.Schema) []any {
		if target.location == openapi3.ParameterInHeader {
			return nil
		}
		return []any{"\x00", fmt.Sprint(getSampleValue(target.name, schema), "\x00")}
	}, assertRefused)
}

// net/http refuses these itself, in plain text.
func TestNUL_IsRefusedInHeader(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, isAnyOperation, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		targets := []position{{"header", "Authorization"}, {"header", "Accept-Language"}, {"header", "Cookie"}}
		for target := range o.inputs {
			if target.location == openapi3.ParameterInHeader {
				targets = append(targets, target)
			}
		}
		for _, target := range targets {
			assert.Equal(t, http.StatusBadRequest, s.sendRequest(t, valid.withValue(target, "a\x00b")).statusCode, target)
		}
	})
}

func TestInvalidUTF8_IsRefused(t *testing.T) {
	sweepInputs(t, func(target position, _ *openapi3.Schema) []any {
		switch {
		case hasFallback(target):
			return nil
		case target.location == inBody:
			return []any{json.RawMessage("\"a\xff\"")}
		default:
			return []any{"a\xff"}
		}
	}, assertRefused)
}

func TestOversizedValue_IsRefused(t *testing.T) {
	sweepInputs(t, func(target position, schema *openapi3.Schema) []any {
		switch {
		case hasFallback(target):
			return nil
		case schema.Type.Is("array"):
			return []any{slices.Repeat([]any{getSampleValue("", schema.Items.Value)}, 1000)}
		default:
			return []any{strings.Repeat("a", oversizedLength)}
		}
	}, assertRefused)
}

func listWrongTypes(target position, schema *openapi3.Schema) (values []any) {
	if target.location != inBody {
		return nil
	}
	for typeName, value := range map[string]any{"string": "1", "integer": 1, "boolean": true, "array": []any{}, "object": struct{}{}} {
		if !schema.Type.Is(typeName) {
			values = append(values, value)
		}
	}
	if !schema.Nullable {
		values = append(values, nil)
	}
	return values
}

func TestWrongType_IsRefused(t *testing.T) {
	sweepInputs(t, listWrongTypes, assertRefused)
}

// listSchemaViolations returns values of the right JSON type that schema forbids.
func listSchemaViolations(target position, schema *openapi3.Schema) (values []any) {
	switch {
	case hasFallback(target):
	case schema.Type.Is("integer"):
		values = []any{1.5, math.MaxInt32 + 1, math.MinInt32 - 1, json.Number("9223372036854775808"), json.Number("1e400")}
		if schema.Min != nil {
			values = append(values, int(*schema.Min)-1)
		}
		if schema.Max != nil {
			values = append(values, int(*schema.Max)+1)
		}
	case strings.HasPrefix(schema.Format, "date"):
		values = []any{"", "10.01.2027", "0000-00-00", "2027-02-30", "2027-02-30T00:00:00Z", "10000-01-01", "-0001-01-01", "infinity"}
	case len(schema.Enum) > 0 || schema.Pattern != "" || schema.Format == "uuid" || target.name == "cursor":
		values = []any{"not valid!"}
	}
	return values
}

func TestSchemaViolation_IsRefused(t *testing.T) {
	sweepInputs(t, listSchemaViolations, assertRefused)
}

// encoding/json ignores the case of a field name, and the schema validator does not.
func TestSchemaViolation_IsRefusedUnderFieldNameInOtherCase(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, hasJSONBody, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		validBody := strings.TrimSuffix(string(valid.encodeBody(t)), "}")
		for target, schema := range o.inputs {
			if target.location != inBody || strings.Contains(target.name, ".") {
				continue
			}
			for _, value := range listSchemaViolations(target, schema) {
				encodedValue, err := json.Marshal(value)
				require.NoError(t, err)
				field := fmt.Sprintf("%q:%s", strings.ToUpper(target.name), encodedValue)

				assertRefusedWith(t, o, s.sendRequest(t, valid.withBody(validBody+","+field+"}")), http.StatusBadRequest, field)
			}
		}
	})
}

func encodeCursor(sortKey int64) string {
	return base64.RawURLEncoding.EncodeToString(append(binary.BigEndian.AppendUint64(nil, uint64(sortKey)), uuid.Max[:]...))
}

// listExtremeValues returns values that schema allows, at the ends of their range.
func listExtremeValues(target position, schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is("integer"):
		return []any{0, -1, math.MaxInt32, math.MinInt32}
	case schema.Format == "date":
		return []any{"0000-01-01", "0001-01-01", "9999-12-31"}
	case schema.Format == "date-time":
		return []any{"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59"}
	case schema.Format == "uuid":
		return []any{uuid.Nil, uuid.Max}
	case target.name == "month":
		return []any{"0000-01", "9999-12"}
	case target.name == "cursor":
		return []any{encodeCursor(0), encodeCursor(-1), encodeCursor(time.Date(9998, 1, 1, 0, 0, 0, 0, time.UTC).UnixMicro())}
	case hasFallback(target):
		return []any{"xx", "a\xff", strings.Repeat("a", oversizedLength)}
	case schema.Type.Is("string") && target.location != openapi3.ParameterInPath:
		return []any{"", " ", "\u202e\u0301😀", `%_\'"&|!():*<>{{.}}`}
	default:
		return nil
	}
}

func TestExtremeValue_IsAcceptedOrRefused(t *testing.T) {
	sweepInputs(t, listExtremeValues, assertAcceptedOrRefused)
}

// The sort order decides the column, and so the SQL type, that a cursor is compared with.
func TestExtremeCursor_IsAcceptedOrRefusedInEverySortOrder(t *testing.T) {
	s := newSweep(t)
	sortPosition, cursorPosition := position{"query", "sort"}, position{"query", "cursor"}
	runForEachOperation(t, func(o operation) bool { return o.inputs[sortPosition] != nil }, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for _, sort := range o.inputs[sortPosition].Enum {
			for _, cursor := range listExtremeValues(cursorPosition, o.inputs[cursorPosition]) {
				received := s.sendRequest(t, valid.withValue(sortPosition, sort).withValue(cursorPosition, cursor))

				assertAcceptedOrRefused(t, o, received, fmt.Sprint(sort, " ", cursor))
			}
		}
	})
}
