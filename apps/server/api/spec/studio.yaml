paths:
  /studio:
    get:
      operationId: getStudio
      summary: Get eligibility, the Earnings summary and counts
      tags: [studio]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Studio' } } }
        default: { $ref: '#/components/responses/Error' }
  /studio/contributions:
    get:
      operationId: listPaidContributions
      summary: List the viewer's paid contributions
      tags: [studio]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /studio/earnings:
    get:
      operationId: listEarnings
      summary: List Earnings
      tags: [studio]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EarningPage' } }
        default: { $ref: '#/components/responses/Error' }
  /studio/payouts:
    get:
      operationId: listPayouts
      summary: List payouts
      tags: [studio]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestPayout
      summary: Request a payout of all available Earnings
      tags: [studio]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayoutInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Payout' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/creators:
    get:
      operationId: listPendingCreators
      summary: List creators under review
      tags: [studio]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PendingCreatorPage' } }
        default: { $ref: '#/components/responses/Error' }
  /staff/creators/{id}/decision:
    post:
      operationId: decideCreator
      summary: Approve a creator, or decline with a note
      tags: [studio]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreatorDecisionInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /staff/payouts:
    get:
      operationId: listRequestedPayouts
      summary: List payouts that await payment
      tags: [studio]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/payouts/{id}/decision:
    post:
      operationId: decidePayout
      summary: Record a payout as paid or failed
      tags: [studio]
      x-required-role: staff
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayoutDecisionInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Payout' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [payout_below_minimum] }
    EarningSource: { type: string, enum: [unlock, gift, tier] }
    EarningState: { type: string, enum: [pending, available, paid, reversed] }
    PayoutState: { type: string, enum: [requested, paid, failed] }
    PayoutOutcome: { type: string, enum: [paid, failed] }
    CreatorDecision: { type: string, enum: [approve, decline] }
    Eligibility:
      type: object
      required:
        - creatorStatus
        - reputation
        - requiredReputation
        - accountAgeDays
        - requiredAccountAgeDays
        - hasRecentUpheldReport
        - reportWindowDays
      properties:
        creatorStatus: { $ref: '#/components/schemas/CreatorStatus' }
        reputation: { type: integer }
        requiredReputation: { type: integer }
        accountAgeDays: { type: integer }
        requiredAccountAgeDays: { type: integer }
        hasRecentUpheldReport: { type: boolean }
        reportWindowDays: { type: integer }
        declineReason: { type: string }
        nextReviewAt: { type: string, format: date-time }
    SourceEarnings:
      type: object
      required: [sourceType, amountMinor]
      properties:
        sourceType: { $ref: '#/components/schemas/EarningSource' }
        amountMinor: { type: integer }
    MonthEarnings:
      type: object
      required: [month, amountMinor]
      properties:
        month: { type: string, description: A UTC month as YYYY-MM. }
        amountMinor: { type: integer }
    EarningsSummary:
      type: object
      required:
        - currency
        - pendingMinor
        - availableMinor
        - paidMinor
        - minimumPayoutMinor
        - bySource
        - byMonth
      properties:
        currency: { type: string }
        pendingMinor: { type: integer }
        availableMinor: { type: integer, description: Excludes a payout in progress. }
        paidMinor: { type: integer }
        minimumPayoutMinor: { type: integer }
        bySource: { type: array, items: { $ref: '#/components/schemas/SourceEarnings' } }
        byMonth:
          type: array
          items: { $ref: '#/components/schemas/MonthEarnings' }
          description: The last six months, oldest first.
    Studio:
      type: object
      required:
        - eligibility
        - earnings
        - lockedContributionCount
        - unlockCount
        - activeTierCount
        - tierMemberCount
      properties:
        eligibility: { $ref: '#/components/schemas/Eligibility' }
        earnings: { $ref: '#/components/schemas/EarningsSummary' }
        lockedContributionCount: { type: integer }
        unlockCount: { type: integer }
        activeTierCount: { type: integer }
        tierMemberCount: { type: integer }
        nextLiveAt: { type: string, format: date-time }
        latestPayout: { $ref: '#/components/schemas/Payout' }
    Earning:
      type: object
      required:
        - id
        - sourceType
        - coins
        - amountMinor
        - currency
        - state
        - availableAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        sourceType: { $ref: '#/components/schemas/EarningSource' }
        sourceTitle:
          type: string
          description: The contribution, tier or Live session that earned it.
        coins: { type: integer }
        amountMinor: { type: integer }
        currency: { type: string }
        state: { $ref: '#/components/schemas/EarningState' }
        availableAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    EarningPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Earning' } }
        nextCursor: { type: string }
    Payout:
      type: object
      required: [id, amountMinor, currency, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountMinor: { type: integer }
        currency: { type: string }
        state: { $ref: '#/components/schemas/PayoutState' }
        reference: { type: string }
        creator: { $ref: '#/components/schemas/UserSummary' }
        creatorEmail: { type: string, description: Present for staff. }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    PayoutPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payout' } }
        nextCursor: { type: string }
    PayoutInput:
      type: object
      required: [id]
      properties: { id: { type: string, format: uuid } }
    PayoutDecisionInput:
      type: object
      required: [state, reference]
      properties:
        state: { $ref: '#/components/schemas/PayoutOutcome' }
        reference:
          type: string
          minLength: 1
          maxLength: 200
          description: The payment's reference, or why it failed.
    SupporterPoints:
      type: object
      required: [user, points]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        points: { type: integer }
    PendingCreator:
      type: object
      required: [user, accountAgeDays, topSupporters, pendingSince]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        accountAgeDays: { type: integer }
        topSupporters:
          type: array
          items: { $ref: '#/components/schemas/SupporterPoints' }
          description: The three accounts that the most points came from.
        pendingSince: { type: string, format: date-time }
    PendingCreatorPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingCreator' } }
        nextCursor: { type: string }
    CreatorDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/CreatorDecision' }
        note: { $ref: '#/components/schemas/DecisionNote' }
