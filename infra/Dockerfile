# Build context: apps/server
FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
# nomsgpack omits Gin's MessagePack codec, which the server does not use.
RUN CGO_ENABLED=0 go build -tags nomsgpack -trimpath -o /server ./cmd/server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /server /server
EXPOSE 8080
ENTRYPOINT ["/server"]
CMD ["serve"]
