paths:
  /threads:
    post:
      operationId: createThread
      summary: Open a direct thread or create a group
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ThreadInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listThreads
      summary: List active threads, or Requests
      tags: [messaging]
      parameters:
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/ThreadState' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/unread-thread-counts:
    get:
      operationId: getUnreadThreadCounts
      summary: Count unread threads and Requests
      tags: [messaging]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadThreadCounts' } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}:
    get:
      operationId: getThread
      summary: Get a thread
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: renameThread
      summary: Rename a group
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ThreadUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/members:
    post:
      operationId: addThreadMembers
      summary: Add people to a group
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ThreadMembersInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/membership:
    put:
      operationId: acceptThread
      summary: Accept a request
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveThread
      summary: Decline a request or leave a group
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: List messages, newest first
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessagePage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      summary: Send a message
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MessageInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/read:
    put:
      operationId: markThreadRead
      summary: Mark messages as read
      tags: [messaging]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ThreadReadInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [group_full] }
    ThreadKind: { type: string, enum: [direct, group, collaboration] }
    ThreadState: { type: string, enum: [active, requested] }
    GroupName: { type: string, minLength: 1, maxLength: 60 }
    ThreadMemberIds:
      type: array
      items: { type: string, format: uuid }
      minItems: 1
      maxItems: 49
      description: Members other than the viewer.
    ThreadMember:
      type: object
      required: [user, readSequence]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        readSequence:
          type: integer
          description: The newest message that the member has read; 0 until the member accepts the
            thread.
    ThreadOpportunity:
      type: object
      required: [contributionId, title, state]
      properties:
        contributionId: { type: string, format: uuid }
        title: { type: string }
        state: { $ref: '#/components/schemas/OpportunityState' }
    Thread:
      type: object
      required: [id, kind, state, members, unreadCount, canSend, lastMessageAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ThreadKind' }
        name: { type: string }
        state: { $ref: '#/components/schemas/ThreadState' }
        members:
          type: array
          items: { $ref: '#/components/schemas/ThreadMember' }
          description: Members other than the viewer.
        inviter: { $ref: '#/components/schemas/UserSummary' }
        opportunity: { $ref: '#/components/schemas/ThreadOpportunity' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer }
        canSend:
          type: boolean
          description: False after a block, or when the other person has deleted their account.
        lastMessageAt: { type: string, format: date-time }
    ThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string }
    Message:
      type: object
      required: [id, threadId, sequence, sender, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence: { type: integer, description: 'Position in the thread, from 1.' }
        sender: { $ref: '#/components/schemas/UserSummary' }
        body: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        contributionId:
          type: string
          format: uuid
          description: A shared contribution. Its summary is present only if the viewer can see it.
        contribution: { $ref: '#/components/schemas/ContributionSummary' }
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    ThreadInput:
      type: object
      description: One member without a name opens the direct thread, which may have another id.
      required: [id, memberIds]
      properties:
        id: { type: string, format: uuid }
        memberIds: { $ref: '#/components/schemas/ThreadMemberIds' }
        name: { $ref: '#/components/schemas/GroupName' }
    ThreadUpdate:
      type: object
      required: [name]
      properties: { name: { $ref: '#/components/schemas/GroupName' } }
    ThreadMembersInput:
      type: object
      required: [memberIds]
      properties: { memberIds: { $ref: '#/components/schemas/ThreadMemberIds' } }
    MessageInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, maxLength: 5000 }
        mediaId: { type: string, format: uuid }
        contributionId: { type: string, format: uuid }
    ThreadReadInput:
      type: object
      required: [sequence]
      properties: { sequence: { type: integer, minimum: 0, maximum: 2147483647 } }
    UnreadThreadCounts:
      type: object
      required: [unreadThreadCount, requestCount]
      properties: { unreadThreadCount: { type: integer }, requestCount: { type: integer } }
