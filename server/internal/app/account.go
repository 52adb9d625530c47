package app

import "rosini.lv/server/internal/account"

func (a *App) addAccount() {
	a.Services.Accounts = &account.Service{
		DB:             a.DB,
		Clock:          a.dependencies.Clock,
		Notifications:  a.Services.Notifications,
		Donations:      a.Services.Donations,
		PrivacyContact: a.config.PrivacyContact,
	}
	a.Services.Accounts.RegisterJobs(a.Jobs)
}
