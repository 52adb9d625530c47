package httpapi

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// mapSlice converts each element. The result is never nil, so that JSON has [] and not null.
func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

// convertStrings converts between slices of two string types.
func convertStrings[Target, Source ~string](sources []Source) []Target {
	return mapSlice(sources, func(source Source) Target { return Target(source) })
}

// getValue returns the value of an optional parameter, or the zero value if it is absent.
func getValue[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}

func convertOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}
