package app

import "rosini.lv/server/internal/draft"

func (a *App) addDrafts() {
	a.Services.Drafts = &draft.Service{DB: a.DB, Clock: a.dependencies.Clock, Initiatives: a.Services.Initiatives}
}
