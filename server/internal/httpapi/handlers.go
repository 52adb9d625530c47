// Package httpapi serves api/openapi.yaml. A handler decodes, calls one domain service, and responds.
// oapi-codegen generates api.gen.go.
package httpapi

import (
	"log/slog"

	"rosini.lv/server/internal/account"
	"rosini.lv/server/internal/campaign"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/handover"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/livecount"
	"rosini.lv/server/internal/moderation"
	"rosini.lv/server/internal/news"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/sharepage"
	"rosini.lv/server/internal/signature"
)

// Handlers implements every operation, in one file per resource.
type Handlers struct {
	Logger        *slog.Logger
	DB            *database.DB
	Identity      *identity.Service
	Initiatives   *initiative.Service
	Signatures    *signature.Service
	Donations     *donation.Service
	Campaigns     *campaign.Service
	LiveCounts    *livecount.Hub
	SharePages    *sharepage.Service
	Drafts        *draft.Service
	Moderation    *moderation.Service
	Handover      *handover.Service
	News          *news.Service
	Accounts      *account.Service
	Notifications *notification.Service
}

var _ StrictServerInterface = (*Handlers)(nil)
