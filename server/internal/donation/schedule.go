package donation

import (
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
)

// retryDelayDays holds the days from each failed attempt of a renewal to the next: a week in all.
var retryDelayDays = []int{1, 2, 4}

// GetPeriod returns the first day of the monthly period that contains date, and the first day of the next.
// Both count from startDate, so a donation started on the 31st returns to the 31st after a shorter month.
func GetPeriod(startDate, date time.Time) (periodStart, nextPeriodStart time.Time) {
	monthCount := (date.Year()-startDate.Year())*12 + int(date.Month()-startDate.Month())
	if calendar.AddMonths(startDate, monthCount).After(date) {
		monthCount--
	}
	return calendar.AddMonths(startDate, monthCount), calendar.AddMonths(startDate, monthCount+1)
}

// applyOutcome returns donation as it stands after the charge of payment has succeeded or failed.
func applyOutcome(donation database.Donation, payment database.DonationPayment, charge Charge, now time.Time) database.Donation {
	if charge.MandateRef != "" {
		donation.ProcessorRef = &charge.MandateRef
	}
	if donation.Status == database.DonationStatusCancelled {
		return donation
	}

	today := calendar.GetDate(now)
	if charge.Status == database.PaymentStatusSucceeded {
		donation.Status, donation.FailureMessage = database.DonationStatusSucceeded, nil
		if donation.Kind == database.DonationKindMonthly {
			_, nextPeriodStart := GetPeriod(calendar.GetDate(donation.CreatedAt), today)
			donation.NextChargeDate = &nextPeriodStart
		}
		return donation
	}

	donation.FailureMessage = &charge.Message
	switch {
	case donation.Status == database.DonationStatusPending:
		donation.Status = database.DonationStatusFailed
	case int(payment.AttemptNumber) <= len(retryDelayDays):
		donation.NextChargeDate = new(today.AddDate(0, 0, retryDelayDays[payment.AttemptNumber-1]))
	default:
		donation.Status = database.DonationStatusCancelled
		donation.EndReason, donation.EndedAt = new(database.DonationEndReasonRenewalFailed), &now
	}
	return donation
}
