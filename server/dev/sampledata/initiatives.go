package sampledata

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"

	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/calendar"
)

const collectionMonthCount = 12

//go:embed initiatives.json
var initiativesJSON []byte

// sampleInitiative is an entry of initiatives.json.
type sampleInitiative struct {
	fixtures.Initiative
	Author           fakeidentity.Person `json:"author"`
	MunicipalityName string              `json:"municipality"`
	AgeInDays        int                 `json:"age_in_days"`
}

func insertInitiatives(ctx context.Context, server *devserver.Server) error {
	var samples []sampleInitiative
	if err := json.Unmarshal(initiativesJSON, &samples); err != nil {
		return fmt.Errorf("decode initiatives.json: %w", err)
	}
	municipalities, err := server.Services.Initiatives.ListMunicipalities(ctx)
	if err != nil {
		return err
	}

	for _, sample := range samples {
		authorID, err := server.Fixtures.CreateUser(ctx, sample.Author)
		if err != nil {
			return err
		}
		sample.AuthorID = &authorID
		sample.PublishedAt = server.Clock.Now().AddDate(0, 0, -sample.AgeInDays)
		sample.Deadline = calendar.GetDeadline(calendar.AddMonths(calendar.GetDate(sample.PublishedAt), collectionMonthCount))
		for _, municipality := range municipalities {
			if municipality.Name == sample.MunicipalityName {
				sample.MunicipalityID, sample.Threshold = &municipality.ID, municipality.SignatureThreshold
			}
		}
		if _, err := server.Fixtures.CreateInitiative(ctx, sample.Initiative); err != nil {
			return err
		}
	}
	return nil
}
