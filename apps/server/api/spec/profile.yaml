paths:
  /users/{id}:
    get:
      operationId: getProfile
      summary: Get a profile
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
  /handles/{handle}:
    get:
      operationId: getUserByHandle
      summary: Resolve a mention or a profile link
      tags: [profile]
      parameters:
        - name: handle
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UserSummary' } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/reputation-events:
    get:
      operationId: listReputationEvents
      summary: List reputation events, with each source that the viewer can see
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReputationEventPage' } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/followers:
    get:
      operationId: listFollowers
      summary: List a user's followers
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/following:
    get:
      operationId: listFollowees
      summary: List the people a user follows
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/follow:
    put:
      operationId: followUser
      summary: Follow a user
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unfollowUser
      summary: Stop following a user
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /me/followers/{id}:
    delete:
      operationId: removeFollower
      summary: Remove one of the viewer's followers
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Block a user
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      summary: Unblock a user
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked:
    get:
      operationId: listBlockedUsers
      summary: List the users that the viewer has blocked
      tags: [profile]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UserSummaryPage' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Person:
      type: object
      required: [id, handle, displayName, reputation, bio, sharedTags, isFollowed]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        reputation: { type: integer }
        bio: { type: string }
        sharedTags:
          type: array
          items: { type: string }
          description: Tags that the person and the viewer both chose.
        isFollowed: { type: boolean }
        tagPoints:
          type: integer
          description: Points in the requested tag. Present only in a tag's people.
    PersonPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: string }
    ReputationEventKind:
      type: string
      enum:
        - accepted_answer
        - helpful_mark
        - collab_completed
        - participation_week
        - report_upheld
    KindPoints:
      type: object
      required: [kind, points]
      properties:
        kind: { $ref: '#/components/schemas/ReputationEventKind' }
        points: { type: integer }
    TagPoints:
      type: object
      required: [tag, points]
      properties: { tag: { type: string }, points: { type: integer } }
    ReputationSummary:
      type: object
      required: [peopleHelpedCount, byKind, byTag]
      properties:
        peopleHelpedCount: { type: integer }
        byKind: { type: array, items: { $ref: '#/components/schemas/KindPoints' } }
        byTag:
          type: array
          items: { $ref: '#/components/schemas/TagPoints' }
          description: Highest first.
    Profile:
      type: object
      required:
        - id
        - handle
        - displayName
        - bio
        - tags
        - reputation
        - reputationSummary
        - followerCount
        - followingCount
        - isFollowed
        - isFollower
        - isBlocked
        - isCreator
        - hasTiers
        - createdAt
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        bio: { type: string }
        avatarUrl: { type: string }
        tags: { type: array, items: { type: string } }
        reputation: { type: integer }
        reputationSummary: { $ref: '#/components/schemas/ReputationSummary' }
        followerCount: { type: integer }
        followingCount: { type: integer }
        isFollowed: { type: boolean }
        isFollower: { type: boolean, description: Whether the user follows the viewer. }
        isBlocked:
          type: boolean
          description: Whether the viewer has blocked the user. A user who has blocked the viewer
            is not found.
        isCreator: { type: boolean }
        hasTiers:
          type: boolean
          description: Whether the user has a tier that can be joined.
        createdAt: { type: string, format: date-time }
    ReputationEvent:
      type: object
      required: [id, kind, points, isReversal, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ReputationEventKind' }
        points: { type: integer }
        isReversal: { type: boolean }
        contribution: { $ref: '#/components/schemas/ContributionSummary' }
        createdAt: { type: string, format: date-time }
    ReputationEventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReputationEvent' } }
        nextCursor: { type: string }
