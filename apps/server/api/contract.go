// Package contract embeds the OpenAPI document and holds the directives that generate code from it.
package contract

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config client.codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// Load returns the parsed and validated document. Callers share it and must not modify it.
var Load = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))

	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return document, nil
})
