paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload an image or a video; repeating an id returns the first result
      tags: [media]
      x-required-role: account
      parameters:
        - { name: id, in: query, schema: { type: string, format: uuid } }
        - { name: posterMediaId, in: query, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties: { file: { type: string, format: binary } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}/{variant}:
    get:
      operationId: downloadMedia
      summary: Download a variant, with Range support
      tags: [media, raw]
      security:
        - {}
        - { bearerAuth: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: variant
          in: path
          required: true
          schema: { $ref: '#/components/schemas/MediaVariant' }
      responses:
        '200': { description: OK, content: { '*/*': {} } }
        '206': { description: Partial Content, content: { '*/*': {} } }
        '304': { description: Not Modified }
        '416': { description: Range Not Satisfiable }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - unsupported_media
        - corrupt_media
        - too_many_pixels
        - video_too_long
        - storage_unavailable
    MediaKind: { type: string, enum: [image, video] }
    MediaVariant: { type: string, enum: [thumbnail, medium, full] }
    Media:
      type: object
      description: URLs are paths relative to the API's base URL. A video's image URLs show its poster.
      required: [id, kind, width, height, url]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer }
        altText: { type: string }
        url: { type: string, description: The full-size image or the video. }
        mediumUrl: { type: string, description: Sized for the width of a feed row. }
        thumbnailUrl: { type: string, description: Sized for avatars and grids. }
