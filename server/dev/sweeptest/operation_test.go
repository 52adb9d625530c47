package sweeptest

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/api"
)

const defaultMaxBodyBytes = 128 << 10

type operation struct {
	*openapi3.Operation
	method, path string
	// inputs holds the schema of every parameter and of every JSON body field.
	inputs map[position]*openapi3.Schema
}

func listOperations(t *testing.T) (operations []operation) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		pathItem := document.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			operations = append(operations, loadOperation(pathItem, method, path))
		}
	}
	return operations
}

// runForEachOperation runs test as a subtest for each operation of openapi.yaml for which isSelected is true.
func runForEachOperation(t *testing.T, isSelected func(operation) bool, test func(*testing.T, operation)) {
	selected := slices.DeleteFunc(listOperations(t), func(o operation) bool { return !isSelected(o) })
	require.NotEmpty(t, selected)
	for _, o := range selected {
		t.Run(o.OperationID, func(t *testing.T) { test(t, o) })
	}
}

func loadOperation(pathItem *openapi3.PathItem, method, path string) operation {
	loaded := operation{pathItem.GetOperation(method), method, path, map[position]*openapi3.Schema{}}
	for _, parameter := range slices.Concat(pathItem.Parameters, loaded.Parameters) {
		loaded.inputs[position{parameter.Value.In, parameter.Value.Name}] = parameter.Value.Schema.Value
	}
	if schema := loaded.getJSONSchema(); schema != nil {
		loaded.addBodyInputs("", schema)
	}
	return loaded
}

func (o operation) addBodyInputs(namePrefix string, schema *openapi3.Schema) {
	for _, part := range schema.AllOf {
		o.addBodyInputs(namePrefix, part.Value)
	}
	if schema.Items != nil {
		o.inputs[position{inBody, namePrefix + "0"}] = schema.Items.Value
	}
	for name, property := range schema.Properties {
		o.inputs[position{inBody, namePrefix + name}] = property.Value
		o.addBodyInputs(namePrefix+name+".", property.Value)
	}
}

// getJSONSchema returns nil unless the operation takes a JSON body.
func (o operation) getJSONSchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

func (o operation) getMaxBodyBytes() int {
	if maxBodyBytes, isSet := o.Extensions["x-max-body-bytes"].(float64); isSet {
		return int(maxBodyBytes)
	}
	return defaultMaxBodyBytes
}

func (o operation) hasSecurity(isMatch func(openapi3.SecurityRequirement) bool) bool {
	return o.Security != nil && slices.ContainsFunc(*o.Security, isMatch)
}

func isAnyOperation(operation) bool { return true }

func isBrowserOperation(o operation) bool { return slices.Contains(o.Tags, "browser") }

func hasJSONBody(o operation) bool { return o.getJSONSchema() != nil }

func hasUpload(o operation) bool { return o.RequestBody != nil && !hasJSONBody(o) }

func hasUUIDInPath(o operation) bool {
	return o.inputs[idPosition] != nil && o.inputs[idPosition].Format == "uuid"
}

func readsToken(o operation) bool {
	return o.hasSecurity(func(requirement openapi3.SecurityRequirement) bool { return len(requirement) > 0 })
}

func requiresToken(o operation) bool {
	return readsToken(o) && !o.hasSecurity(func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
}

func requiresModerator(o operation) bool {
	return o.hasSecurity(func(requirement openapi3.SecurityRequirement) bool { return requirement["moderatorAuth"] != nil })
}

func isUnderPath(prefix string) func(operation) bool {
	return func(o operation) bool { return strings.HasPrefix(o.path+"/", prefix+"/") }
}
