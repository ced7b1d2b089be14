paths:
  /ws:
    get:
      operationId: openSocket
      summary: Open a WebSocket that takes ClientCommand frames and sends ServerEvent frames
      tags: [realtime, raw]
      security: []
      responses:
        '101':
          description: Switching Protocols. The schema describes the socket's frames.
          content:
            application/json:
              schema:
                oneOf:
                  - { $ref: '#/components/schemas/ServerEvent' }
                  - { $ref: '#/components/schemas/ClientCommand' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReadyEvent:
      type: object
      description: The socket is authenticated. The client refetches what it may have missed.
      required: [type]
      properties: { type: { type: string, enum: [ready] } }
    PongEvent:
      type: object
      description: The reply to a PingCommand.
      required: [type]
      properties: { type: { type: string, enum: [pong] } }
    MessageEvent:
      type: object
      description: Omits the summary of a shared contribution, which depends on the viewer.
      required: [type, message]
      properties:
        type: { type: string, enum: [message] }
        message: { $ref: '#/components/schemas/Message' }
    ReadEvent:
      type: object
      required: [type, threadId, userId, sequence]
      properties:
        type: { type: string, enum: [read] }
        threadId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        sequence: { type: integer }
    ThreadEvent:
      type: object
      description: A thread's name, members, state or history changed.
      required: [type, threadId]
      properties:
        type: { type: string, enum: [thread] }
        threadId: { type: string, format: uuid }
    ActivityEvent:
      type: object
      description: An Activity item was created or withdrawn.
      required: [type, kind, refId]
      properties:
        type: { type: string, enum: [activity] }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        refId: { type: string, format: uuid }
    LiveJoinedEvent:
      type: object
      description: The room subscription is active. The client refetches the room and its history.
      required: [type, sessionId]
      properties:
        type: { type: string, enum: [live.joined] }
        sessionId: { type: string, format: uuid }
    LiveChatEvent:
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [live.chat] }
        message: { $ref: '#/components/schemas/LiveMessage' }
    LiveStageEvent:
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [live.stage] }
        message: { $ref: '#/components/schemas/LiveMessage' }
    LiveGiftEvent:
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [live.gift] }
        message: { $ref: '#/components/schemas/LiveMessage' }
    LiveDeleteEvent:
      type: object
      required: [type, sessionId, messageId]
      properties:
        type: { type: string, enum: [live.delete] }
        sessionId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
    LiveHandEvent:
      type: object
      description: Hand changes reach the host and the user. Stage changes reach the room.
      required: [type, sessionId, user, role, isHandRaised]
      properties:
        type: { type: string, enum: [live.hand] }
        sessionId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/LiveParticipantRole' }
        isHandRaised: { type: boolean }
    LiveViewersEvent:
      type: object
      required: [type, sessionId, viewerCount, isHostConnected]
      properties:
        type: { type: string, enum: [live.viewers] }
        sessionId: { type: string, format: uuid }
        viewerCount: { type: integer }
        isHostConnected: { type: boolean }
    LiveScheduleEvent:
      type: object
      description: A Live was scheduled, edited, started early or cancelled. Reaches the room and
        the host's followers who can see it.
      required: [type, sessionId]
      properties:
        type: { type: string, enum: [live.schedule] }
        sessionId: { type: string, format: uuid }
    LiveStartEvent:
      type: object
      required: [type, sessionId]
      properties:
        type: { type: string, enum: [live.start] }
        sessionId: { type: string, format: uuid }
    LiveEndReason: { type: string, enum: [ended, cancelled, access_revoked] }
    LiveEndEvent:
      type: object
      required: [type, sessionId, reason]
      properties:
        type: { type: string, enum: [live.end] }
        sessionId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/LiveEndReason' }
    ServerEvent:
      oneOf:
        - { $ref: '#/components/schemas/ReadyEvent' }
        - { $ref: '#/components/schemas/PongEvent' }
        - { $ref: '#/components/schemas/MessageEvent' }
        - { $ref: '#/components/schemas/ReadEvent' }
        - { $ref: '#/components/schemas/ThreadEvent' }
        - { $ref: '#/components/schemas/ActivityEvent' }
        - { $ref: '#/components/schemas/LiveJoinedEvent' }
        - { $ref: '#/components/schemas/LiveChatEvent' }
        - { $ref: '#/components/schemas/LiveStageEvent' }
        - { $ref: '#/components/schemas/LiveGiftEvent' }
        - { $ref: '#/components/schemas/LiveDeleteEvent' }
        - { $ref: '#/components/schemas/LiveHandEvent' }
        - { $ref: '#/components/schemas/LiveViewersEvent' }
        - { $ref: '#/components/schemas/LiveScheduleEvent' }
        - { $ref: '#/components/schemas/LiveStartEvent' }
        - { $ref: '#/components/schemas/LiveEndEvent' }
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyEvent'
          pong: '#/components/schemas/PongEvent'
          message: '#/components/schemas/MessageEvent'
          read: '#/components/schemas/ReadEvent'
          thread: '#/components/schemas/ThreadEvent'
          activity: '#/components/schemas/ActivityEvent'
          live.joined: '#/components/schemas/LiveJoinedEvent'
          live.chat: '#/components/schemas/LiveChatEvent'
          live.stage: '#/components/schemas/LiveStageEvent'
          live.gift: '#/components/schemas/LiveGiftEvent'
          live.delete: '#/components/schemas/LiveDeleteEvent'
          live.hand: '#/components/schemas/LiveHandEvent'
          live.viewers: '#/components/schemas/LiveViewersEvent'
          live.schedule: '#/components/schemas/LiveScheduleEvent'
          live.start: '#/components/schemas/LiveStartEvent'
          live.end: '#/components/schemas/LiveEndEvent'
    AuthenticateCommand:
      type: object
      description: The first frame on a socket.
      required: [type, token]
      properties: { type: { type: string, enum: [authenticate] }, token: { type: string } }
    PingCommand:
      type: object
      description: Lets a client that cannot observe protocol pings detect a half-open socket.
      required: [type]
      properties: { type: { type: string, enum: [ping] } }
    JoinRoomCommand:
      type: object
      description: A socket is in at most one room; joining leaves the previous one.
      required: [type, sessionId]
      properties:
        type: { type: string, enum: [live.join] }
        sessionId: { type: string, format: uuid }
    LeaveRoomCommand:
      type: object
      required: [type, sessionId]
      properties:
        type: { type: string, enum: [live.leave] }
        sessionId: { type: string, format: uuid }
    ClientCommand:
      oneOf:
        - { $ref: '#/components/schemas/AuthenticateCommand' }
        - { $ref: '#/components/schemas/PingCommand' }
        - { $ref: '#/components/schemas/JoinRoomCommand' }
        - { $ref: '#/components/schemas/LeaveRoomCommand' }
      discriminator:
        propertyName: type
        mapping:
          authenticate: '#/components/schemas/AuthenticateCommand'
          ping: '#/components/schemas/PingCommand'
          live.join: '#/components/schemas/JoinRoomCommand'
          live.leave: '#/components/schemas/LeaveRoomCommand'
