package donation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
)

func getConfig(server *apitest.Server) httpapi.PublicConfig {
	return apitest.DecodeBody[httpapi.PublicConfig](server.NewVisitor().Get("/config"), http.StatusOK)
}

func TestGetConfig_OffersOnlyTransferWithoutProcessor(t *testing.T) {
	config := getConfig(apitest.NewServer(t, removeProcessor, apitest.WithSetting("DONATION_IBAN", "lv80 bank 0000 4351 9500 1")))

	assert.Equal(t, []httpapi.DonationMethod{httpapi.DonationMethodBankTransfer}, config.DonationMethods)
	expected := &httpapi.BankTransferDetails{Recipient: "Biedrība Rosini", Iban: "LV80BANK0000435195001", Reference: "Ziedojums"}
	assert.Equal(t, expected, config.BankTransfer)
}

func TestGetConfig_OffersOnlyCardWithoutAccount(t *testing.T) {
	config := getConfig(apitest.NewServer(t, apitest.WithSetting("DONATION_IBAN", ""), apitest.WithSetting("DONATION_RECIPIENT", "")))

	assert.Equal(t, []httpapi.DonationMethod{httpapi.DonationMethodCard}, config.DonationMethods)
	assert.Nil(t, config.BankTransfer)
}

func TestIBAN_RejectsInvalidValue(t *testing.T) {
	for _, text := range []string{"LV80BANK0000435195002", "LV80BANK0000431595001", "LV80", "LV80-BANK-0000-4351-9500-1"} {
		assert.ErrorContains(t, new(donation.IBAN).UnmarshalText([]byte(text)), "DONATION_IBAN", text)
	}
}

func TestBankTransfer_ValidateNamesInvalidSetting(t *testing.T) {
	const iban = "LV80BANK0000435195001"
	testCases := map[string]donation.BankTransfer{
		"DONATION_IBAN":      {Recipient: "Rosini"},
		"DONATION_RECIPIENT": {IBAN: iban, Recipient: strings.Repeat("ā", 71)},
		"DONATION_BIC":       {IBAN: iban, Recipient: "Rosini", BIC: "BANK"},
		"DONATION_REFERENCE": {IBAN: iban, Recipient: "Rosini", Reference: "two\nlines"},
	}
	for settingName, transfer := range testCases {
		assert.ErrorContains(t, transfer.Validate(), settingName)
	}
}
