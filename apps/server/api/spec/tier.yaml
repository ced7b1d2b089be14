paths:
  /users/{id}/tiers:
    get:
      operationId: getCreatorTiers
      summary: List a creator's tiers with the viewer's active membership
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CreatorTiers' } }
        default: { $ref: '#/components/responses/Error' }
  /tiers:
    post:
      operationId: createTier
      summary: Create a tier
      tags: [tier]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TierInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Tier' } } }
        default: { $ref: '#/components/responses/Error' }
  /tiers/{id}:
    put:
      operationId: updateTier
      summary: Edit a tier
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TierUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tier' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: archiveTier
      summary: Archive a tier
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /tiers/{id}/join:
    post:
      operationId: joinTier
      summary: Join a tier or upgrade to it
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TierJoinInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TierSubscription' } }
        default: { $ref: '#/components/responses/Error' }
  /me/tier-subscriptions:
    get:
      operationId: listTierSubscriptions
      summary: List the viewer's memberships
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TierSubscriptionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/tier-subscriptions/{id}:
    patch:
      operationId: updateTierSubscription
      summary: Cancel or resume renewal
      tags: [tier]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TierSubscriptionUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TierSubscription' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [tier_limit_reached, tier_has_members] }
    TierState: { type: string, enum: [active, archived] }
    TierSubscriptionState: { type: string, enum: [active, lapsed] }
    TierName: { type: string, minLength: 1, maxLength: 60 }
    TierPerks: { type: string, minLength: 1, maxLength: 1000 }
    TierSummary:
      type: object
      required: [id, name, monthlyCoins]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        monthlyCoins: { type: integer }
    Tier:
      type: object
      required: [id, name, monthlyCoins, perks, state, memberCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        monthlyCoins: { type: integer }
        perks: { type: string }
        state: { $ref: '#/components/schemas/TierState' }
        memberCount: { type: integer }
        joinPrice:
          type: integer
          description: What joining or upgrading costs the viewer now. Absent if the viewer cannot.
    CreatorTiers:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Tier' }
          description: Cheapest first. Archived tiers are listed only for their creator.
        subscription: { $ref: '#/components/schemas/TierSubscription' }
    TierInput:
      type: object
      required: [id, name, monthlyCoins, perks]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/TierName' }
        monthlyCoins: { $ref: '#/components/schemas/CoinPrice' }
        perks: { $ref: '#/components/schemas/TierPerks' }
    TierUpdate:
      type: object
      required: [name, monthlyCoins, perks]
      properties:
        name: { $ref: '#/components/schemas/TierName' }
        monthlyCoins: { $ref: '#/components/schemas/CoinPrice' }
        perks: { $ref: '#/components/schemas/TierPerks' }
    TierJoinInput:
      type: object
      required: [id, expectedPrice]
      properties:
        id: { type: string, format: uuid }
        expectedPrice: { $ref: '#/components/schemas/CoinPrice' }
    TierSubscription:
      type: object
      required: [id, tier, creator, state, isCancelled, willRenew, renewsAt]
      properties:
        id: { type: string, format: uuid }
        tier: { $ref: '#/components/schemas/TierSummary' }
        creator: { $ref: '#/components/schemas/UserSummary' }
        state: { $ref: '#/components/schemas/TierSubscriptionState' }
        isCancelled: { type: boolean }
        willRenew:
          type: boolean
          description: False after cancelling, archiving, suspension or a block.
        renewsAt: { type: string, format: date-time }
    TierSubscriptionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TierSubscription' } }
        nextCursor: { type: string }
    TierSubscriptionUpdate:
      type: object
      required: [isCancelled]
      properties: { isCancelled: { type: boolean } }
