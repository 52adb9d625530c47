package sharepage

import (
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
)

// pendingSteps names the steps that can still follow each status.
var pendingSteps = map[initiative.Status][]string{
	initiative.Collecting:       {"threshold_reached", "submitted", "outcome"},
	initiative.ThresholdReached: {"submitted", "outcome"},
	initiative.Submitted:        {"outcome"},
}

type timelineStep struct {
	// State is the CSS class: done, stopped or pending.
	State             string
	Label             string
	Date              string
	Note              *string
	ReceiptListSHA256 *string
}

func (t translator) buildTimeline(detail initiative.Detail) []timelineStep {
	getLabel := func(name string) string {
		if name == "submitted" {
			name += "_" + string(detail.TargetType)
		}
		return t.translate("timeline." + name)
	}

	var steps []timelineStep
	for _, event := range detail.Timeline {
		state, date := "done", calendar.GetDate(event.OccurredAt)
		switch event.Kind {
		case database.EventKindDeclined:
			state = "stopped"
		case database.EventKindExpired:
			// An expiry occurs at the exclusive deadline, and the page shows the last signable day.
			state, date = "stopped", calendar.GetLastDate(event.OccurredAt)
		}
		steps = append(steps, timelineStep{
			State:             state,
			Label:             getLabel(string(event.Kind)),
			Date:              calendar.FormatDate(date, t.language),
			Note:              event.Note,
			ReceiptListSHA256: event.ReceiptListSHA256,
		})
	}
	for _, name := range pendingSteps[detail.Status] {
		steps = append(steps, timelineStep{State: "pending", Label: getLabel(name), Date: t.translate("timeline.awaited")})
	}
	return steps
}
