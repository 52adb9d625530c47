package gorush

import (
	"slices"
	"strings"

	"rosini.lv/server/internal/notification"
)

const (
	failedPushType = "failed-push"
	maskLength     = 10
)

// unregisteredReasons are parts of the errors with which APNs and FCM refuse a token for good, in lower case.
// gorush passes on the text of an error, and no code.
var unregisteredReasons = []string{
	"unregistered",
	"baddevicetoken",
	"expiredtoken",
	"notregistered",
	"requested entity was not found",
	"not a valid fcm registration token",
}

type pushResponse struct {
	Logs []logEntry `json:"logs"`
}

type logEntry struct {
	BatchID string `json:"notif_id"`
	Type    string `json:"type"`
	// Token is empty if the whole batch failed.
	Token string `json:"token"`
	Error string `json:"error"`
}

// readOutcomes treats a push as delivered unless the response logs its failure. failureCounts counts
// the failures that are retried, by their reason.
func readOutcomes(response pushResponse, batches []*batch, pushCount int) (outcomes []notification.PushOutcome, failureCounts map[string]int) {
	outcomes = make([]notification.PushOutcome, pushCount)
	failureCounts = map[string]int{}
	for _, grouped := range batches {
		for tokenIndex, token := range grouped.tokens {
			entry, hasFailed := findFailure(response.Logs, grouped.id, token)
			switch pushIndex := grouped.pushIndexes[tokenIndex]; {
			case !hasFailed:
				outcomes[pushIndex] = notification.PushDelivered
			case entry.Token != "" && isUnregistered(entry.Error):
				outcomes[pushIndex] = notification.PushTokenUnregistered
			default:
				outcomes[pushIndex] = notification.PushFailed
				// A transport error quotes the URL of APNs, which ends in the token.
				failureCounts[strings.ReplaceAll(entry.Error, token, "<token>")]++
			}
		}
	}
	return outcomes, failureCounts
}

func findFailure(entries []logEntry, batchID, token string) (entry logEntry, isFound bool) {
	maskedToken := maskToken(token)
	for _, entry := range entries {
		coversBatch := entry.Token == "" && entry.BatchID == batchID
		if entry.Type == failedPushType && (coversBatch || entry.Token == token || entry.Token == maskedToken) {
			return entry, true
		}
	}
	return logEntry{}, false
}

// maskToken returns token as gorush logs it with `log.hide_token: true`, its default.
func maskToken(token string) string {
	if len(token) < 2*maskLength {
		return strings.Repeat("*", len(token))
	}
	mask := strings.Repeat("*", maskLength)
	return mask + token[maskLength:len(token)-maskLength] + mask
}

func isUnregistered(reason string) bool {
	reason = strings.ToLower(reason)
	return slices.ContainsFunc(unregisteredReasons, func(part string) bool { return strings.Contains(reason, part) })
}
