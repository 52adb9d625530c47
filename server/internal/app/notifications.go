package app

import (
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/notification/gorush"
	"rosini.lv/server/internal/notification/smtpmail"
)

func (a *App) addNotifications() (err error) {
	service := &notification.Service{
		DB:         a.DB,
		Clock:      a.dependencies.Clock,
		Queue:      a.queue,
		HashKey:    a.config.HashKey,
		PublicURL:  a.config.PublicURL,
		PushSender: a.dependencies.PushSender,
		MailSender: a.dependencies.MailSender,
	}
	if a.config.PushGateway.URL != "" {
		if service.PushSender, err = gorush.NewSender(a.config.PushGateway, a.dependencies.Logger); err != nil {
			return err
		}
	}
	if a.config.SMTP.Host != "" {
		if service.MailSender, err = smtpmail.NewSender(a.config.SMTP); err != nil {
			return err
		}
	}
	service.RegisterJobs(a.Jobs)
	a.Services.Notifications = service
	return nil
}
