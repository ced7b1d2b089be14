paths:
  /activity:
    get:
      operationId: listActivity
      summary: List Activity, newest first
      tags: [activity]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ActivityPage' } }
        default: { $ref: '#/components/responses/Error' }
  /activity/read:
    put:
      operationId: markActivityRead
      summary: Mark Activity as read
      tags: [activity]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ActivityReadInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /activity/unread-count:
    get:
      operationId: getUnreadActivityCount
      summary: Count unread Activity
      tags: [activity]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadActivityCount' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ActivityKind:
      type: string
      enum:
        - follow
        - reply
        - mention
        - accepted_answer
        - helpful_mark
        - participation_week
        - join_requested
        - join_approved
        - join_declined
        - member_removed
        - role_changed
        - ownership_transferred
        - post_removed
        - report_upheld
        - report_overturned
        - unlock
        - gift
        - tier_joined
        - tier_renewed
        - tier_lapsed
        - refund
        - creator_pending
        - creator_approved
        - creator_declined
        - creator_suspended
        - payout_paid
        - payout_failed
        - live_reminder
        - opportunity_response
        - response_accepted
        - response_declined
        - collab_completed
        - collab_cancelled
    LiveSummary:
      type: object
      required: [id, title, state, scheduledAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        state: { $ref: '#/components/schemas/LiveState' }
        scheduledAt: { type: string, format: date-time }
    Activity:
      type: object
      description: Helpful marks on one item in one UTC day form one group, with summed points.
      required:
        - id
        - kind
        - refId
        - otherActorCount
        - points
        - coins
        - amountMinor
        - read
        - createdAt
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        refId: { type: string, format: uuid }
        actor: { $ref: '#/components/schemas/UserSummary' }
        otherActorCount: { type: integer }
        contribution: { $ref: '#/components/schemas/ContributionSummary' }
        replyId: { type: string, format: uuid }
        replyExcerpt: { type: string }
        community: { $ref: '#/components/schemas/CommunitySummary' }
        liveSession: { $ref: '#/components/schemas/LiveSummary' }
        points: { type: integer }
        coins: { type: integer }
        amountMinor: { type: integer }
        note:
          type: string
          description: The reason for a decision, the new role, or the gift's name.
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    ActivityPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Activity' } }
        nextCursor: { type: string }
    ActivityReadInput:
      type: object
      required: [until]
      properties:
        until:
          type: string
          format: date-time
          description: The createdAt of the newest item that the viewer has seen.
    UnreadActivityCount:
      type: object
      required: [count]
      properties: { count: { type: integer } }
