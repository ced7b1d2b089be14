paths:
  /feed/for-you:
    get:
      operationId: listForYouFeed
      summary: List ranked contributions, each with a reason
      tags: [discover]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ForYouPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /feed/following:
    get:
      operationId: listFollowingFeed
      summary: List contributions by the viewer and followed people, newest first
      tags: [discover]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/contributions:
    get:
      operationId: listCommunityFeed
      summary: List a community's contributions, or its questions with no accepted reply
      tags: [discover]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: unanswered, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /suggestions/people:
    get:
      operationId: listSuggestedPeople
      summary: List people to follow, ranked by shared tags
      tags: [discover]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /suggestions/communities:
    get:
      operationId: listSuggestedCommunities
      summary: List communities to join, ranked by shared tags
      tags: [discover]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CommunityPage' } }
        default: { $ref: '#/components/responses/Error' }
  /tags/contributions:
    get:
      operationId: listTagFeed
      summary: List a tag's contributions, or its questions with no accepted reply
      tags: [discover]
      parameters:
        - name: tag
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Tag' }
        - { name: unanswered, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /tags/people:
    get:
      operationId: listTagPeople
      summary: List the people with the most points in a tag
      tags: [discover]
      parameters:
        - name: tag
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Tag' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /search:
    get:
      operationId: listSearchResults
      summary: Search one kind, or get the first few results of each kind on one page
      tags: [discover]
      parameters:
        - name: query
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SearchQuery' }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/SearchKind' }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/ContributionType' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SearchResultPage' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    FeedReasonKind:
      type: string
      enum:
        - followed_author
        - joined_community
        - shared_tag
        - unanswered_question
        - open_need
    SearchQuery: { type: string, minLength: 1, maxLength: 100 }
    FeedReason:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/FeedReasonKind' }
        tag: { type: string, description: The viewer's tag that matched. }
    ForYouPage:
      type: object
      required: [items, hasSources]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contribution' } }
        nextCursor: { type: string }
        hasSources:
          type: boolean
          description: False, with no items, until the viewer follows someone or joins a community.
    SearchKind:
      type: string
      enum: [contributions, people, communities, opportunities, live]
    SearchResult:
      type: object
      description: Exactly one optional field is present. Opportunities use contribution.
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/SearchKind' }
        contribution: { $ref: '#/components/schemas/Contribution' }
        person: { $ref: '#/components/schemas/Person' }
        community: { $ref: '#/components/schemas/Community' }
        liveSession: { $ref: '#/components/schemas/LiveSession' }
    SearchResultPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        nextCursor: { type: string }
