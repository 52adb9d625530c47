package sweeptest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

var idPosition = position{openapi3.ParameterInPath, "id"}

// sampleValues holds a valid value for each input, by name, whose schema gives none. nil omits the input.
var sampleValues = map[string]any{
	"affirmations":             []string{"age", "citizenship", "residency"},
	"amount_cents":             500,
	"code_challenge":           strings.Repeat("a", 43),
	"code_verifier":            strings.Repeat("a", 43),
	"deadline_date":            "2029-01-01",
	"email":                    "anna@example.lv",
	"cursor":                   nil,
	"image_id":                 nil,
	"initiative_id":            nil,
	"municipality_id":          nil,
	"notification_preferences": nil,
}

// initiativeStatuses holds the status that an operation needs its initiative to have, if that is not collecting.
var initiativeStatuses = map[string]initiative.Status{
	"updateInitiative":       initiative.Draft,
	"deleteInitiative":       initiative.Draft,
	"approveInitiative":      initiative.InReview,
	"rejectInitiative":       initiative.InReview,
	"recordInitiativeStatus": initiative.ThresholdReached,
	"exportSignerList":       initiative.Submitted,
	"exportCoverSheet":       initiative.Submitted,
}

// sweep is a server that the subtests of one test share.
type sweep struct {
	*apitest.Server
	moderator *apitest.Client
}

func newSweep(t *testing.T, options ...apitest.Option) *sweep {
	server := apitest.NewServer(t, options...)
	return &sweep{server, server.SignInModerator()}
}

// buildValidRequest returns a request of a new user, or of the moderator, for a new resource of that user.
func (s *sweep) buildValidRequest(t *testing.T, o operation) request {
	owner := s.SignInCitizen()
	valid := request{
		operation: o,
		values:    map[position]any{},
		headers:   map[string]string{"Authorization": "Bearer " + owner.Token, "Content-Type": "application/json"},
	}
	if requiresModerator(o) {
		valid.headers["Authorization"] = "Bearer " + s.moderator.Token
	}
	for target, schema := range o.inputs {
		if value := getSampleValue(target.name, schema); value != nil {
			valid.values[target] = value
		}
	}
	if hasUUIDInPath(o) {
		valid.values[idPosition] = s.createResource(t, o, owner)
	}
	if hasUpload(o) {
		valid.headers["Content-Type"], valid.rawBody = buildImageForm(t)
	}
	return valid
}

func getSampleValue(name string, schema *openapi3.Schema) any {
	if value, isListed := sampleValues[name]; isListed || strings.Contains(name, ".") {
		return value
	}
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("integer"):
		return 1
	case schema.Type.Is("boolean"):
		return false
	case schema.Format == "date":
		return apitest.StartTime.Format(time.DateOnly)
	case schema.Format == "date-time":
		return apitest.StartTime.Format(time.RFC3339)
	default:
		return uuid.NewString()
	}
}

// createResource returns the id of a new resource of the kind that the operation's path names.
func (s *sweep) createResource(t *testing.T, o operation, owner *apitest.Client) uuid.UUID {
	switch {
	case strings.HasPrefix(o.path, "/identity/"):
		body := apitest.JSON{"method": "bank_1", "code_challenge": sampleValues["code_challenge"], "return_url": "rosini://identity"}
		return decodeCreatedID(owner.Post("/identity/sessions", body))
	case strings.HasPrefix(o.path, "/donations/"):
		return createDonation(owner)
	case strings.HasPrefix(o.path, "/me/notifications/"):
		return s.createRejectionNotification(owner)
	case strings.HasPrefix(o.path, "/news/images/"):
		contentType, form := buildImageForm(t)
		uploaded := s.moderator.WithHeader("Content-Type", contentType).Post("/moderation/news/images", form)
		return apitest.DecodeBody[httpapi.UploadNewsImage201JSONResponse](uploaded, http.StatusCreated).ImageID
	case strings.Contains(o.path, "/news/"):
		return decodeCreatedID(s.moderator.Post("/moderation/news", apitest.JSON{"title": "Title", "body": "Body"}))
	default:
		return s.CreateInitiative(fixtures.Initiative{Status: initiativeStatuses[o.OperationID], AuthorID: &owner.UserID})
	}
}

func decodeCreatedID(created apitest.Response) uuid.UUID {
	return apitest.DecodeBody[struct{ ID uuid.UUID }](created, http.StatusCreated).ID
}

func createDonation(owner *apitest.Client) uuid.UUID {
	body := apitest.JSON{"kind": "monthly", "amount_cents": 500, "nonce": "nonce"}
	return decodeCreatedID(owner.WithHeader("Idempotency-Key", uuid.NewString()).Post("/donations", body))
}

func (s *sweep) createRejectionNotification(owner *apitest.Client) uuid.UUID {
	initiativeID := s.CreateInitiative(fixtures.Initiative{Status: initiative.Rejected, AuthorID: &owner.UserID})
	return apitest.QueryValue[uuid.UUID](s.Server,
		"SELECT notification_id FROM initiative_events WHERE initiative_id = $1 AND kind = 'rejected'", initiativeID)
}

func buildImageForm(t *testing.T) (contentType string, body []byte) {
	var form bytes.Buffer
	writer := multipart.NewWriter(&form)
	part, err := writer.CreateFormFile("image", "photo.png")
	require.NoError(t, err)
	require.NoError(t, png.Encode(part, image.NewGray(image.Rect(0, 0, 200, 200))))
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), form.Bytes()
}
