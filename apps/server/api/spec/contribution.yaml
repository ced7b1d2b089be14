paths:
  /contributions:
    post:
      operationId: createContribution
      summary: Publish a contribution
      tags: [contribution]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ContributionInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Contribution' } }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}:
    get:
      operationId: getContribution
      summary: Get a contribution
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Contribution' } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateContribution
      summary: Edit the viewer's contribution
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ContributionUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Contribution' } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteContribution
      summary: Delete the viewer's contribution
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/vote:
    post:
      operationId: castVote
      summary: Vote in a poll
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/participation:
    put:
      operationId: joinChallenge
      summary: Join a challenge
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveChallenge
      summary: Leave a challenge that the viewer has no entry in
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/participants:
    get:
      operationId: listChallengeParticipants
      summary: List a challenge's participants
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /contributions/{id}/save:
    put:
      operationId: saveContribution
      summary: Save a contribution
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unsaveContribution
      summary: Remove a contribution from Saved
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /me/saved:
    get:
      operationId: listSavedContributions
      summary: List saved contributions
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/unlocked:
    get:
      operationId: listUnlockedContributions
      summary: List contributions unlocked with Coins
      tags: [contribution]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ContributionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/contributions:
    get:
      operationId: listUserContributions
      summary: List a user's contributions
      tags: [contribution]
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
components:
  schemas:
    ErrorCode:
      enum: [already_voted, contribution_closed, poll_has_votes, creator_required]
    ContributionType:
      type: string
      enum: [text, media, question, poll, guide, resource, challenge, opportunity]
    ContributionState: { type: string, enum: [published, closed, removed] }
    Access: { type: string, enum: [free, coins, tier] }
    Title: { type: string, maxLength: 150 }
    Body: { type: string, maxLength: 20000 }
    Preview: { type: string, maxLength: 280 }
    ResourceUrl:
      type: string
      maxLength: 2000
      description: An http or https URL. A missing scheme becomes https.
    CoinPrice: { type: integer, minimum: 1, maximum: 500 }
    ContributionTags: { type: array, items: { $ref: '#/components/schemas/Tag' }, maxItems: 5 }
    MediaIds: { type: array, items: { type: string, format: uuid }, maxItems: 10 }
    AltText: { type: string, maxLength: 500 }
    MediaAltTexts:
      type: object
      additionalProperties: { $ref: '#/components/schemas/AltText' }
      description: Alt text by media id.
    PollOptionLabel: { type: string, minLength: 1, maxLength: 80 }
    PollOptionLabels:
      type: array
      items: { $ref: '#/components/schemas/PollOptionLabel' }
      minItems: 2
      maxItems: 6
    GuideStepInputs:
      type: array
      items: { $ref: '#/components/schemas/GuideStepInput' }
      minItems: 1
      maxItems: 30
    GuideStepInput:
      type: object
      required: [body]
      properties:
        body: { type: string, minLength: 1, maxLength: 5000, description: Markdown. }
        mediaId: { type: string, format: uuid }
    GuideStep:
      type: object
      required: [body]
      properties:
        body: { type: string, description: Markdown. }
        media: { $ref: '#/components/schemas/Media' }
    PollOption:
      type: object
      required: [id, label]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        voteCount:
          type: integer
          description: Absent until the viewer has voted or the poll has closed.
    Poll:
      type: object
      required: [options, areOptionsEditable]
      properties:
        options: { type: array, items: { $ref: '#/components/schemas/PollOption' } }
        votedOptionId: { type: string, format: uuid }
        areOptionsEditable:
          { type: boolean, description: True for the author until the first vote. }
    Challenge:
      type: object
      required: [participantCount, isJoined, hasEntry]
      properties:
        participantCount: { type: integer }
        isJoined: { type: boolean }
        hasEntry: { type: boolean }
    BuyerFeedback:
      type: object
      required: [buyerCount, helpfulCount]
      properties: { buyerCount: { type: integer }, helpfulCount: { type: integer } }
    ContributionSummary:
      type: object
      required: [id, type, excerpt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ContributionType' }
        excerpt:
          type: string
          description: The title, else the preview of a paid item or the start of a free item's body.
    Contribution:
      type: object
      description: While isLocked is true, body, steps, url and poll are absent and media is empty.
      required:
        - id
        - author
        - type
        - state
        - media
        - stepCount
        - readingMinutes
        - tags
        - audience
        - access
        - isLocked
        - helpfulCount
        - replyCount
        - isMarkedHelpful
        - isSaved
        - createdAt
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        type: { $ref: '#/components/schemas/ContributionType' }
        state: { $ref: '#/components/schemas/ContributionState' }
        title: { type: string }
        body: { type: string, description: Lists carry only the start of the body. }
        url: { type: string }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        steps:
          type: array
          items: { $ref: '#/components/schemas/GuideStep' }
          description: Absent in lists.
        stepCount: { type: integer }
        readingMinutes: { type: integer }
        poll: { $ref: '#/components/schemas/Poll' }
        challenge: { $ref: '#/components/schemas/Challenge' }
        opportunity: { $ref: '#/components/schemas/Opportunity' }
        tags: { type: array, items: { type: string } }
        audience: { $ref: '#/components/schemas/Audience' }
        community: { $ref: '#/components/schemas/CommunitySummary' }
        access: { $ref: '#/components/schemas/Access' }
        coinPrice: { type: integer }
        tier: { $ref: '#/components/schemas/TierSummary' }
        preview: { type: string }
        buyerFeedback: { $ref: '#/components/schemas/BuyerFeedback' }
        isLocked: { type: boolean }
        acceptedReplyId: { type: string, format: uuid }
        helpfulCount: { type: integer }
        replyCount: { type: integer }
        isMarkedHelpful: { type: boolean }
        isSaved: { type: boolean }
        canModerate:
          type: boolean
          description: Whether the viewer moderates the item's community. Absent in lists.
        reason: { $ref: '#/components/schemas/FeedReason' }
        endsAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ContributionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contribution' } }
        nextCursor: { type: string }
    ContributionInput:
      type: object
      description:
        'Required by type: text, body; media, mediaIds; question, title; poll, title, pollOptions
        and endsAt; guide, title and steps; resource, url and body; challenge, body and endsAt. Opportunities
        have their own route.'
      required: [id, type, audience]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ContributionType' }
        audience: { $ref: '#/components/schemas/Audience' }
        communityId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Title' }
        body: { $ref: '#/components/schemas/Body' }
        url: { $ref: '#/components/schemas/ResourceUrl' }
        tags: { $ref: '#/components/schemas/ContributionTags' }
        mediaIds: { $ref: '#/components/schemas/MediaIds' }
        mediaAltTexts: { $ref: '#/components/schemas/MediaAltTexts' }
        pollOptions: { $ref: '#/components/schemas/PollOptionLabels' }
        steps: { $ref: '#/components/schemas/GuideStepInputs' }
        endsAt: { type: string, format: date-time }
        access: { $ref: '#/components/schemas/Access' }
        coinPrice: { $ref: '#/components/schemas/CoinPrice' }
        tierId: { type: string, format: uuid }
        preview: { $ref: '#/components/schemas/Preview' }
    ContributionUpdate:
      type: object
      description: An absent field keeps its value. An empty string clears an optional text.
      properties:
        title: { $ref: '#/components/schemas/Title' }
        body: { $ref: '#/components/schemas/Body' }
        url: { $ref: '#/components/schemas/ResourceUrl' }
        tags: { $ref: '#/components/schemas/ContributionTags' }
        mediaIds: { $ref: '#/components/schemas/MediaIds' }
        mediaAltTexts: { $ref: '#/components/schemas/MediaAltTexts' }
        pollOptions: { $ref: '#/components/schemas/PollOptionLabels' }
        steps: { $ref: '#/components/schemas/GuideStepInputs' }
        endsAt: { type: string, format: date-time }
        access: { $ref: '#/components/schemas/Access' }
        coinPrice: { $ref: '#/components/schemas/CoinPrice' }
        tierId: { type: string, format: uuid }
        preview: { $ref: '#/components/schemas/Preview' }
    VoteInput:
      type: object
      required: [optionId]
      properties: { optionId: { type: string, format: uuid } }
