paths:
  /reports:
    post:
      operationId: createReport
      summary: Report an item
      tags: [moderation]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/reports:
    get:
      operationId: listCommunityReports
      summary: List a community's moderation queue
      tags: [moderation]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/reports/{reportId}:
    delete:
      operationId: dismissCommunityReport
      summary: Keep the item and take its reports off the queue
      tags: [moderation]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: reportId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/moderated-contributions:
    get:
      operationId: listModeratedContributions
      summary: List all of a community's published posts for a moderator, newest first
      description: Ignores blocks. Each item has its whole body and its steps, unless it is locked.
      tags: [moderation]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/removals:
    post:
      operationId: removeCommunityContent
      summary: Remove a post or a reply as a moderator
      tags: [moderation]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RemovalInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/audit-log:
    get:
      operationId: listCommunityAuditEntries
      summary: List a community's moderator actions
      tags: [moderation]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } }
        default: { $ref: '#/components/responses/Error' }
  /staff/counts:
    get:
      operationId: getReviewCounts
      summary: Count the cases that await staff
      tags: [moderation]
      x-required-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReviewCounts' } }
        default: { $ref: '#/components/responses/Error' }
  /staff/reports:
    get:
      operationId: listReports
      summary: List reports in one state
      tags: [moderation]
      x-required-role: staff
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ReportState' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/reports/{id}:
    get:
      operationId: getReport
      summary: Get a report
      tags: [moderation]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/reports/{id}/decision:
    post:
      operationId: decideReport
      summary: Uphold, dismiss or overturn a report; upholding requires a note
      tags: [moderation]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportDecisionInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/audit-log:
    get:
      operationId: listStaffAuditEntries
      summary: List staff actions
      tags: [moderation]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [own_case] }
    ReportTargetType:
      type: string
      enum: [contribution, reply, user, community, message, live_message]
    ReportReason:
      type: string
      enum:
        - spam
        - harassment
        - hate
        - violence
        - sexual_content
        - misinformation
        - scam
        - other
    ReportState: { type: string, enum: [open, upheld, dismissed, overturned] }
    ReportDecision: { type: string, enum: [uphold, dismiss, overturn] }
    AuditAction:
      type: string
      enum:
        - request_approved
        - request_declined
        - member_removed
        - role_changed
        - ownership_transferred
        - settings_updated
        - post_removed
        - reply_removed
        - report_dismissed
        - report_upheld
        - report_overturned
        - creator_approved
        - creator_declined
        - payout_paid
        - payout_failed
        - staff_granted
    DecisionNote: { type: string, maxLength: 500 }
    ReportInput:
      type: object
      required: [id, targetType, targetId, reason]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 1000 }
    Report:
      type: object
      description: Never names the reporter.
      required:
        - id
        - targetType
        - targetId
        - targetUser
        - reason
        - snapshot
        - media
        - state
        - createdAt
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        targetUser: { $ref: '#/components/schemas/UserSummary' }
        contributionId: { type: string, format: uuid }
        community: { $ref: '#/components/schemas/CommunitySummary' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string }
        snapshot:
          type: string
          description: The target's whole text at the time of the report.
        media:
          type: array
          items: { $ref: '#/components/schemas/Media' }
          description: The target's current media.
        state: { $ref: '#/components/schemas/ReportState' }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string }
    ReportDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/ReportDecision' }
        note: { $ref: '#/components/schemas/DecisionNote' }
    RemovalInput:
      type: object
      required: [targetType, targetId]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId:
          type: string
          format: uuid
          description: A contribution in the community, or a reply to one.
        note: { $ref: '#/components/schemas/DecisionNote' }
    AuditEntry:
      type: object
      required: [id, action, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        actor: { $ref: '#/components/schemas/UserSummary' }
        targetUser: { $ref: '#/components/schemas/UserSummary' }
        note: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
    ReviewCounts:
      type: object
      required: [openReportCount, pendingCreatorCount, requestedPayoutCount]
      properties:
        openReportCount: { type: integer }
        pendingCreatorCount: { type: integer }
        requestedPayoutCount: { type: integer }
