paths:
  /c/{id}:
    get:
      operationId: getContributionPage
      summary: Show a public contribution to a visitor without the app
      tags: [share, raw]
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: OK, content: { text/html: {} } }
        '404': { description: Not Found, content: { text/html: {} } }
        default: { $ref: '#/components/responses/Error' }
  /u/{handle}:
    get:
      operationId: getProfilePage
      summary: Show a profile to a visitor without the app
      tags: [share, raw]
      security: []
      parameters:
        - name: handle
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 40 }
      responses:
        '200': { description: OK, content: { text/html: {} } }
        '404': { description: Not Found, content: { text/html: {} } }
        default: { $ref: '#/components/responses/Error' }
  /g/{id}:
    get:
      operationId: getCommunityPage
      summary: Show a public community to a visitor without the app
      tags: [share, raw]
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: OK, content: { text/html: {} } }
        '404': { description: Not Found, content: { text/html: {} } }
        default: { $ref: '#/components/responses/Error' }
  /l/{id}:
    get:
      operationId: getLiveSessionPage
      summary: Show a public Live session to a visitor without the app
      tags: [share, raw]
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: OK, content: { text/html: {} } }
        '404': { description: Not Found, content: { text/html: {} } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: Associate the domain with the iOS app
      tags: [share, raw]
      security: []
      responses:
        '200': { description: OK, content: { application/json: {} } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      summary: Associate the domain with the Android app
      tags: [share, raw]
      security: []
      responses:
        '200': { description: OK, content: { application/json: {} } }
        default: { $ref: '#/components/responses/Error' }
components: { schemas: {} }
