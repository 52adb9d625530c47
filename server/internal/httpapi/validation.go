package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/refusal"
)

// validateRequest checks r against the operation's schemas, and refuses text that PostgreSQL cannot store.
// A body that is not JSON, such as an upload, is left to its handler.
func validateRequest(r *http.Request, route *routers.Route) error {
	for name, values := range r.URL.Query() {
		if slices.ContainsFunc(values, isUnstorable) {
			return newMalformedField(name, refusal.FieldError{Code: "forbidden_character"})
		}
	}
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content["application/json"] != nil
	if hasJSONBody {
		if err := checkJSONBody(r); err != nil {
			return err
		}
	}

	routeParameters := chi.RouteContext(r.Context()).URLParams
	pathParameters := make(map[string]string, len(routeParameters.Keys))
	for index, name := range routeParameters.Keys {
		pathParameters[name] = routeParameters.Values[index]
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  !hasJSONBody,
			SkipSettingDefaults: true,
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

func isUnstorable(value string) bool {
	return !utf8.ValidString(value) || strings.ContainsRune(value, 0)
}

// checkJSONBody refuses a body with invalid UTF-8 or a NUL character, and leaves r.Body readable.
func checkJSONBody(r *http.Request) error {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return convertValidationError(err)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	if !utf8.Valid(body) {
		return newMalformedField("body", refusal.FieldError{Code: "forbidden_character"})
	}
	if err := checkFieldNames(body); err != nil {
		return err
	}
	if !bytes.Contains(body, []byte(`\u0000`)) {
		return nil
	}
	var fields map[string]any
	if err := json.Unmarshal(body, &fields); err != nil {
		return refusal.ErrMalformed
	}
	for name, value := range fields {
		if containsNUL(value) {
			return newMalformedField(name, refusal.FieldError{Code: "forbidden_character"})
		}
	}
	return nil
}

func containsNUL(decoded any) bool {
	switch value := decoded.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case []any:
		return slices.ContainsFunc(value, containsNUL)
	case map[string]any:
		return containsNUL(slices.Collect(maps.Values(value)))
	default:
		return false
	}
}

// convertValidationError names the parameter or body field that err concerns, and the rule that it breaks.
func convertValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return refusal.ErrTooLarge
	}
	if formatError, isFormatError := errors.AsType[*InvalidParamFormatError](err); isFormatError {
		return newMalformedField(formatError.ParamName, refusal.FieldError{Code: "invalid"})
	}

	field := "body"
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return newMalformedField(field, refusal.FieldError{Code: "required"})
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return newMalformedField(field, refusal.FieldError{Code: "invalid"})
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		field = pointer[0]
	}
	return newMalformedField(field, describeSchemaError(schemaError))
}

func describeSchemaError(schemaError *openapi3.SchemaError) refusal.FieldError {
	switch schemaError.SchemaField {
	case "required":
		return refusal.FieldError{Code: "required"}
	case "maxLength":
		return refusal.FieldError{Code: "too_long", Data: map[string]any{"Limit": *schemaError.Schema.MaxLength}}
	default:
		return refusal.FieldError{Code: "malformed", Data: map[string]any{"Reason": schemaError.Reason}}
	}
}

func newMalformedField(field string, fieldError refusal.FieldError) error {
	return &refusal.Error{Kind: refusal.Malformed, Code: refusal.ErrMalformed.Code, Fields: refusal.Fields{field: fieldError}}
}
