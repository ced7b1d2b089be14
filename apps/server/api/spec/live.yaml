paths:
  /live:
    post:
      operationId: createLiveSession
      summary: Start or schedule a Live
      tags: [live]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LiveSessionInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSession' } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listLiveSessions
      summary: List rooms that are live, then scheduled ones
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSessionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/live-sessions:
    get:
      operationId: listHostedLiveSessions
      summary: List the viewer's Lives, latest start time first
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSessionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/live-reminders:
    get:
      operationId: getLiveReminders
      summary: List the nearest 50 scheduled Lives of followed hosts
      tags: [live]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveReminders' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}:
    get:
      operationId: getLiveRoom
      summary: Get a room
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: region
          in: query
          schema: { $ref: '#/components/schemas/Region' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveRoom' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateLiveSession
      summary: Edit or reschedule a scheduled Live
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LiveSessionUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSession' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/start:
    post:
      operationId: startLiveSession
      summary: Start a scheduled Live
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSession' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/end:
    post:
      operationId: endLiveSession
      summary: End a Live
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSession' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/cancel:
    post:
      operationId: cancelLiveSession
      summary: Cancel a scheduled Live
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveSession' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/messages:
    get:
      operationId: listLiveMessages
      summary: List a stream, newest first; chat includes gifts and system messages
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: stream
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LiveStream' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveMessagePage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendLiveMessage
      summary: Post to the chat or the stage
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LiveMessageInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/LiveMessage' } }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/messages/{messageId}:
    delete:
      operationId: deleteLiveMessage
      summary: Delete a message as the host
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: messageId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/hand:
    put:
      operationId: raiseHand
      summary: Ask to speak
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: lowerHand
      summary: Withdraw the request to speak, or leave the stage
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/participants/{userId}:
    put:
      operationId: updateLiveParticipant
      summary: Approve, demote or remove a participant as the host
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: userId
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LiveParticipantUpdate' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /live/{id}/gift:
    post:
      operationId: sendGift
      summary: Send a gift to the host
      tags: [live]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CoinBalance' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum: [removed_from_room, speaker_required, stage_full, gifts_unavailable]
    LiveState: { type: string, enum: [scheduled, live, ended, cancelled] }
    LiveRole: { type: string, enum: [host, speaker, viewer] }
    LiveParticipantRole: { type: string, enum: [speaker, viewer, removed] }
    LiveMessageKind: { type: string, enum: [chat, stage, gift, system] }
    LiveStream: { type: string, enum: [chat, stage] }
    LiveTitle: { type: string, minLength: 1, maxLength: 150 }
    Region:
      type: string
      maxLength: 3
      description: The device's ISO 3166-1 region code.
    LiveSession:
      type: object
      required:
        - id
        - host
        - title
        - state
        - audience
        - giftsEnabled
        - viewerCount
        - scheduledAt
      properties:
        id: { type: string, format: uuid }
        host: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        state: { $ref: '#/components/schemas/LiveState' }
        audience: { $ref: '#/components/schemas/Audience' }
        community: { $ref: '#/components/schemas/CommunitySummary' }
        giftsEnabled: { type: boolean }
        viewerCount: { type: integer }
        scheduledAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    LiveSessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LiveSession' } }
        nextCursor: { type: string }
    Gift:
      type: object
      required: [id, name, coinCost]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/GiftName' }
        coinCost: { type: integer }
    LiveStatistics:
      type: object
      required: [peakViewerCount, messageCount, giftCount, giftCoins]
      properties:
        peakViewerCount: { type: integer }
        messageCount: { type: integer }
        giftCount: { type: integer }
        giftCoins: { type: integer }
    LiveRoom:
      type: object
      required:
        - session
        - role
        - isHandRaised
        - isHostConnected
        - speakers
        - raisedHands
        - gifts
      properties:
        session: { $ref: '#/components/schemas/LiveSession' }
        role: { $ref: '#/components/schemas/LiveRole' }
        isHandRaised: { type: boolean }
        isHostConnected: { type: boolean }
        speakers: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        raisedHands:
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }
          description: Empty except for the host.
        gifts:
          type: array
          items: { $ref: '#/components/schemas/Gift' }
          description: Empty when the viewer cannot send gifts.
        statistics: { $ref: '#/components/schemas/LiveStatistics' }
    LiveMessage:
      type: object
      description: A system message announces that its user became a speaker.
      required: [id, sessionId, user, kind, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        kind: { $ref: '#/components/schemas/LiveMessageKind' }
        body: { type: string }
        gift: { $ref: '#/components/schemas/Gift' }
        createdAt: { type: string, format: date-time }
    LiveMessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LiveMessage' } }
        nextCursor: { type: string }
    LiveSessionInput:
      type: object
      required: [id, title, audience]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/LiveTitle' }
        scheduledAt: { type: string, format: date-time, description: Omit to start now. }
        audience: { $ref: '#/components/schemas/Audience' }
        communityId: { type: string, format: uuid }
        giftsEnabled: { type: boolean }
    LiveSessionUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/LiveTitle' }
        scheduledAt: { type: string, format: date-time }
        giftsEnabled: { type: boolean }
    LiveMessageInput:
      type: object
      required: [id, kind, body]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/LiveStream' }
        body: { type: string, minLength: 1, maxLength: 500 }
    LiveParticipantUpdate:
      type: object
      description: Role viewer also declines a raised hand.
      required: [role]
      properties: { role: { $ref: '#/components/schemas/LiveParticipantRole' } }
    GiftInput:
      type: object
      required: [id, giftId, expectedPrice]
      properties:
        id: { type: string, format: uuid }
        giftId: { type: string, format: uuid }
        expectedPrice: { $ref: '#/components/schemas/CoinPrice' }
        region: { $ref: '#/components/schemas/Region' }
    LiveReminder:
      type: object
      required: [sessionId, title, hostName, scheduledAt, remindAt]
      properties:
        sessionId: { type: string, format: uuid }
        title: { type: string }
        hostName: { type: string }
        scheduledAt: { type: string, format: date-time }
        remindAt: { type: string, format: date-time }
    LiveReminders:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LiveReminder' } }
