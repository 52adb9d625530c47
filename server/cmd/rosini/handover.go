package main

import (
	"errors"
	"fmt"
	"io"
	"os"

	"rosini.lv/server/internal/handover"
)

const ownerOnlyPermissions = 0o600

type handoverCommand struct {
	Keygen  keygenCommand  `cmd:"" help:"Write a new private key to a file, and print its HANDOVER_PUBLIC_KEY."`
	Decrypt decryptCommand `cmd:"" help:"Replace the sealed codes of a signer list with personal codes. Needs no database."`
}

type keygenCommand struct {
	PrivateKeyFile string `default:"handover.key" type:"path" help:"The new file for the private key."`
}

func (c keygenCommand) Run(output io.Writer) error {
	key, err := handover.GeneratePrivateKey()
	if err != nil {
		return err
	}
	err = writePrivateFile(c.PrivateKeyFile, func(file io.Writer) error {
		_, err := fmt.Fprintln(file, key.Encode())
		return err
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "HANDOVER_PUBLIC_KEY=%s\n", key.EncodePublicKey())
	return err
}

type decryptCommand struct {
	PrivateKeyFile []string `default:"handover.key" help:"The file of the private key. Repeat the flag after a key rotation."`
	InputFile      string   `arg:"" type:"existingfile" help:"The signer list that the app exported."`
	OutputFile     string   `arg:"" type:"path" help:"The new file for the decrypted list."`
}

func (c decryptCommand) Run(output io.Writer) error {
	keys, err := readPrivateKeys(c.PrivateKeyFile)
	if err != nil {
		return err
	}
	inputFile, err := os.Open(c.InputFile)
	if err != nil {
		return err
	}
	defer inputFile.Close()

	var result handover.DecryptionResult
	err = writePrivateFile(c.OutputFile, func(file io.Writer) (err error) {
		result, err = handover.DecryptSignerList(inputFile, file, keys)
		return err
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Wrote %s. Rows: %d. Rows without a personal code: %d.\n", c.OutputFile, result.RowCount, result.MissingCodeCount)
	return err
}

func readPrivateKeys(paths []string) ([]handover.PrivateKey, error) {
	keys := make([]handover.PrivateKey, len(paths))
	for index, path := range paths {
		encoded, err := os.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read private key: %w", err)
		}
		if keys[index], err = handover.ParsePrivateKey(string(encoded)); err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
	}
	return keys, nil
}

// writePrivateFile creates a file that only its owner can read. It never overwrites, and leaves no partial file.
func writePrivateFile(path string, write func(io.Writer) error) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, ownerOnlyPermissions)
	if err != nil {
		return err
	}
	if err := errors.Join(write(file), file.Close()); err != nil {
		return errors.Join(err, os.Remove(path))
	}
	return nil
}
