package gorush

import (
	"strconv"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
)

const (
	platformIOS     = 1
	platformAndroid = 2
	// androidChannelID is the channel that the app creates in src/services/push.js.
	androidChannelID = "default"
)

type pushRequest struct {
	Notifications []gatewayNotification `json:"notifications"`
}

type gatewayNotification struct {
	ID       string   `json:"notif_id"`
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Sound    string   `json:"sound"`
	Data     any      `json:"data"`

	// Topic must stay empty for Android, where gorush reads it as an FCM topic to broadcast to.
	Topic      string `json:"topic,omitempty"`
	PushType   string `json:"push_type,omitempty"`
	CollapseID string `json:"collapse_id,omitempty"`

	Android *androidConfig `json:"android,omitempty"`
}

type androidConfig struct {
	Notification androidNotification `json:"notification"`
}

type androidNotification struct {
	ChannelID string `json:"channel_id"`
	Tag       string `json:"tag"`
}

type batchKey struct {
	platform database.PushPlatform
	content  notification.PushContent
}

// batch is the pushes that differ only in their token.
type batch struct {
	batchKey
	id     string
	tokens []string
	// pushIndexes holds, for each token, the index of its push in the argument of SendPushes.
	pushIndexes []int
}

func groupPushes(pushes []notification.Push) []*batch {
	var batches []*batch
	batchesByKey := map[batchKey]*batch{}
	for index, push := range pushes {
		key := batchKey{push.Platform, push.PushContent}
		grouped, exists := batchesByKey[key]
		if !exists {
			grouped = &batch{batchKey: key, id: strconv.Itoa(len(batches))}
			batchesByKey[key] = grouped
			batches = append(batches, grouped)
		}
		grouped.tokens = append(grouped.tokens, push.Token)
		grouped.pushIndexes = append(grouped.pushIndexes, index)
	}
	return batches
}

// buildNotification sets the collapse id or the tag, so that a repeat after a timeout replaces the first push on the phone.
func buildNotification(grouped *batch, apnsTopic string) gatewayNotification {
	notificationID := grouped.content.NotificationID.String()
	data := map[string]string{"kind": string(grouped.content.Kind), "notification_id": notificationID}
	built := gatewayNotification{
		ID:      grouped.id,
		Tokens:  grouped.tokens,
		Title:   grouped.content.Title,
		Message: grouped.content.Body,
		Sound:   "default",
	}
	if grouped.platform == database.PushPlatformAndroid {
		built.Platform = platformAndroid
		built.Data = data
		built.Android = &androidConfig{androidNotification{ChannelID: androidChannelID, Tag: notificationID}}
		return built
	}
	built.Platform = platformIOS
	// On iOS, expo-notifications hands the app only the object under the key "body".
	built.Data = map[string]any{"body": data}
	built.Topic = apnsTopic
	built.PushType = "alert"
	built.CollapseID = notificationID
	return built
}
