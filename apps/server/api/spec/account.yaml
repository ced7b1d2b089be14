paths:
  /me:
    get:
      operationId: getAccount
      summary: Get the viewer's account
      tags: [account]
      x-required-role: account
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the viewer's account
      tags: [account]
      x-required-role: account
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /me/profile:
    put:
      operationId: updateProfile
      summary: Replace the profile; the first call completes onboarding
      tags: [account]
      x-required-role: account
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/notification-settings:
    put:
      operationId: updateNotificationSettings
      summary: Choose the kinds that raise no badge or notification
      tags: [account]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-summary:
    get:
      operationId: getDeletionSummary
      summary: Get what deleting the account forfeits
      tags: [account]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionSummary' } }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      summary: Export the viewer's data
      tags: [account]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccountExport' } }
        default: { $ref: '#/components/responses/Error' }
  /handle-availability:
    get:
      operationId: getHandleAvailability
      summary: Check whether the viewer can claim a handle
      tags: [account]
      x-required-role: account
      parameters:
        - name: handle
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/HandleAvailability' } }
        default: { $ref: '#/components/responses/Error' }
  /tag-suggestions:
    get:
      operationId: getTagSuggestions
      summary: List tags in use that start with a prefix
      tags: [account]
      x-required-role: account
      parameters:
        - { name: prefix, in: query, schema: { type: string, maxLength: 30 } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TagSuggestions' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [handle_taken, payout_in_progress] }
    CreatorStatus: { type: string, enum: [none, pending, eligible, suspended] }
    NotificationKind:
      type: string
      enum: [follow, reply, mention, helpful_mark, live_reminder]
    Account:
      type: object
      required:
        - id
        - email
        - handle
        - displayName
        - bio
        - tags
        - reputation
        - isOnboarded
        - isCreator
        - creatorStatus
        - isStaff
        - mutedKinds
        - shareBaseUrl
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        handle: { type: string, description: Empty until onboarding is complete. }
        displayName: { type: string }
        bio: { type: string }
        avatarMediaId: { type: string, format: uuid }
        avatarUrl: { type: string }
        tags: { type: array, items: { type: string } }
        reputation: { type: integer }
        isOnboarded: { type: boolean }
        isCreator: { type: boolean }
        creatorStatus: { $ref: '#/components/schemas/CreatorStatus' }
        isStaff: { type: boolean }
        mutedKinds: { type: array, items: { $ref: '#/components/schemas/NotificationKind' } }
        shareBaseUrl:
          type: string
          description: Origin of share links, without a trailing slash.
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      required: [handle, displayName, tags]
      properties:
        handle:
          type: string
          minLength: 1
          maxLength: 40
          description: Trimmed and lower-cased, then required to be 3 to 20 characters of a-z, 0-9
            and underscore.
        displayName: { type: string, minLength: 1, maxLength: 50 }
        tags:
          type: array
          items: { $ref: '#/components/schemas/Tag' }
          minItems: 1
          maxItems: 20
        bio: { type: string, maxLength: 300 }
        avatarMediaId: { type: string, format: uuid, description: Omit to have no avatar. }
    HandleAvailability:
      type: object
      required: [isAvailable]
      properties: { isAvailable: { type: boolean } }
    TagSuggestions:
      type: object
      required: [items]
      properties: { items: { type: array, items: { type: string } } }
    NotificationSettings:
      type: object
      required: [mutedKinds]
      properties:
        mutedKinds:
          type: array
          items: { $ref: '#/components/schemas/NotificationKind' }
          maxItems: 5
    DeletionSummary:
      type: object
      required:
        - coinBalance
        - unpaidEarningsMinor
        - currency
        - hasPayoutInProgress
        - ownedCommunityCount
      properties:
        coinBalance: { type: integer }
        unpaidEarningsMinor: { type: integer }
        currency: { type: string }
        hasPayoutInProgress: { type: boolean }
        ownedCommunityCount: { type: integer }
    AccountExport:
      type: object
      additionalProperties: true
      description: One key per kind of record that the viewer owns.
