package app

import (
	"rosini.lv/server/internal/handover"
	"rosini.lv/server/internal/moderation"
)

func (a *App) addModeration() {
	a.Services.Moderation = &moderation.Service{
		DB:          a.DB,
		Clock:       a.dependencies.Clock,
		Logger:      a.dependencies.Logger,
		Initiatives: a.Services.Initiatives,
		Drafts:      a.Services.Drafts,
	}
	a.Services.Moderation.RegisterJobs(a.Jobs)
	a.Services.Handover = &handover.Service{
		DB:          a.DB,
		Clock:       a.dependencies.Clock,
		Initiatives: a.Services.Initiatives,
		Moderation:  a.Services.Moderation,
	}
}
