paths:
  /communities:
    post:
      operationId: createCommunity
      summary: Create a community
      tags: [community]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CommunityInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listCommunities
      summary: Browse communities
      tags: [community]
      parameters:
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/CommunityCategory' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CommunityPage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/communities:
    get:
      operationId: listOwnCommunities
      summary: List joined and requested communities
      tags: [community]
      parameters:
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/MembershipState' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CommunityPage' } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}:
    get:
      operationId: getCommunity
      summary: Get a community
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCommunity
      summary: Replace the settings of the viewer's community
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CommunitySettings' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/join:
    post:
      operationId: joinCommunity
      summary: Join a public community, or request to join
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveCommunity
      summary: Leave a community, or cancel a request
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/members:
    get:
      operationId: listCommunityMembers
      summary: List active members; moderators can list other states
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/MembershipState' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CommunityMemberPage' } }
        default: { $ref: '#/components/responses/Error' }
  /communities/{id}/members/{userId}:
    put:
      operationId: updateMembership
      summary: Decide a request, remove a member or change a role
      tags: [community]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: userId
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MembershipUpdate' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [owner_must_transfer] }
    CommunityCategory: { type: string, enum: [industry, interest, profession, cause, goal] }
    MembershipRole: { type: string, enum: [owner, moderator, member] }
    CommunityName: { type: string, minLength: 1, maxLength: 60 }
    CommunityDescription: { type: string, minLength: 1, maxLength: 1000 }
    CommunityRule: { type: string, minLength: 1, maxLength: 300 }
    CommunityRules:
      type: array
      items: { $ref: '#/components/schemas/CommunityRule' }
      maxItems: 15
    CommunityTags: { type: array, items: { $ref: '#/components/schemas/Tag' }, maxItems: 5 }
    Membership:
      type: object
      required: [role, state]
      properties:
        role: { $ref: '#/components/schemas/MembershipRole' }
        state: { $ref: '#/components/schemas/MembershipState' }
    Community:
      type: object
      required:
        - id
        - name
        - category
        - description
        - visibility
        - rules
        - tags
        - sharedTags
        - memberCount
        - createdAt
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/CommunityCategory' }
        description: { type: string }
        visibility: { $ref: '#/components/schemas/CommunityVisibility' }
        rules: { type: array, items: { type: string } }
        tags: { type: array, items: { type: string } }
        sharedTags:
          type: array
          items: { type: string }
          description: Tags that the viewer also chose.
        banner: { $ref: '#/components/schemas/Media' }
        memberCount: { type: integer }
        membership: { $ref: '#/components/schemas/Membership' }
        pendingRequestCount:
          { type: integer, description: 'Present for moderators, outside lists.' }
        openReportCount: { type: integer, description: 'Present for moderators, outside lists.' }
        createdAt: { type: string, format: date-time }
    CommunityPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Community' } }
        nextCursor: { type: string }
    CommunityInput:
      type: object
      required: [id, name, category, description, visibility]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/CommunityName' }
        category: { $ref: '#/components/schemas/CommunityCategory' }
        description: { $ref: '#/components/schemas/CommunityDescription' }
        visibility: { $ref: '#/components/schemas/CommunityVisibility' }
        rules: { $ref: '#/components/schemas/CommunityRules' }
        tags: { $ref: '#/components/schemas/CommunityTags' }
        bannerMediaId: { type: string, format: uuid }
    CommunitySettings:
      type: object
      required: [name, category, description, visibility, rules, tags]
      properties:
        name: { $ref: '#/components/schemas/CommunityName' }
        category: { $ref: '#/components/schemas/CommunityCategory' }
        description: { $ref: '#/components/schemas/CommunityDescription' }
        visibility: { $ref: '#/components/schemas/CommunityVisibility' }
        rules: { $ref: '#/components/schemas/CommunityRules' }
        tags: { $ref: '#/components/schemas/CommunityTags' }
        bannerMediaId: { type: string, format: uuid, description: Omit to have no banner. }
    CommunityMember:
      type: object
      required: [user, role, state, wasRemoved, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/MembershipRole' }
        state: { $ref: '#/components/schemas/MembershipState' }
        wasRemoved:
          type: boolean
          description: False for viewers who do not moderate the community.
        createdAt: { type: string, format: date-time }
    CommunityMemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CommunityMember' } }
        nextCursor: { type: string }
    MembershipUpdate:
      type: object
      description: State active approves a request. State removed declines a request or removes a
        member. Role owner transfers ownership. With expectedState, a state change fails with
        invalid_state if the membership is in another state.
      properties:
        expectedState: { $ref: '#/components/schemas/MembershipState' }
        state: { $ref: '#/components/schemas/MembershipState' }
        role: { $ref: '#/components/schemas/MembershipRole' }
