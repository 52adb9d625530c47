package devserver

import (
	"context"

	"rosini.lv/server/dev/fakeprocessor"
)

func (s *Server) listCharges(context.Context, struct{}) ([]fakeprocessor.Record, error) {
	return s.Processor.ListCharges(), nil
}
