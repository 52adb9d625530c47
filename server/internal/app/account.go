package app

import "rosini.lv/server/internal/account"

func (a *App) addAccount() {
	a.Services.Accounts = &account.Service{DB: a.DB, Notifications: a.Services.Notifications}
}
