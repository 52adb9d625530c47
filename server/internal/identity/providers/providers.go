// Package providers builds the real identification providers from the server's environment.
package providers

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/banklink"
	"rosini.lv/server/internal/identity/citadele"
	"rosini.lv/server/internal/identity/eparaksts"
	"rosini.lv/server/internal/identity/luminor"
	"rosini.lv/server/internal/identity/seb"
	"rosini.lv/server/internal/identity/swedbank"
)

var definitions = []struct {
	method        identity.Method
	settingPrefix string
	build         func(*settingReader) identity.Provider
}{
	{identity.MethodSwedbank, "SWEDBANK_", buildSwedbank},
	{identity.MethodSEB, "SEB_", buildSEB},
	{identity.MethodCitadele, "CITADELE_", buildCitadele},
	{identity.MethodLuminor, "LUMINOR_", buildLuminor},
	{identity.MethodEParaksts, "EPARAKSTS_", buildEParaksts},
}

// ErrNoProvider means that the environment has no setting of any provider.
var ErrNoProvider = errors.New("no identification provider is configured")

// Load returns each provider that has a setting in environment, or ErrNoProvider.
// It fails, with the name of every setting at fault, if one is configured in part.
func Load(environment map[string]string) (map[identity.Method]identity.Provider, error) {
	loaded := map[identity.Method]identity.Provider{}
	var failures []error
	var clientIDSettings []string
	for _, definition := range definitions {
		clientIDSettings = append(clientIDSettings, definition.settingPrefix+"CLIENT_ID")
		reader := &settingReader{environment: environment, prefix: definition.settingPrefix}
		if provider := definition.build(reader); reader.hasAnySetting {
			loaded[definition.method] = provider
			failures = append(failures, reader.failures...)
		}
	}
	if len(loaded) == 0 {
		return nil, fmt.Errorf("%w: set one of %s, with the other settings in docs/identification.md",
			ErrNoProvider, strings.Join(clientIDSettings, ", "))
	}
	if err := errors.Join(failures...); err != nil {
		return nil, err
	}
	return loaded, nil
}

func buildSwedbank(reader *settingReader) identity.Provider {
	return swedbank.Provider{
		URL:              reader.readURL(swedbank.ProductionURL),
		ClientID:         reader.readRequired("CLIENT_ID"),
		PrivateKey:       readFile(reader, "PRIVATE_KEY_FILE", banklink.ParsePrivateKey),
		BankCertificates: readFile(reader, "BANK_CERTIFICATES_FILE", banklink.ParseCertificates),
	}
}

func buildSEB(reader *settingReader) identity.Provider {
	return seb.Provider{
		URL:              reader.readURL(seb.ProductionURL),
		ClientID:         reader.readRequired("CLIENT_ID"),
		BankCertificates: readFile(reader, "BANK_CERTIFICATES_FILE", banklink.ParseCertificates),
	}
}

func buildCitadele(reader *settingReader) identity.Provider {
	provider := citadele.Provider{
		URL:              reader.readURL(citadele.ProductionURL),
		ClientID:         reader.readRequired("CLIENT_ID"),
		BankID:           cmp.Or(reader.readOptional("BANK_ID"), citadele.DefaultBankID),
		PrivateKey:       readFile(reader, "PRIVATE_KEY_FILE", banklink.ParsePrivateKey),
		BankCertificates: readFile(reader, "BANK_CERTIFICATES_FILE", banklink.ParseCertificates),
	}
	clientCertificates := readFile(reader, "CLIENT_CERTIFICATE_FILE", banklink.ParseCertificates)
	if clientCertificates == nil || provider.PrivateKey == nil {
		return provider
	}
	provider.ClientCertificate = clientCertificates[0]
	if !provider.PrivateKey.PublicKey.Equal(provider.ClientCertificate.PublicKey) {
		reader.addFailure("CLIENT_CERTIFICATE_FILE", errors.New("certificate does not belong to the private key"))
	}
	return provider
}

func buildLuminor(reader *settingReader) identity.Provider {
	return luminor.Provider{
		URL:              reader.readURL(luminor.ProductionURL),
		ClientID:         reader.readRequired("CLIENT_ID"),
		PrivateKey:       readFile(reader, "PRIVATE_KEY_FILE", banklink.ParsePrivateKey),
		BankCertificates: readFile(reader, "BANK_CERTIFICATES_FILE", banklink.ParseCertificates),
	}
}

func buildEParaksts(reader *settingReader) identity.Provider {
	return eparaksts.Provider{
		URL:          reader.readURL(eparaksts.ProductionURL),
		ClientID:     reader.readRequired("CLIENT_ID"),
		ClientSecret: reader.readRequired("CLIENT_SECRET"),
		ACRValues:    reader.readOptional("ACR_VALUES"),
	}
}
