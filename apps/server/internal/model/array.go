package model

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// StringArray maps a text[] column. A nil slice is stored as an empty array, not as NULL.
type StringArray []string

// Scan implements sql.Scanner.
func (a *StringArray) Scan(source any) error {
	return (*pq.StringArray)(a).Scan(source)
}

// Value implements driver.Valuer.
func (a StringArray) Value() (driver.Value, error) {
	return append(pq.StringArray{}, a...).Value()
}

// GormDataType stops GORM from treating the slice as an association.
func (StringArray) GormDataType() string { return "text[]" }

// UUIDArray maps a uuid[] column. As the parameter of "= ANY(?)" it keeps one prepared statement
// for every length, where "IN ?" prepares one per length.
type UUIDArray []uuid.UUID

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	return pq.GenericArray{A: (*[]uuid.UUID)(a)}.Scan(source)
}

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return StringArray(uuid.UUIDs(a).Strings()).Value()
}

// GormDataType stops GORM from treating the slice as an association.
func (UUIDArray) GormDataType() string { return "uuid[]" }
