// Package sweeptest holds the tests that send bad requests to every operation of openapi.yaml.
//
// Each test starts from a valid request that is generated from the operation's schemas, and breaks one part of it.
// A new operation is covered without a change here. If TestValidRequest_Succeeds fails for it, add its
// resource or sample value to samples_test.go.
package sweeptest
