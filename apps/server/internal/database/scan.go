package database

import (
	"bytes"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"

	"gorm.io/gorm"
)

// FindRows is query.Find for the pages of lists. It scans directly into the fields of the struct Row,
// without the temporary value and the conversions that Find spends on each column of each row.
// It converts nothing: cast a numeric column to bigint. Row is the model, so query names any other table
// with Table. expectedRowCount sizes the result and does not limit it.
func FindRows[Row any](query *gorm.DB, expectedRowCount int) (result []Row, err error) {
	var row, emptyRow Row
	query = query.Model(&row)
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	columnNames, err := rows.Columns()
	if err != nil {
		return nil, err
	}
	scanners := buildScanners(query.Statement, reflect.ValueOf(&row), columnNames)
	result = make([]Row, 0, expectedRowCount)
	for rows.Next() {
		row = emptyRow
		if err := rows.Scan(scanners...); err != nil {
			return nil, err
		}
		result = append(result, row)
	}
	return result, rows.Err()
}

// buildScanners returns a scan destination for each column. A column without a field is discarded.
func buildScanners(statement *gorm.Statement, row reflect.Value, columnNames []string) []any {
	scanners := make([]any, len(columnNames))
	for index, name := range columnNames {
		if field := statement.Schema.LookUpField(name); field != nil {
			scanners[index] = &fieldScanner{field: field.ReflectValueOf(statement.Context, row), isJSON: field.Serializer != nil}
		} else {
			scanners[index] = new(any)
		}
	}
	return scanners
}

// fieldScanner stores one column in a struct field that holds its zero value.
type fieldScanner struct {
	field  reflect.Value
	isJSON bool
}

// Scan implements sql.Scanner. As in GORM, NULL leaves the zero value.
func (s *fieldScanner) Scan(source any) error {
	if source == nil {
		return nil
	}
	target := s.field
	if target.Kind() == reflect.Pointer {
		target.Set(reflect.New(target.Type().Elem()))
		target = target.Elem()
	}
	if content, ok := source.([]byte); ok {
		if s.isJSON {
			return json.Unmarshal(content, target.Addr().Interface())
		}
		// The driver owns content and may reuse it for the next row.
		source = bytes.Clone(content)
	}
	if scanner, ok := reflect.TypeAssert[sql.Scanner](target.Addr()); ok {
		return scanner.Scan(source)
	}
	switch value := reflect.ValueOf(source); {
	case value.CanInt() && target.CanInt():
		target.SetInt(value.Int())
	case value.Kind() == reflect.String && target.Kind() == reflect.String:
		target.SetString(value.String())
	case value.Type() == target.Type():
		target.Set(value)
	default:
		return fmt.Errorf("cannot store a %T in a field of type %s", source, target.Type())
	}
	return nil
}
