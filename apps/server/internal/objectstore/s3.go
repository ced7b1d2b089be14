package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/samber/lo"
)

const (
	dialTimeout           = 5 * time.Second
	responseHeaderTimeout = 30 * time.Second
	maxAttemptCount       = 2
)

// S3Config locates a bucket on Amazon S3 or on an S3-compatible server.
type S3Config struct {
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	// UsePathStyle puts the bucket in the URL's path instead of its host.
	UsePathStyle bool `env:"S3_USE_PATH_STYLE"`
}

// S3Store is a Store on the S3 API.
type S3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store returns an S3Store. It does not connect.
func NewS3Store(settings S3Config) *S3Store {
	httpClient := awshttp.NewBuildableClient().
		WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = dialTimeout }).
		WithTransportOptions(func(transport *http.Transport) { transport.ResponseHeaderTimeout = responseHeaderTimeout })
	client := s3.New(s3.Options{
		BaseEndpoint:     lo.EmptyableToPtr(settings.Endpoint),
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle:     settings.UsePathStyle,
		HTTPClient:       httpClient,
		RetryMaxAttempts: maxAttemptCount,
		// Some S3-compatible servers refuse the checksums that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3Store{client: client, bucket: settings.Bucket}
}

// PutObject implements Store.
func (s *S3Store) PutObject(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: content}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// OpenObject implements Store. Reading the object from its start costs one request.
func (s *S3Store) OpenObject(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	output, err := s.getObject(ctx, key, nil)
	if err != nil {
		return nil, err
	}
	openBody := func(offset int64) (io.ReadCloser, error) {
		output, err := s.getObject(ctx, key, new(fmt.Sprintf("bytes=%d-", offset)))
		if err != nil {
			return nil, err
		}
		return output.Body, nil
	}
	return &rangeReader{size: aws.ToInt64(output.ContentLength), body: output.Body, openBody: openBody}, nil
}

// DeleteObject implements Store.
func (s *S3Store) DeleteObject(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

func (s *S3Store) getObject(ctx context.Context, key string, byteRange *string) (*s3.GetObjectOutput, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key, Range: byteRange})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	return output, nil
}
