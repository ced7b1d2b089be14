openapi: 3.0.3
info:
  title: Goodturn API
  version: 1.1.0
  description:
    An operation requires the bearer token of an onboarded member unless its security says
    otherwise. x-required-role lowers that to any account or raises it to staff. A create that takes
    an id returns the first result when it is repeated. Lengths count Unicode code points. Operations
    tagged raw are not JSON calls of the app and have no generated handler or client.
security:
  - { bearerAuth: [] }
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      tags: [common, raw]
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      tags: [common, raw]
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes: { bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT } }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page, which the last page omits.
      schema: { type: string, maxLength: 6000 }
    Limit:
      name: limit
      in: query
      description: Page size; 20 if absent.
      schema: { type: integer, minimum: 1, maximum: 50 }
  responses:
    Error:
      description: Error
      content: { application/json: { schema: { $ref: '#/components/schemas/ApiError' } } }
  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - invalid_cursor
        - unauthorized
        - forbidden
        - onboarding_required
        - not_found
        - id_conflict
        - invalid_state
        - blocked
        - membership_required
        - content_locked
        - payload_too_large
        - rate_limited
        - service_unavailable
        - internal_error
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_few
        - too_many
        - too_small
        - too_large
        - duplicate
        - in_past
    FieldError:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        limit: { type: integer, description: The bound that the value crossed. }
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldError' }
          description: Keyed by the field's dotted path, such as steps.2.body.
        community: { $ref: '#/components/schemas/CommunityGate' }
    CommunityGate:
      type: object
      description: Sent with membership_required. It is all that a non-member learns about a private
        community's post.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        membershipState: { $ref: '#/components/schemas/MembershipState' }
    MembershipState: { type: string, enum: [requested, active, removed] }
    Audience: { type: string, enum: [public, followers, community] }
    Tag:
      type: string
      minLength: 1
      maxLength: 30
      description: Trimmed, lower-cased, NFC-normalized and stripped of a leading number sign by the
        server.
    UserSummary:
      type: object
      required: [id, handle, displayName, reputation]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string, description: Path relative to the API's base URL. }
        reputation: { type: integer }
        isFollowed:
          type: boolean
          description: Whether the viewer follows the user. Present for a detail's author and for
            a new follower in Activity.
    UserSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        nextCursor: { type: string }
    CommunitySummary:
      type: object
      required: [id, name, visibility]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        visibility: { $ref: '#/components/schemas/CommunityVisibility' }
    CommunityVisibility: { type: string, enum: [public, private] }
