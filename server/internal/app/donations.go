package app

import "rosini.lv/server/internal/donation"

func (a *App) addDonations() {
	a.Services.Donations = donation.NewService(donation.Dependencies{
		DB:           a.DB,
		Clock:        a.dependencies.Clock,
		Logger:       a.dependencies.Logger,
		Queue:        a.queue,
		Processor:    a.dependencies.Processor,
		BankTransfer: a.config.BankTransfer,
	})
	a.Services.Donations.RegisterJobs(a.Jobs)
}
