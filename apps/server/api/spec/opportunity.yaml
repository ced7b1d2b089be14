paths:
  /opportunities:
    post:
      operationId: createOpportunity
      summary: Publish an opportunity
      tags: [opportunity]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OpportunityInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Contribution' } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listOpportunities
      summary: List open opportunities, best skill matches first
      tags: [opportunity]
      parameters:
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/OpportunityKind' }
        - { name: skill, in: query, schema: { $ref: '#/components/schemas/Tag' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/opportunities:
    get:
      operationId: listOwnOpportunities
      summary: List opportunities that the viewer posted or responded to
      tags: [opportunity]
      parameters:
        - name: role
          in: query
          required: true
          schema: { $ref: '#/components/schemas/OpportunityRole' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}:
    patch:
      operationId: updateOpportunity
      summary: Change skills, complete or cancel as the poster
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OpportunityUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Contribution' } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}/collaboration:
    get:
      operationId: getCollaboration
      summary: Get the collaborator and thread as the poster or the collaborator
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Collaboration' } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}/responses:
    get:
      operationId: listOpportunityResponses
      summary: List all responses as the poster, else the viewer's own
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OpportunityResponsePage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOpportunityResponse
      summary: Respond to an opportunity
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OpportunityResponseInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/OpportunityResponse' } }
        default: { $ref: '#/components/responses/Error' }
  /opportunity-responses/{id}:
    patch:
      operationId: decideOpportunityResponse
      summary: Accept or decline a response as the poster
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OpportunityResponseUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OpportunityResponse' } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawOpportunityResponse
      summary: Withdraw the viewer's pending response
      tags: [opportunity]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [response_exists] }
    OpportunityKind: { type: string, enum: [need, offer] }
    OpportunityState: { type: string, enum: [open, in_progress, completed, cancelled] }
    OpportunityResponseState: { type: string, enum: [pending, accepted, declined] }
    OpportunityRole: { type: string, enum: [poster, responder] }
    Skills:
      type: array
      items: { $ref: '#/components/schemas/Tag' }
      minItems: 1
      maxItems: 5
    Opportunity:
      type: object
      required: [kind, skills, state, responseCount]
      properties:
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        skills: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/OpportunityState' }
        responseCount: { type: integer }
        viewerResponseState: { $ref: '#/components/schemas/OpportunityResponseState' }
    Collaboration:
      type: object
      properties:
        collaborator: { $ref: '#/components/schemas/UserSummary' }
        threadId: { type: string, format: uuid }
    OpportunityResponse:
      type: object
      required: [id, responder, completedCollaborationCount, message, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        responder: { $ref: '#/components/schemas/UserSummary' }
        completedCollaborationCount: { type: integer }
        message: { type: string }
        state: { $ref: '#/components/schemas/OpportunityResponseState' }
        createdAt: { type: string, format: date-time }
    OpportunityResponsePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OpportunityResponse' }
        nextCursor: { type: string }
    OpportunityInput:
      type: object
      required: [id, kind, skills, title, audience]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        skills: { $ref: '#/components/schemas/Skills' }
        title: { $ref: '#/components/schemas/Title' }
        body: { $ref: '#/components/schemas/Body' }
        tags: { $ref: '#/components/schemas/ContributionTags' }
        endsAt:
          type: string
          format: date-time
          description: The deadline for responses.
        audience: { $ref: '#/components/schemas/Audience' }
        communityId: { type: string, format: uuid }
        access: { $ref: '#/components/schemas/Access' }
        coinPrice: { $ref: '#/components/schemas/CoinPrice' }
        tierId: { type: string, format: uuid }
        preview: { $ref: '#/components/schemas/Preview' }
    OpportunityUpdate:
      type: object
      description: Skills change only while open. State moves to completed or cancelled.
      properties:
        skills: { $ref: '#/components/schemas/Skills' }
        state: { $ref: '#/components/schemas/OpportunityState' }
    OpportunityResponseInput:
      type: object
      required: [id, message]
      properties:
        id: { type: string, format: uuid }
        message: { type: string, minLength: 1, maxLength: 5000 }
    OpportunityResponseUpdate:
      type: object
      required: [state]
      properties: { state: { $ref: '#/components/schemas/OpportunityResponseState' } }
