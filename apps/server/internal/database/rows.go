package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"goodturn/server/internal/apperror"
)

// TakeRow returns the one row of query, or a not-found error that names entityName and key.
func TakeRow[Row any](query *gorm.DB, entityName string, key any) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(entityName, key)
	}
	if err != nil {
		return row, fmt.Errorf("select %s %v: %w", entityName, key, err)
	}
	return row, nil
}

// HasRows reports whether query matches at least one row.
func HasRows(query *gorm.DB) (bool, error) {
	var matches []int
	if err := query.Select("1").Limit(1).Find(&matches).Error; err != nil {
		return false, fmt.Errorf("check for a matching row: %w", err)
	}
	return len(matches) > 0, nil
}
