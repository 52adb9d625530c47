package app

import (
	"rosini.lv/server/internal/campaign"
	"rosini.lv/server/internal/livecount"
	"rosini.lv/server/internal/sharepage"
)

func (a *App) addCampaign() {
	a.Services.Campaigns = &campaign.Service{DB: a.DB, Clock: a.dependencies.Clock, Initiatives: a.Services.Initiatives}
	a.Services.Campaigns.RegisterJobs(a.Jobs)
	a.Services.LiveCounts = livecount.NewHub(a.DB.Queries, a.dependencies.Logger, a.config.LiveMaxConnections, livecount.DefaultTiming)
	a.Services.SharePages = sharepage.NewService(a.dependencies.Clock, a.Services.Initiatives, a.config.AppLinks)
}
