paths:
  /contributions/{id}/replies:
    get:
      operationId: listReplies
      summary: 'List replies: the accepted one, then entries by helpful marks, then the rest from
        oldest'
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReply
      summary: Reply to a contribution
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/accepted-reply:
    put:
      operationId: acceptReply
      summary: Accept a reply to the viewer's question
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AcceptedReplyInput' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /replies/{id}:
    patch:
      operationId: updateReply
      summary: Edit the viewer's reply
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReplyUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReply
      summary: Delete the viewer's reply
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/replies:
    get:
      operationId: listUserReplies
      summary: List a user's replies, each with its contribution
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/helpful:
    put:
      operationId: markContributionHelpful
      summary: Mark a contribution helpful
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unmarkContributionHelpful
      summary: Remove the viewer's mark from a contribution
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /replies/{id}/helpful:
    put:
      operationId: markReplyHelpful
      summary: Mark a reply helpful
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unmarkReplyHelpful
      summary: Remove the viewer's mark from a reply
      tags: [reply]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [entry_exists, participation_required, self_mark] }
    ReplyBody: { type: string, minLength: 1, maxLength: 5000 }
    Reply:
      type: object
      required:
        - id
        - contributionId
        - author
        - body
        - isEntry
        - isAccepted
        - helpfulCount
        - isMarkedHelpful
        - createdAt
      properties:
        id: { type: string, format: uuid }
        contributionId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        authorTagPoints: { $ref: '#/components/schemas/TagPoints' }
        body: { type: string }
        isEntry: { type: boolean }
        isAccepted: { type: boolean }
        helpfulCount: { type: integer }
        isMarkedHelpful: { type: boolean }
        contribution: { $ref: '#/components/schemas/ContributionSummary' }
        editedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ReplyPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        nextCursor: { type: string }
    ReplyInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { $ref: '#/components/schemas/ReplyBody' }
        isEntry: { type: boolean }
    ReplyUpdate:
      type: object
      required: [body]
      properties: { body: { $ref: '#/components/schemas/ReplyBody' } }
    AcceptedReplyInput:
      type: object
      required: [replyId]
      properties: { replyId: { type: string, format: uuid } }
