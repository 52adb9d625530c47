package initiative

import (
	"cmp"
	"context"
	"fmt"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/text"
)

// Summary is what a card shows of a published initiative.
type Summary = database.InitiativeSummary

// statusFilterAll is the ListRequest.Status that selects every published initiative.
const statusFilterAll = "all"

// ListRequest selects a page of published initiatives. The zero value of a field is its default.
type ListRequest struct {
	// Status is a published status or "all". "collecting", the default, selects all that can be signed now.
	Status         string
	TargetType     *database.TargetType
	MunicipalityID *int32
	Topic          *database.Topic
	Search         string
	Sort           database.InitiativeSort
	Page           pagination.Request
}

// ListPublished returns a page of published initiatives. Anyone may call it.
func (s *Service) ListPublished(ctx context.Context, request ListRequest) (pagination.Page[Summary], error) {
	filter := database.InitiativeFilter{
		TargetType:     request.TargetType,
		MunicipalityID: request.MunicipalityID,
		Topic:          request.Topic,
		Search:         text.NormalizeLine(request.Search),
	}
	if status := cmp.Or(Status(request.Status), Collecting); status == Collecting {
		filter.SignableAt = new(s.Clock.Now())
	} else if status != statusFilterAll {
		filter.Status = &status
	}

	sort := cmp.Or(request.Sort, database.SortTrending)
	summaries, err := s.DB.ListInitiativeSummaries(ctx, filter, sort, request.Page)
	if err != nil {
		return pagination.Page[Summary]{}, fmt.Errorf("list initiatives by %s: %w", sort, err)
	}
	return pagination.NewPage(request.Page, summaries, sort.GetCursor), nil
}

// ListMunicipalities returns every municipality, state cities first. Anyone may call it.
func (s *Service) ListMunicipalities(ctx context.Context) ([]database.Municipality, error) {
	municipalities, err := s.DB.ListMunicipalities(ctx)
	if err != nil {
		return nil, fmt.Errorf("list municipalities: %w", err)
	}
	return municipalities, nil
}
