package draft

import (
	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

var (
	titleLimit = text.LengthLimit{Min: 10, Max: 120}
	bodyLimit  = text.LengthLimit{Min: 100, Max: 5000}
	replyLimit = text.LengthLimit{Max: 1000}
)

// SaveRequest is the content of an initiative as its author typed it.
type SaveRequest struct {
	InitiativeID   uuid.UUID
	AuthorID       uuid.UUID
	TargetType     database.TargetType
	MunicipalityID *int32
	Title          string
	Problem        string
	Solution       string
	// IsSubmission also sends the initiative for review, with Reply as a message to the moderator.
	IsSubmission bool
	Reply        string
}

func (r SaveRequest) normalize() SaveRequest {
	r.Title = text.NormalizeLine(r.Title)
	r.Problem = text.Normalize(r.Problem)
	r.Solution = text.Normalize(r.Solution)
	r.Reply = text.Normalize(r.Reply)
	return r
}

// validate checks a normalized request. A draft may be incomplete; a submission may not.
func (r SaveRequest) validate() error {
	fields := refusal.Fields{}
	checkLength := func(field, value string, limit text.LengthLimit) {
		if !r.IsSubmission {
			limit.Min = 0
		}
		limit.CheckField(fields, field, value)
	}
	checkLength("title", r.Title, titleLimit)
	checkLength("problem", r.Problem, bodyLimit)
	checkLength("solution", r.Solution, bodyLimit)
	checkLength("reply", r.Reply, replyLimit)

	isMunicipal := r.TargetType == database.TargetTypeMunicipality
	if isMunicipal && r.MunicipalityID == nil && r.IsSubmission {
		fields["municipality_id"] = refusal.FieldError{Code: "municipality_required"}
	}
	if !isMunicipal && r.MunicipalityID != nil {
		fields["municipality_id"] = refusal.FieldError{Code: "municipality_not_allowed"}
	}
	return fields.ToError()
}

func (r SaveRequest) hasSameContent(stored database.Initiative) bool {
	hasSameMunicipality := r.MunicipalityID == nil && stored.MunicipalityID == nil ||
		r.MunicipalityID != nil && stored.MunicipalityID != nil && *r.MunicipalityID == *stored.MunicipalityID
	return r.TargetType == stored.TargetType && hasSameMunicipality &&
		r.Title == stored.Title && r.Problem == stored.Problem && r.Solution == stored.Solution
}
