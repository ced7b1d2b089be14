paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Send a sign-in code by e-mail
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      tags: [auth]
      x-required-role: account
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions:
    get:
      operationId: listSessions
      summary: List the viewer's sessions
      tags: [auth]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionPage' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revoke a session and close its sockets
      tags: [auth]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/email/code:
    post:
      operationId: requestEmailChangeCode
      summary: Send a code to a new e-mail address
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/email:
    put:
      operationId: changeEmail
      summary: Change the e-mail address
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailChange' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/register/options:
    post:
      operationId: beginPasskeyRegistration
      summary: Create a registration challenge
      tags: [auth]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyChallenge' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/register:
    post:
      operationId: finishPasskeyRegistration
      summary: Store a passkey
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasskeyResponse' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Passkey' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/sign-in/options:
    post:
      operationId: beginPasskeySignIn
      summary: Create a challenge for a discoverable credential
      tags: [auth]
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyChallenge' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/sign-in:
    post:
      operationId: finishPasskeySignIn
      summary: Exchange a passkey assertion for a session
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasskeyResponse' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionGrant' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/credentials:
    get:
      operationId: listPasskeys
      summary: List the viewer's passkeys
      tags: [auth]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyPage' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/credentials/{id}:
    delete:
      operationId: deletePasskey
      summary: Remove a passkey
      tags: [auth]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode: { enum: [invalid_code, email_taken, mail_unavailable, invalid_passkey] }
    Email:
      type: string
      minLength: 3
      maxLength: 254
      description: Trimmed and lower-cased by the server.
    EmailCode:
      type: string
      minLength: 1
      maxLength: 20
      description: Six digits. Spaces are ignored.
    DeviceName: { type: string, maxLength: 80 }
    CodeRequest:
      type: object
      required: [email]
      properties: { email: { $ref: '#/components/schemas/Email' } }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/EmailCode' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    EmailChange:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/EmailCode' }
    SessionGrant:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    Session:
      type: object
      required: [id, deviceName, isCurrent, lastUsedAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        lastUsedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    SessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        nextCursor: { type: string }
    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lastUsedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    PasskeyPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
        nextCursor: { type: string }
    PasskeyChallenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: { type: string, format: uuid }
        options:
          type: object
          additionalProperties: true
          description: WebAuthn public key options in their JSON form.
    PasskeyResponse:
      type: object
      required: [challengeId, credential]
      properties:
        challengeId: { type: string, format: uuid }
        credential:
          type: object
          additionalProperties: true
          description: The authenticator's PublicKeyCredential in its JSON form.
        deviceName: { $ref: '#/components/schemas/DeviceName' }
