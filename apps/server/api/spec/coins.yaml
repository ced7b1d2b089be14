paths:
  /coins/balance:
    get:
      operationId: getCoinBalance
      summary: Get the Coin balance
      tags: [coins]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CoinBalance' } }
        default: { $ref: '#/components/responses/Error' }
  /coins/packs:
    get:
      operationId: getCoinPacks
      summary: List the Coin amount of each store product
      tags: [coins]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CoinPacks' } } }
        default: { $ref: '#/components/responses/Error' }
  /coins/ledger:
    get:
      operationId: listCoinLedgerEntries
      summary: List Coin transactions
      tags: [coins]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CoinLedgerEntryPage' } }
        default: { $ref: '#/components/responses/Error' }
  /coins/purchase:
    post:
      operationId: purchaseCoins
      summary: Credit a store receipt once
      tags: [coins]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PurchaseInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CoinBalance' } }
        default: { $ref: '#/components/responses/Error' }
  /coins/unlock:
    post:
      operationId: unlockContribution
      summary: Unlock a contribution with Coins
      tags: [coins]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UnlockInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CoinBalance' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - insufficient_coins
        - price_changed
        - self_payment
        - not_for_sale
        - invalid_receipt
        - receipt_used
        - purchases_unavailable
    Store: { type: string, enum: [app_store, play_store] }
    LedgerReason: { type: string, enum: [purchase, unlock, gift, tier, refund] }
    GiftName: { type: string, enum: [thanks, coffee, bouquet, trophy] }
    CoinBalance:
      type: object
      required: [balance]
      properties: { balance: { type: integer } }
    CoinPack:
      type: object
      required: [productId, coins]
      properties: { productId: { type: string }, coins: { type: integer } }
    CoinPacks:
      type: object
      required: [items]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/CoinPack' } } }
    CoinLedgerEntry:
      type: object
      required: [id, delta, reason, refId, createdAt]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/LedgerReason' }
        refId: { type: string, format: uuid }
        contribution: { $ref: '#/components/schemas/ContributionSummary' }
        tierName: { type: string }
        giftName: { $ref: '#/components/schemas/GiftName' }
        creator: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
    CoinLedgerEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CoinLedgerEntry' } }
        nextCursor: { type: string }
    PurchaseInput:
      type: object
      required: [store, receipt]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: For the App Store, the signed transaction. For Play, JSON with originalJson
            and signature.
    UnlockInput:
      type: object
      required: [contributionId, expectedPrice]
      properties:
        contributionId: { type: string, format: uuid }
        expectedPrice: { $ref: '#/components/schemas/CoinPrice' }
