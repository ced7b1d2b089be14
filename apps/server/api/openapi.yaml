# Code generated from spec/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Goodturn API
  version: 1.1.0
  description: An operation requires the bearer token of an onboarded member
    unless its security says otherwise. x-required-role lowers that to any
    account or raises it to staff. A create that takes an id returns the first
    result when it is repeated. Lengths count Unicode code points. Operations
    tagged raw are not JSON calls of the app and have no generated handler or
    client.
security:
  - bearerAuth: []
paths:
  /me:
    get:
      operationId: getAccount
      summary: Get the viewer's account
      tags:
        - account
      x-required-role: account
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAccount
      summary: Delete the viewer's account
      tags:
        - account
      x-required-role: account
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /me/profile:
    put:
      operationId: updateProfile
      summary: Replace the profile; the first call completes onboarding
      tags:
        - account
      x-required-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
  /me/notification-settings:
    put:
      operationId: updateNotificationSettings
      summary: Choose the kinds that raise no badge or notification
      tags:
        - account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationSettings"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
  /me/deletion-summary:
    get:
      operationId: getDeletionSummary
      summary: Get what deleting the account forfeits
      tags:
        - account
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionSummary"
        default:
          $ref: "#/components/responses/Error"
  /me/export:
    get:
      operationId: exportAccount
      summary: Export the viewer's data
      tags:
        - account
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountExport"
        default:
          $ref: "#/components/responses/Error"
  /handle-availability:
    get:
      operationId: getHandleAvailability
      summary: Check whether the viewer can claim a handle
      tags:
        - account
      x-required-role: account
      parameters:
        - name: handle
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 40
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HandleAvailability"
        default:
          $ref: "#/components/responses/Error"
  /tag-suggestions:
    get:
      operationId: getTagSuggestions
      summary: List tags in use that start with a prefix
      tags:
        - account
      x-required-role: account
      parameters:
        - name: prefix
          in: query
          schema:
            type: string
            maxLength: 30
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TagSuggestions"
        default:
          $ref: "#/components/responses/Error"
  /activity:
    get:
      operationId: listActivity
      summary: List Activity, newest first
      tags:
        - activity
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityPage"
        default:
          $ref: "#/components/responses/Error"
  /activity/read:
    put:
      operationId: markActivityRead
      summary: Mark Activity as read
      tags:
        - activity
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityReadInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /activity/unread-count:
    get:
      operationId: getUnreadActivityCount
      summary: Count unread Activity
      tags:
        - activity
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadActivityCount"
        default:
          $ref: "#/components/responses/Error"
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Send a sign-in code by e-mail
      tags:
        - auth
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      tags:
        - auth
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionGrant"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      tags:
        - auth
      x-required-role: account
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /auth/sessions:
    get:
      operationId: listSessions
      summary: List the viewer's sessions
      tags:
        - auth
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionPage"
        default:
          $ref: "#/components/responses/Error"
  /auth/sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revoke a session and close its sockets
      tags:
        - auth
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /auth/email/code:
    post:
      operationId: requestEmailChangeCode
      summary: Send a code to a new e-mail address
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /auth/email:
    put:
      operationId: changeEmail
      summary: Change the e-mail address
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailChange"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/register/options:
    post:
      operationId: beginPasskeyRegistration
      summary: Create a registration challenge
      tags:
        - auth
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/register:
    post:
      operationId: finishPasskeyRegistration
      summary: Store a passkey
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/sign-in/options:
    post:
      operationId: beginPasskeySignIn
      summary: Create a challenge for a discoverable credential
      tags:
        - auth
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/sign-in:
    post:
      operationId: finishPasskeySignIn
      summary: Exchange a passkey assertion for a session
      tags:
        - auth
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionGrant"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/credentials:
    get:
      operationId: listPasskeys
      summary: List the viewer's passkeys
      tags:
        - auth
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyPage"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/credentials/{id}:
    delete:
      operationId: deletePasskey
      summary: Remove a passkey
      tags:
        - auth
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /coins/balance:
    get:
      operationId: getCoinBalance
      summary: Get the Coin balance
      tags:
        - coins
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinBalance"
        default:
          $ref: "#/components/responses/Error"
  /coins/packs:
    get:
      operationId: getCoinPacks
      summary: List the Coin amount of each store product
      tags:
        - coins
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinPacks"
        default:
          $ref: "#/components/responses/Error"
  /coins/ledger:
    get:
      operationId: listCoinLedgerEntries
      summary: List Coin transactions
      tags:
        - coins
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinLedgerEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /coins/purchase:
    post:
      operationId: purchaseCoins
      summary: Credit a store receipt once
      tags:
        - coins
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PurchaseInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinBalance"
        default:
          $ref: "#/components/responses/Error"
  /coins/unlock:
    post:
      operationId: unlockContribution
      summary: Unlock a contribution with Coins
      tags:
        - coins
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UnlockInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinBalance"
        default:
          $ref: "#/components/responses/Error"
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      tags:
        - common
        - raw
      security: []
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      tags:
        - common
        - raw
      security: []
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /communities:
    post:
      operationId: createCommunity
      summary: Create a community
      tags:
        - community
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CommunityInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Community"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listCommunities
      summary: Browse communities
      tags:
        - community
      parameters:
        - name: category
          in: query
          schema:
            $ref: "#/components/schemas/CommunityCategory"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommunityPage"
        default:
          $ref: "#/components/responses/Error"
  /me/communities:
    get:
      operationId: listOwnCommunities
      summary: List joined and requested communities
      tags:
        - community
      parameters:
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/MembershipState"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommunityPage"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}:
    get:
      operationId: getCommunity
      summary: Get a community
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Community"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateCommunity
      summary: Replace the settings of the viewer's community
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CommunitySettings"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Community"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/join:
    post:
      operationId: joinCommunity
      summary: Join a public community, or request to join
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Community"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: leaveCommunity
      summary: Leave a community, or cancel a request
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Community"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/members:
    get:
      operationId: listCommunityMembers
      summary: List active members; moderators can list other states
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/MembershipState"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommunityMemberPage"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/members/{userId}:
    put:
      operationId: updateMembership
      summary: Decide a request, remove a member or change a role
      tags:
        - community
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MembershipUpdate"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /contributions:
    post:
      operationId: createContribution
      summary: Publish a contribution
      tags:
        - contribution
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContributionInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contribution"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}:
    get:
      operationId: getContribution
      summary: Get a contribution
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contribution"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateContribution
      summary: Edit the viewer's contribution
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContributionUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contribution"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteContribution
      summary: Delete the viewer's contribution
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/vote:
    post:
      operationId: castVote
      summary: Vote in a poll
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoteInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Poll"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/participation:
    put:
      operationId: joinChallenge
      summary: Join a challenge
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: leaveChallenge
      summary: Leave a challenge that the viewer has no entry in
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/participants:
    get:
      operationId: listChallengeParticipants
      summary: List a challenge's participants
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonPage"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/save:
    put:
      operationId: saveContribution
      summary: Save a contribution
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unsaveContribution
      summary: Remove a contribution from Saved
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /me/saved:
    get:
      operationId: listSavedContributions
      summary: List saved contributions
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /me/unlocked:
    get:
      operationId: listUnlockedContributions
      summary: List contributions unlocked with Coins
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/contributions:
    get:
      operationId: listUserContributions
      summary: List a user's contributions
      tags:
        - contribution
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /feed/for-you:
    get:
      operationId: listForYouFeed
      summary: List ranked contributions, each with a reason
      tags:
        - discover
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ForYouPage"
        default:
          $ref: "#/components/responses/Error"
  /feed/following:
    get:
      operationId: listFollowingFeed
      summary: List contributions by the viewer and followed people, newest first
      tags:
        - discover
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/contributions:
    get:
      operationId: listCommunityFeed
      summary: List a community's contributions, or its questions with no accepted reply
      tags:
        - discover
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: unanswered
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /suggestions/people:
    get:
      operationId: listSuggestedPeople
      summary: List people to follow, ranked by shared tags
      tags:
        - discover
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonPage"
        default:
          $ref: "#/components/responses/Error"
  /suggestions/communities:
    get:
      operationId: listSuggestedCommunities
      summary: List communities to join, ranked by shared tags
      tags:
        - discover
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommunityPage"
        default:
          $ref: "#/components/responses/Error"
  /tags/contributions:
    get:
      operationId: listTagFeed
      summary: List a tag's contributions, or its questions with no accepted reply
      tags:
        - discover
      parameters:
        - name: tag
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Tag"
        - name: unanswered
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /tags/people:
    get:
      operationId: listTagPeople
      summary: List the people with the most points in a tag
      tags:
        - discover
      parameters:
        - name: tag
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Tag"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonPage"
        default:
          $ref: "#/components/responses/Error"
  /search:
    get:
      operationId: listSearchResults
      summary: Search one kind, or get the first few results of each kind on one page
      tags:
        - discover
      parameters:
        - name: query
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SearchQuery"
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/SearchKind"
        - name: type
          in: query
          schema:
            $ref: "#/components/schemas/ContributionType"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SearchResultPage"
        default:
          $ref: "#/components/responses/Error"
  /live:
    post:
      operationId: createLiveSession
      summary: Start or schedule a Live
      tags:
        - live
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LiveSessionInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSession"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listLiveSessions
      summary: List rooms that are live, then scheduled ones
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSessionPage"
        default:
          $ref: "#/components/responses/Error"
  /me/live-sessions:
    get:
      operationId: listHostedLiveSessions
      summary: List the viewer's Lives, latest start time first
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSessionPage"
        default:
          $ref: "#/components/responses/Error"
  /me/live-reminders:
    get:
      operationId: getLiveReminders
      summary: List the nearest 50 scheduled Lives of followed hosts
      tags:
        - live
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveReminders"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}:
    get:
      operationId: getLiveRoom
      summary: Get a room
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: region
          in: query
          schema:
            $ref: "#/components/schemas/Region"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveRoom"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateLiveSession
      summary: Edit or reschedule a scheduled Live
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LiveSessionUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSession"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/start:
    post:
      operationId: startLiveSession
      summary: Start a scheduled Live
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSession"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/end:
    post:
      operationId: endLiveSession
      summary: End a Live
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSession"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/cancel:
    post:
      operationId: cancelLiveSession
      summary: Cancel a scheduled Live
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveSession"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/messages:
    get:
      operationId: listLiveMessages
      summary: List a stream, newest first; chat includes gifts and system messages
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: stream
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/LiveStream"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveMessagePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendLiveMessage
      summary: Post to the chat or the stage
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LiveMessageInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveMessage"
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/messages/{messageId}:
    delete:
      operationId: deleteLiveMessage
      summary: Delete a message as the host
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: messageId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/hand:
    put:
      operationId: raiseHand
      summary: Ask to speak
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: lowerHand
      summary: Withdraw the request to speak, or leave the stage
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/participants/{userId}:
    put:
      operationId: updateLiveParticipant
      summary: Approve, demote or remove a participant as the host
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LiveParticipantUpdate"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /live/{id}/gift:
    post:
      operationId: sendGift
      summary: Send a gift to the host
      tags:
        - live
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GiftInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinBalance"
        default:
          $ref: "#/components/responses/Error"
  /media:
    post:
      operationId: uploadMedia
      summary: Upload an image or a video; repeating an id returns the first result
      tags:
        - media
      x-required-role: account
      parameters:
        - name: id
          in: query
          schema:
            type: string
            format: uuid
        - name: posterMediaId
          in: query
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/Error"
  /media/{id}/{variant}:
    get:
      operationId: downloadMedia
      summary: Download a variant, with Range support
      tags:
        - media
        - raw
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: variant
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/MediaVariant"
      responses:
        "200":
          description: OK
          content:
            "*/*": {}
        "206":
          description: Partial Content
          content:
            "*/*": {}
        "304":
          description: Not Modified
        "416":
          description: Range Not Satisfiable
        default:
          $ref: "#/components/responses/Error"
  /threads:
    post:
      operationId: createThread
      summary: Open a direct thread or create a group
      tags:
        - messaging
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listThreads
      summary: List active threads, or Requests
      tags:
        - messaging
      parameters:
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/ThreadState"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadPage"
        default:
          $ref: "#/components/responses/Error"
  /me/unread-thread-counts:
    get:
      operationId: getUnreadThreadCounts
      summary: Count unread threads and Requests
      tags:
        - messaging
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadThreadCounts"
        default:
          $ref: "#/components/responses/Error"
  /threads/{id}:
    get:
      operationId: getThread
      summary: Get a thread
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: renameThread
      summary: Rename a group
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Error"
  /threads/{id}/members:
    post:
      operationId: addThreadMembers
      summary: Add people to a group
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadMembersInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Error"
  /threads/{id}/membership:
    put:
      operationId: acceptThread
      summary: Accept a request
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: leaveThread
      summary: Decline a request or leave a group
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: List messages, newest first
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendMessage
      summary: Send a message
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Error"
  /threads/{id}/read:
    put:
      operationId: markThreadRead
      summary: Mark messages as read
      tags:
        - messaging
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadReadInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /reports:
    post:
      operationId: createReport
      summary: Report an item
      tags:
        - moderation
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/reports:
    get:
      operationId: listCommunityReports
      summary: List a community's moderation queue
      tags:
        - moderation
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/reports/{reportId}:
    delete:
      operationId: dismissCommunityReport
      summary: Keep the item and take its reports off the queue
      tags:
        - moderation
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: reportId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/moderated-contributions:
    get:
      operationId: listModeratedContributions
      summary: List all of a community's published posts for a moderator, newest first
      description: Ignores blocks. Each item has its whole body and its steps, unless
        it is locked.
      tags:
        - moderation
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/removals:
    post:
      operationId: removeCommunityContent
      summary: Remove a post or a reply as a moderator
      tags:
        - moderation
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RemovalInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /communities/{id}/audit-log:
    get:
      operationId: listCommunityAuditEntries
      summary: List a community's moderator actions
      tags:
        - moderation
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/counts:
    get:
      operationId: getReviewCounts
      summary: Count the cases that await staff
      tags:
        - moderation
      x-required-role: staff
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewCounts"
        default:
          $ref: "#/components/responses/Error"
  /staff/reports:
    get:
      operationId: listReports
      summary: List reports in one state
      tags:
        - moderation
      x-required-role: staff
      parameters:
        - name: state
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ReportState"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/reports/{id}:
    get:
      operationId: getReport
      summary: Get a report
      tags:
        - moderation
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Error"
  /staff/reports/{id}/decision:
    post:
      operationId: decideReport
      summary: Uphold, dismiss or overturn a report; upholding requires a note
      tags:
        - moderation
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportDecisionInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Error"
  /staff/audit-log:
    get:
      operationId: listStaffAuditEntries
      summary: List staff actions
      tags:
        - moderation
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /opportunities:
    post:
      operationId: createOpportunity
      summary: Publish an opportunity
      tags:
        - opportunity
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OpportunityInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contribution"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listOpportunities
      summary: List open opportunities, best skill matches first
      tags:
        - opportunity
      parameters:
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/OpportunityKind"
        - name: skill
          in: query
          schema:
            $ref: "#/components/schemas/Tag"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /me/opportunities:
    get:
      operationId: listOwnOpportunities
      summary: List opportunities that the viewer posted or responded to
      tags:
        - opportunity
      parameters:
        - name: role
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/OpportunityRole"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /opportunities/{id}:
    patch:
      operationId: updateOpportunity
      summary: Change skills, complete or cancel as the poster
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OpportunityUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contribution"
        default:
          $ref: "#/components/responses/Error"
  /opportunities/{id}/collaboration:
    get:
      operationId: getCollaboration
      summary: Get the collaborator and thread as the poster or the collaborator
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Collaboration"
        default:
          $ref: "#/components/responses/Error"
  /opportunities/{id}/responses:
    get:
      operationId: listOpportunityResponses
      summary: List all responses as the poster, else the viewer's own
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpportunityResponsePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createOpportunityResponse
      summary: Respond to an opportunity
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OpportunityResponseInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpportunityResponse"
        default:
          $ref: "#/components/responses/Error"
  /opportunity-responses/{id}:
    patch:
      operationId: decideOpportunityResponse
      summary: Accept or decline a response as the poster
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OpportunityResponseUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpportunityResponse"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: withdrawOpportunityResponse
      summary: Withdraw the viewer's pending response
      tags:
        - opportunity
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /users/{id}:
    get:
      operationId: getProfile
      summary: Get a profile
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
  /handles/{handle}:
    get:
      operationId: getUserByHandle
      summary: Resolve a mention or a profile link
      tags:
        - profile
      parameters:
        - name: handle
          in: path
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 40
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserSummary"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/reputation-events:
    get:
      operationId: listReputationEvents
      summary: List reputation events, with each source that the viewer can see
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReputationEventPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/followers:
    get:
      operationId: listFollowers
      summary: List a user's followers
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/following:
    get:
      operationId: listFollowees
      summary: List the people a user follows
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/follow:
    put:
      operationId: followUser
      summary: Follow a user
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unfollowUser
      summary: Stop following a user
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /me/followers/{id}:
    delete:
      operationId: removeFollower
      summary: Remove one of the viewer's followers
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Block a user
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unblockUser
      summary: Unblock a user
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /me/blocked:
    get:
      operationId: listBlockedUsers
      summary: List the users that the viewer has blocked
      tags:
        - profile
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserSummaryPage"
        default:
          $ref: "#/components/responses/Error"
  /ws:
    get:
      operationId: openSocket
      summary: Open a WebSocket that takes ClientCommand frames and sends ServerEvent
        frames
      tags:
        - realtime
        - raw
      security: []
      responses:
        "101":
          description: Switching Protocols. The schema describes the socket's frames.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: "#/components/schemas/ServerEvent"
                  - $ref: "#/components/schemas/ClientCommand"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/replies:
    get:
      operationId: listReplies
      summary: "List replies: the accepted one, then entries by helpful marks, then
        the rest from oldest"
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReplyPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createReply
      summary: Reply to a contribution
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/accepted-reply:
    put:
      operationId: acceptReply
      summary: Accept a reply to the viewer's question
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcceptedReplyInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /replies/{id}:
    patch:
      operationId: updateReply
      summary: Edit the viewer's reply
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteReply
      summary: Delete the viewer's reply
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/replies:
    get:
      operationId: listUserReplies
      summary: List a user's replies, each with its contribution
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReplyPage"
        default:
          $ref: "#/components/responses/Error"
  /contributions/{id}/helpful:
    put:
      operationId: markContributionHelpful
      summary: Mark a contribution helpful
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unmarkContributionHelpful
      summary: Remove the viewer's mark from a contribution
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /replies/{id}/helpful:
    put:
      operationId: markReplyHelpful
      summary: Mark a reply helpful
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unmarkReplyHelpful
      summary: Remove the viewer's mark from a reply
      tags:
        - reply
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /c/{id}:
    get:
      operationId: getContributionPage
      summary: Show a public contribution to a visitor without the app
      tags:
        - share
        - raw
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            text/html: {}
        "404":
          description: Not Found
          content:
            text/html: {}
        default:
          $ref: "#/components/responses/Error"
  /u/{handle}:
    get:
      operationId: getProfilePage
      summary: Show a profile to a visitor without the app
      tags:
        - share
        - raw
      security: []
      parameters:
        - name: handle
          in: path
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 40
      responses:
        "200":
          description: OK
          content:
            text/html: {}
        "404":
          description: Not Found
          content:
            text/html: {}
        default:
          $ref: "#/components/responses/Error"
  /g/{id}:
    get:
      operationId: getCommunityPage
      summary: Show a public community to a visitor without the app
      tags:
        - share
        - raw
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            text/html: {}
        "404":
          description: Not Found
          content:
            text/html: {}
        default:
          $ref: "#/components/responses/Error"
  /l/{id}:
    get:
      operationId: getLiveSessionPage
      summary: Show a public Live session to a visitor without the app
      tags:
        - share
        - raw
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            text/html: {}
        "404":
          description: Not Found
          content:
            text/html: {}
        default:
          $ref: "#/components/responses/Error"
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: Associate the domain with the iOS app
      tags:
        - share
        - raw
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json: {}
        default:
          $ref: "#/components/responses/Error"
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      summary: Associate the domain with the Android app
      tags:
        - share
        - raw
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json: {}
        default:
          $ref: "#/components/responses/Error"
  /studio:
    get:
      operationId: getStudio
      summary: Get eligibility, the Earnings summary and counts
      tags:
        - studio
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Studio"
        default:
          $ref: "#/components/responses/Error"
  /studio/contributions:
    get:
      operationId: listPaidContributions
      summary: List the viewer's paid contributions
      tags:
        - studio
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContributionPage"
        default:
          $ref: "#/components/responses/Error"
  /studio/earnings:
    get:
      operationId: listEarnings
      summary: List Earnings
      tags:
        - studio
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EarningPage"
        default:
          $ref: "#/components/responses/Error"
  /studio/payouts:
    get:
      operationId: listPayouts
      summary: List payouts
      tags:
        - studio
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayoutPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: requestPayout
      summary: Request a payout of all available Earnings
      tags:
        - studio
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayoutInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payout"
        default:
          $ref: "#/components/responses/Error"
  /staff/creators:
    get:
      operationId: listPendingCreators
      summary: List creators under review
      tags:
        - studio
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingCreatorPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/creators/{id}/decision:
    post:
      operationId: decideCreator
      summary: Approve a creator, or decline with a note
      tags:
        - studio
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreatorDecisionInput"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /staff/payouts:
    get:
      operationId: listRequestedPayouts
      summary: List payouts that await payment
      tags:
        - studio
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayoutPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/payouts/{id}/decision:
    post:
      operationId: decidePayout
      summary: Record a payout as paid or failed
      tags:
        - studio
      x-required-role: staff
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayoutDecisionInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payout"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/tiers:
    get:
      operationId: getCreatorTiers
      summary: List a creator's tiers with the viewer's active membership
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CreatorTiers"
        default:
          $ref: "#/components/responses/Error"
  /tiers:
    post:
      operationId: createTier
      summary: Create a tier
      tags:
        - tier
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TierInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tier"
        default:
          $ref: "#/components/responses/Error"
  /tiers/{id}:
    put:
      operationId: updateTier
      summary: Edit a tier
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TierUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tier"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: archiveTier
      summary: Archive a tier
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: No Content
        default:
          $ref: "#/components/responses/Error"
  /tiers/{id}/join:
    post:
      operationId: joinTier
      summary: Join a tier or upgrade to it
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TierJoinInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSubscription"
        default:
          $ref: "#/components/responses/Error"
  /me/tier-subscriptions:
    get:
      operationId: listTierSubscriptions
      summary: List the viewer's memberships
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSubscriptionPage"
        default:
          $ref: "#/components/responses/Error"
  /me/tier-subscriptions/{id}:
    patch:
      operationId: updateTierSubscription
      summary: Cancel or resume renewal
      tags:
        - tier
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TierSubscriptionUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSubscription"
        default:
          $ref: "#/components/responses/Error"
components:
  schemas:
    ErrorCode:
      enum:
        - handle_taken
        - payout_in_progress
        - invalid_code
        - email_taken
        - mail_unavailable
        - invalid_passkey
        - insufficient_coins
        - price_changed
        - self_payment
        - not_for_sale
        - invalid_receipt
        - receipt_used
        - purchases_unavailable
        - validation_failed
        - invalid_cursor
        - unauthorized
        - forbidden
        - onboarding_required
        - not_found
        - id_conflict
        - invalid_state
        - blocked
        - membership_required
        - content_locked
        - payload_too_large
        - rate_limited
        - service_unavailable
        - internal_error
        - owner_must_transfer
        - already_voted
        - contribution_closed
        - poll_has_votes
        - creator_required
        - removed_from_room
        - speaker_required
        - stage_full
        - gifts_unavailable
        - unsupported_media
        - corrupt_media
        - too_many_pixels
        - video_too_long
        - storage_unavailable
        - group_full
        - own_case
        - response_exists
        - entry_exists
        - participation_required
        - self_mark
        - payout_below_minimum
        - tier_limit_reached
        - tier_has_members
      type: string
    CreatorStatus:
      type: string
      enum:
        - none
        - pending
        - eligible
        - suspended
    NotificationKind:
      type: string
      enum:
        - follow
        - reply
        - mention
        - helpful_mark
        - live_reminder
    Account:
      type: object
      required:
        - id
        - email
        - handle
        - displayName
        - bio
        - tags
        - reputation
        - isOnboarded
        - isCreator
        - creatorStatus
        - isStaff
        - mutedKinds
        - shareBaseUrl
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        handle:
          type: string
          description: Empty until onboarding is complete.
        displayName:
          type: string
        bio:
          type: string
        avatarMediaId:
          type: string
          format: uuid
        avatarUrl:
          type: string
        tags:
          type: array
          items:
            type: string
        reputation:
          type: integer
        isOnboarded:
          type: boolean
        isCreator:
          type: boolean
        creatorStatus:
          $ref: "#/components/schemas/CreatorStatus"
        isStaff:
          type: boolean
        mutedKinds:
          type: array
          items:
            $ref: "#/components/schemas/NotificationKind"
        shareBaseUrl:
          type: string
          description: Origin of share links, without a trailing slash.
        createdAt:
          type: string
          format: date-time
    ProfileInput:
      type: object
      required:
        - handle
        - displayName
        - tags
      properties:
        handle:
          type: string
          minLength: 1
          maxLength: 40
          description: Trimmed and lower-cased, then required to be 3 to 20 characters of
            a-z, 0-9 and underscore.
        displayName:
          type: string
          minLength: 1
          maxLength: 50
        tags:
          type: array
          items:
            $ref: "#/components/schemas/Tag"
          minItems: 1
          maxItems: 20
        bio:
          type: string
          maxLength: 300
        avatarMediaId:
          type: string
          format: uuid
          description: Omit to have no avatar.
    HandleAvailability:
      type: object
      required:
        - isAvailable
      properties:
        isAvailable:
          type: boolean
    TagSuggestions:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    NotificationSettings:
      type: object
      required:
        - mutedKinds
      properties:
        mutedKinds:
          type: array
          items:
            $ref: "#/components/schemas/NotificationKind"
          maxItems: 5
    DeletionSummary:
      type: object
      required:
        - coinBalance
        - unpaidEarningsMinor
        - currency
        - hasPayoutInProgress
        - ownedCommunityCount
      properties:
        coinBalance:
          type: integer
        unpaidEarningsMinor:
          type: integer
        currency:
          type: string
        hasPayoutInProgress:
          type: boolean
        ownedCommunityCount:
          type: integer
    AccountExport:
      type: object
      additionalProperties: true
      description: One key per kind of record that the viewer owns.
    ActivityKind:
      type: string
      enum:
        - follow
        - reply
        - mention
        - accepted_answer
        - helpful_mark
        - participation_week
        - join_requested
        - join_approved
        - join_declined
        - member_removed
        - role_changed
        - ownership_transferred
        - post_removed
        - report_upheld
        - report_overturned
        - unlock
        - gift
        - tier_joined
        - tier_renewed
        - tier_lapsed
        - refund
        - creator_pending
        - creator_approved
        - creator_declined
        - creator_suspended
        - payout_paid
        - payout_failed
        - live_reminder
        - opportunity_response
        - response_accepted
        - response_declined
        - collab_completed
        - collab_cancelled
    LiveSummary:
      type: object
      required:
        - id
        - title
        - state
        - scheduledAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        state:
          $ref: "#/components/schemas/LiveState"
        scheduledAt:
          type: string
          format: date-time
    Activity:
      type: object
      description: Helpful marks on one item in one UTC day form one group, with
        summed points.
      required:
        - id
        - kind
        - refId
        - otherActorCount
        - points
        - coins
        - amountMinor
        - read
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ActivityKind"
        refId:
          type: string
          format: uuid
        actor:
          $ref: "#/components/schemas/UserSummary"
        otherActorCount:
          type: integer
        contribution:
          $ref: "#/components/schemas/ContributionSummary"
        replyId:
          type: string
          format: uuid
        replyExcerpt:
          type: string
        community:
          $ref: "#/components/schemas/CommunitySummary"
        liveSession:
          $ref: "#/components/schemas/LiveSummary"
        points:
          type: integer
        coins:
          type: integer
        amountMinor:
          type: integer
        note:
          type: string
          description: The reason for a decision, the new role, or the gift's name.
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ActivityPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Activity"
        nextCursor:
          type: string
    ActivityReadInput:
      type: object
      required:
        - until
      properties:
        until:
          type: string
          format: date-time
          description: The createdAt of the newest item that the viewer has seen.
    UnreadActivityCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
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
    DeviceName:
      type: string
      maxLength: 80
    CodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/Email"
    CodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/Email"
        code:
          $ref: "#/components/schemas/EmailCode"
        deviceName:
          $ref: "#/components/schemas/DeviceName"
    EmailChange:
      type: object
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/Email"
        code:
          $ref: "#/components/schemas/EmailCode"
    SessionGrant:
      type: object
      required:
        - token
        - account
      properties:
        token:
          type: string
        account:
          $ref: "#/components/schemas/Account"
    Session:
      type: object
      required:
        - id
        - deviceName
        - isCurrent
        - lastUsedAt
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        isCurrent:
          type: boolean
        lastUsedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    SessionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Session"
        nextCursor:
          type: string
    Passkey:
      type: object
      required:
        - id
        - name
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lastUsedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    PasskeyPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Passkey"
        nextCursor:
          type: string
    PasskeyChallenge:
      type: object
      required:
        - challengeId
        - options
      properties:
        challengeId:
          type: string
          format: uuid
        options:
          type: object
          additionalProperties: true
          description: WebAuthn public key options in their JSON form.
    PasskeyResponse:
      type: object
      required:
        - challengeId
        - credential
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: true
          description: The authenticator's PublicKeyCredential in its JSON form.
        deviceName:
          $ref: "#/components/schemas/DeviceName"
    Store:
      type: string
      enum:
        - app_store
        - play_store
    LedgerReason:
      type: string
      enum:
        - purchase
        - unlock
        - gift
        - tier
        - refund
    GiftName:
      type: string
      enum:
        - thanks
        - coffee
        - bouquet
        - trophy
    CoinBalance:
      type: object
      required:
        - balance
      properties:
        balance:
          type: integer
    CoinPack:
      type: object
      required:
        - productId
        - coins
      properties:
        productId:
          type: string
        coins:
          type: integer
    CoinPacks:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CoinPack"
    CoinLedgerEntry:
      type: object
      required:
        - id
        - delta
        - reason
        - refId
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        delta:
          type: integer
        reason:
          $ref: "#/components/schemas/LedgerReason"
        refId:
          type: string
          format: uuid
        contribution:
          $ref: "#/components/schemas/ContributionSummary"
        tierName:
          type: string
        giftName:
          $ref: "#/components/schemas/GiftName"
        creator:
          $ref: "#/components/schemas/UserSummary"
        createdAt:
          type: string
          format: date-time
    CoinLedgerEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CoinLedgerEntry"
        nextCursor:
          type: string
    PurchaseInput:
      type: object
      required:
        - store
        - receipt
      properties:
        store:
          $ref: "#/components/schemas/Store"
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: For the App Store, the signed transaction. For Play, JSON with
            originalJson and signature.
    UnlockInput:
      type: object
      required:
        - contributionId
        - expectedPrice
      properties:
        contributionId:
          type: string
          format: uuid
        expectedPrice:
          $ref: "#/components/schemas/CoinPrice"
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_few
        - too_many
        - too_small
        - too_large
        - duplicate
        - in_past
    FieldError:
      type: object
      required:
        - code
      properties:
        code:
          $ref: "#/components/schemas/FieldErrorCode"
        limit:
          type: integer
          description: The bound that the value crossed.
    ApiError:
      type: object
      required:
        - code
        - message
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            $ref: "#/components/schemas/FieldError"
          description: Keyed by the field's dotted path, such as steps.2.body.
        community:
          $ref: "#/components/schemas/CommunityGate"
    CommunityGate:
      type: object
      description: Sent with membership_required. It is all that a non-member learns
        about a private community's post.
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        membershipState:
          $ref: "#/components/schemas/MembershipState"
    MembershipState:
      type: string
      enum:
        - requested
        - active
        - removed
    Audience:
      type: string
      enum:
        - public
        - followers
        - community
    Tag:
      type: string
      minLength: 1
      maxLength: 30
      description: Trimmed, lower-cased, NFC-normalized and stripped of a leading
        number sign by the server.
    UserSummary:
      type: object
      required:
        - id
        - handle
        - displayName
        - reputation
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          description: Path relative to the API's base URL.
        reputation:
          type: integer
        isFollowed:
          type: boolean
          description: Whether the viewer follows the user. Present for a detail's author
            and for a new follower in Activity.
    UserSummaryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        nextCursor:
          type: string
    CommunitySummary:
      type: object
      required:
        - id
        - name
        - visibility
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        visibility:
          $ref: "#/components/schemas/CommunityVisibility"
    CommunityVisibility:
      type: string
      enum:
        - public
        - private
    CommunityCategory:
      type: string
      enum:
        - industry
        - interest
        - profession
        - cause
        - goal
    MembershipRole:
      type: string
      enum:
        - owner
        - moderator
        - member
    CommunityName:
      type: string
      minLength: 1
      maxLength: 60
    CommunityDescription:
      type: string
      minLength: 1
      maxLength: 1000
    CommunityRule:
      type: string
      minLength: 1
      maxLength: 300
    CommunityRules:
      type: array
      items:
        $ref: "#/components/schemas/CommunityRule"
      maxItems: 15
    CommunityTags:
      type: array
      items:
        $ref: "#/components/schemas/Tag"
      maxItems: 5
    Membership:
      type: object
      required:
        - role
        - state
      properties:
        role:
          $ref: "#/components/schemas/MembershipRole"
        state:
          $ref: "#/components/schemas/MembershipState"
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
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: "#/components/schemas/CommunityCategory"
        description:
          type: string
        visibility:
          $ref: "#/components/schemas/CommunityVisibility"
        rules:
          type: array
          items:
            type: string
        tags:
          type: array
          items:
            type: string
        sharedTags:
          type: array
          items:
            type: string
          description: Tags that the viewer also chose.
        banner:
          $ref: "#/components/schemas/Media"
        memberCount:
          type: integer
        membership:
          $ref: "#/components/schemas/Membership"
        pendingRequestCount:
          type: integer
          description: Present for moderators, outside lists.
        openReportCount:
          type: integer
          description: Present for moderators, outside lists.
        createdAt:
          type: string
          format: date-time
    CommunityPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Community"
        nextCursor:
          type: string
    CommunityInput:
      type: object
      required:
        - id
        - name
        - category
        - description
        - visibility
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/CommunityName"
        category:
          $ref: "#/components/schemas/CommunityCategory"
        description:
          $ref: "#/components/schemas/CommunityDescription"
        visibility:
          $ref: "#/components/schemas/CommunityVisibility"
        rules:
          $ref: "#/components/schemas/CommunityRules"
        tags:
          $ref: "#/components/schemas/CommunityTags"
        bannerMediaId:
          type: string
          format: uuid
    CommunitySettings:
      type: object
      required:
        - name
        - category
        - description
        - visibility
        - rules
        - tags
      properties:
        name:
          $ref: "#/components/schemas/CommunityName"
        category:
          $ref: "#/components/schemas/CommunityCategory"
        description:
          $ref: "#/components/schemas/CommunityDescription"
        visibility:
          $ref: "#/components/schemas/CommunityVisibility"
        rules:
          $ref: "#/components/schemas/CommunityRules"
        tags:
          $ref: "#/components/schemas/CommunityTags"
        bannerMediaId:
          type: string
          format: uuid
          description: Omit to have no banner.
    CommunityMember:
      type: object
      required:
        - user
        - role
        - state
        - wasRemoved
        - createdAt
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        role:
          $ref: "#/components/schemas/MembershipRole"
        state:
          $ref: "#/components/schemas/MembershipState"
        wasRemoved:
          type: boolean
          description: False for viewers who do not moderate the community.
        createdAt:
          type: string
          format: date-time
    CommunityMemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CommunityMember"
        nextCursor:
          type: string
    MembershipUpdate:
      type: object
      description: State active approves a request. State removed declines a request
        or removes a member. Role owner transfers ownership. With expectedState,
        a state change fails with invalid_state if the membership is in another
        state.
      properties:
        expectedState:
          $ref: "#/components/schemas/MembershipState"
        state:
          $ref: "#/components/schemas/MembershipState"
        role:
          $ref: "#/components/schemas/MembershipRole"
    ContributionType:
      type: string
      enum:
        - text
        - media
        - question
        - poll
        - guide
        - resource
        - challenge
        - opportunity
    ContributionState:
      type: string
      enum:
        - published
        - closed
        - removed
    Access:
      type: string
      enum:
        - free
        - coins
        - tier
    Title:
      type: string
      maxLength: 150
    Body:
      type: string
      maxLength: 20000
    Preview:
      type: string
      maxLength: 280
    ResourceUrl:
      type: string
      maxLength: 2000
      description: An http or https URL. A missing scheme becomes https.
    CoinPrice:
      type: integer
      minimum: 1
      maximum: 500
    ContributionTags:
      type: array
      items:
        $ref: "#/components/schemas/Tag"
      maxItems: 5
    MediaIds:
      type: array
      items:
        type: string
        format: uuid
      maxItems: 10
    AltText:
      type: string
      maxLength: 500
    MediaAltTexts:
      type: object
      additionalProperties:
        $ref: "#/components/schemas/AltText"
      description: Alt text by media id.
    PollOptionLabel:
      type: string
      minLength: 1
      maxLength: 80
    PollOptionLabels:
      type: array
      items:
        $ref: "#/components/schemas/PollOptionLabel"
      minItems: 2
      maxItems: 6
    GuideStepInputs:
      type: array
      items:
        $ref: "#/components/schemas/GuideStepInput"
      minItems: 1
      maxItems: 30
    GuideStepInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 5000
          description: Markdown.
        mediaId:
          type: string
          format: uuid
    GuideStep:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          description: Markdown.
        media:
          $ref: "#/components/schemas/Media"
    PollOption:
      type: object
      required:
        - id
        - label
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        voteCount:
          type: integer
          description: Absent until the viewer has voted or the poll has closed.
    Poll:
      type: object
      required:
        - options
        - areOptionsEditable
      properties:
        options:
          type: array
          items:
            $ref: "#/components/schemas/PollOption"
        votedOptionId:
          type: string
          format: uuid
        areOptionsEditable:
          type: boolean
          description: True for the author until the first vote.
    Challenge:
      type: object
      required:
        - participantCount
        - isJoined
        - hasEntry
      properties:
        participantCount:
          type: integer
        isJoined:
          type: boolean
        hasEntry:
          type: boolean
    BuyerFeedback:
      type: object
      required:
        - buyerCount
        - helpfulCount
      properties:
        buyerCount:
          type: integer
        helpfulCount:
          type: integer
    ContributionSummary:
      type: object
      required:
        - id
        - type
        - excerpt
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ContributionType"
        excerpt:
          type: string
          description: The title, else the preview of a paid item or the start of a free
            item's body.
    Contribution:
      type: object
      description: While isLocked is true, body, steps, url and poll are absent and
        media is empty.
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
        id:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        type:
          $ref: "#/components/schemas/ContributionType"
        state:
          $ref: "#/components/schemas/ContributionState"
        title:
          type: string
        body:
          type: string
          description: Lists carry only the start of the body.
        url:
          type: string
        media:
          type: array
          items:
            $ref: "#/components/schemas/Media"
        steps:
          type: array
          items:
            $ref: "#/components/schemas/GuideStep"
          description: Absent in lists.
        stepCount:
          type: integer
        readingMinutes:
          type: integer
        poll:
          $ref: "#/components/schemas/Poll"
        challenge:
          $ref: "#/components/schemas/Challenge"
        opportunity:
          $ref: "#/components/schemas/Opportunity"
        tags:
          type: array
          items:
            type: string
        audience:
          $ref: "#/components/schemas/Audience"
        community:
          $ref: "#/components/schemas/CommunitySummary"
        access:
          $ref: "#/components/schemas/Access"
        coinPrice:
          type: integer
        tier:
          $ref: "#/components/schemas/TierSummary"
        preview:
          type: string
        buyerFeedback:
          $ref: "#/components/schemas/BuyerFeedback"
        isLocked:
          type: boolean
        acceptedReplyId:
          type: string
          format: uuid
        helpfulCount:
          type: integer
        replyCount:
          type: integer
        isMarkedHelpful:
          type: boolean
        isSaved:
          type: boolean
        canModerate:
          type: boolean
          description: Whether the viewer moderates the item's community. Absent in lists.
        reason:
          $ref: "#/components/schemas/FeedReason"
        endsAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    ContributionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Contribution"
        nextCursor:
          type: string
    ContributionInput:
      type: object
      description: "Required by type: text, body; media, mediaIds; question, title;
        poll, title, pollOptions and endsAt; guide, title and steps; resource,
        url and body; challenge, body and endsAt. Opportunities have their own
        route."
      required:
        - id
        - type
        - audience
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ContributionType"
        audience:
          $ref: "#/components/schemas/Audience"
        communityId:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        body:
          $ref: "#/components/schemas/Body"
        url:
          $ref: "#/components/schemas/ResourceUrl"
        tags:
          $ref: "#/components/schemas/ContributionTags"
        mediaIds:
          $ref: "#/components/schemas/MediaIds"
        mediaAltTexts:
          $ref: "#/components/schemas/MediaAltTexts"
        pollOptions:
          $ref: "#/components/schemas/PollOptionLabels"
        steps:
          $ref: "#/components/schemas/GuideStepInputs"
        endsAt:
          type: string
          format: date-time
        access:
          $ref: "#/components/schemas/Access"
        coinPrice:
          $ref: "#/components/schemas/CoinPrice"
        tierId:
          type: string
          format: uuid
        preview:
          $ref: "#/components/schemas/Preview"
    ContributionUpdate:
      type: object
      description: An absent field keeps its value. An empty string clears an optional text.
      properties:
        title:
          $ref: "#/components/schemas/Title"
        body:
          $ref: "#/components/schemas/Body"
        url:
          $ref: "#/components/schemas/ResourceUrl"
        tags:
          $ref: "#/components/schemas/ContributionTags"
        mediaIds:
          $ref: "#/components/schemas/MediaIds"
        mediaAltTexts:
          $ref: "#/components/schemas/MediaAltTexts"
        pollOptions:
          $ref: "#/components/schemas/PollOptionLabels"
        steps:
          $ref: "#/components/schemas/GuideStepInputs"
        endsAt:
          type: string
          format: date-time
        access:
          $ref: "#/components/schemas/Access"
        coinPrice:
          $ref: "#/components/schemas/CoinPrice"
        tierId:
          type: string
          format: uuid
        preview:
          $ref: "#/components/schemas/Preview"
    VoteInput:
      type: object
      required:
        - optionId
      properties:
        optionId:
          type: string
          format: uuid
    FeedReasonKind:
      type: string
      enum:
        - followed_author
        - joined_community
        - shared_tag
        - unanswered_question
        - open_need
    SearchQuery:
      type: string
      minLength: 1
      maxLength: 100
    FeedReason:
      type: object
      required:
        - kind
      properties:
        kind:
          $ref: "#/components/schemas/FeedReasonKind"
        tag:
          type: string
          description: The viewer's tag that matched.
    ForYouPage:
      type: object
      required:
        - items
        - hasSources
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Contribution"
        nextCursor:
          type: string
        hasSources:
          type: boolean
          description: False, with no items, until the viewer follows someone or joins a
            community.
    SearchKind:
      type: string
      enum:
        - contributions
        - people
        - communities
        - opportunities
        - live
    SearchResult:
      type: object
      description: Exactly one optional field is present. Opportunities use contribution.
      required:
        - kind
      properties:
        kind:
          $ref: "#/components/schemas/SearchKind"
        contribution:
          $ref: "#/components/schemas/Contribution"
        person:
          $ref: "#/components/schemas/Person"
        community:
          $ref: "#/components/schemas/Community"
        liveSession:
          $ref: "#/components/schemas/LiveSession"
    SearchResultPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SearchResult"
        nextCursor:
          type: string
    LiveState:
      type: string
      enum:
        - scheduled
        - live
        - ended
        - cancelled
    LiveRole:
      type: string
      enum:
        - host
        - speaker
        - viewer
    LiveParticipantRole:
      type: string
      enum:
        - speaker
        - viewer
        - removed
    LiveMessageKind:
      type: string
      enum:
        - chat
        - stage
        - gift
        - system
    LiveStream:
      type: string
      enum:
        - chat
        - stage
    LiveTitle:
      type: string
      minLength: 1
      maxLength: 150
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
        id:
          type: string
          format: uuid
        host:
          $ref: "#/components/schemas/UserSummary"
        title:
          type: string
        state:
          $ref: "#/components/schemas/LiveState"
        audience:
          $ref: "#/components/schemas/Audience"
        community:
          $ref: "#/components/schemas/CommunitySummary"
        giftsEnabled:
          type: boolean
        viewerCount:
          type: integer
        scheduledAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
    LiveSessionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LiveSession"
        nextCursor:
          type: string
    Gift:
      type: object
      required:
        - id
        - name
        - coinCost
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/GiftName"
        coinCost:
          type: integer
    LiveStatistics:
      type: object
      required:
        - peakViewerCount
        - messageCount
        - giftCount
        - giftCoins
      properties:
        peakViewerCount:
          type: integer
        messageCount:
          type: integer
        giftCount:
          type: integer
        giftCoins:
          type: integer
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
        session:
          $ref: "#/components/schemas/LiveSession"
        role:
          $ref: "#/components/schemas/LiveRole"
        isHandRaised:
          type: boolean
        isHostConnected:
          type: boolean
        speakers:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        raisedHands:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
          description: Empty except for the host.
        gifts:
          type: array
          items:
            $ref: "#/components/schemas/Gift"
          description: Empty when the viewer cannot send gifts.
        statistics:
          $ref: "#/components/schemas/LiveStatistics"
    LiveMessage:
      type: object
      description: A system message announces that its user became a speaker.
      required:
        - id
        - sessionId
        - user
        - kind
        - body
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        user:
          $ref: "#/components/schemas/UserSummary"
        kind:
          $ref: "#/components/schemas/LiveMessageKind"
        body:
          type: string
        gift:
          $ref: "#/components/schemas/Gift"
        createdAt:
          type: string
          format: date-time
    LiveMessagePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LiveMessage"
        nextCursor:
          type: string
    LiveSessionInput:
      type: object
      required:
        - id
        - title
        - audience
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/LiveTitle"
        scheduledAt:
          type: string
          format: date-time
          description: Omit to start now.
        audience:
          $ref: "#/components/schemas/Audience"
        communityId:
          type: string
          format: uuid
        giftsEnabled:
          type: boolean
    LiveSessionUpdate:
      type: object
      properties:
        title:
          $ref: "#/components/schemas/LiveTitle"
        scheduledAt:
          type: string
          format: date-time
        giftsEnabled:
          type: boolean
    LiveMessageInput:
      type: object
      required:
        - id
        - kind
        - body
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/LiveStream"
        body:
          type: string
          minLength: 1
          maxLength: 500
    LiveParticipantUpdate:
      type: object
      description: Role viewer also declines a raised hand.
      required:
        - role
      properties:
        role:
          $ref: "#/components/schemas/LiveParticipantRole"
    GiftInput:
      type: object
      required:
        - id
        - giftId
        - expectedPrice
      properties:
        id:
          type: string
          format: uuid
        giftId:
          type: string
          format: uuid
        expectedPrice:
          $ref: "#/components/schemas/CoinPrice"
        region:
          $ref: "#/components/schemas/Region"
    LiveReminder:
      type: object
      required:
        - sessionId
        - title
        - hostName
        - scheduledAt
        - remindAt
      properties:
        sessionId:
          type: string
          format: uuid
        title:
          type: string
        hostName:
          type: string
        scheduledAt:
          type: string
          format: date-time
        remindAt:
          type: string
          format: date-time
    LiveReminders:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LiveReminder"
    MediaKind:
      type: string
      enum:
        - image
        - video
    MediaVariant:
      type: string
      enum:
        - thumbnail
        - medium
        - full
    Media:
      type: object
      description: URLs are paths relative to the API's base URL. A video's image URLs
        show its poster.
      required:
        - id
        - kind
        - width
        - height
        - url
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MediaKind"
        width:
          type: integer
        height:
          type: integer
        durationSec:
          type: integer
        altText:
          type: string
        url:
          type: string
          description: The full-size image or the video.
        mediumUrl:
          type: string
          description: Sized for the width of a feed row.
        thumbnailUrl:
          type: string
          description: Sized for avatars and grids.
    ThreadKind:
      type: string
      enum:
        - direct
        - group
        - collaboration
    ThreadState:
      type: string
      enum:
        - active
        - requested
    GroupName:
      type: string
      minLength: 1
      maxLength: 60
    ThreadMemberIds:
      type: array
      items:
        type: string
        format: uuid
      minItems: 1
      maxItems: 49
      description: Members other than the viewer.
    ThreadMember:
      type: object
      required:
        - user
        - readSequence
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        readSequence:
          type: integer
          description: The newest message that the member has read; 0 until the member
            accepts the thread.
    ThreadOpportunity:
      type: object
      required:
        - contributionId
        - title
        - state
      properties:
        contributionId:
          type: string
          format: uuid
        title:
          type: string
        state:
          $ref: "#/components/schemas/OpportunityState"
    Thread:
      type: object
      required:
        - id
        - kind
        - state
        - members
        - unreadCount
        - canSend
        - lastMessageAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ThreadKind"
        name:
          type: string
        state:
          $ref: "#/components/schemas/ThreadState"
        members:
          type: array
          items:
            $ref: "#/components/schemas/ThreadMember"
          description: Members other than the viewer.
        inviter:
          $ref: "#/components/schemas/UserSummary"
        opportunity:
          $ref: "#/components/schemas/ThreadOpportunity"
        lastMessage:
          $ref: "#/components/schemas/Message"
        unreadCount:
          type: integer
        canSend:
          type: boolean
          description: False after a block, or when the other person has deleted their
            account.
        lastMessageAt:
          type: string
          format: date-time
    ThreadPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Thread"
        nextCursor:
          type: string
    Message:
      type: object
      required:
        - id
        - threadId
        - sequence
        - sender
        - body
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        sequence:
          type: integer
          description: Position in the thread, from 1.
        sender:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        media:
          $ref: "#/components/schemas/Media"
        contributionId:
          type: string
          format: uuid
          description: A shared contribution. Its summary is present only if the viewer
            can see it.
        contribution:
          $ref: "#/components/schemas/ContributionSummary"
        createdAt:
          type: string
          format: date-time
    MessagePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
    ThreadInput:
      type: object
      description: One member without a name opens the direct thread, which may have
        another id.
      required:
        - id
        - memberIds
      properties:
        id:
          type: string
          format: uuid
        memberIds:
          $ref: "#/components/schemas/ThreadMemberIds"
        name:
          $ref: "#/components/schemas/GroupName"
    ThreadUpdate:
      type: object
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/GroupName"
    ThreadMembersInput:
      type: object
      required:
        - memberIds
      properties:
        memberIds:
          $ref: "#/components/schemas/ThreadMemberIds"
    MessageInput:
      type: object
      required:
        - id
        - body
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 5000
        mediaId:
          type: string
          format: uuid
        contributionId:
          type: string
          format: uuid
    ThreadReadInput:
      type: object
      required:
        - sequence
      properties:
        sequence:
          type: integer
          minimum: 0
          maximum: 2147483647
    UnreadThreadCounts:
      type: object
      required:
        - unreadThreadCount
        - requestCount
      properties:
        unreadThreadCount:
          type: integer
        requestCount:
          type: integer
    ReportTargetType:
      type: string
      enum:
        - contribution
        - reply
        - user
        - community
        - message
        - live_message
    ReportReason:
      type: string
      enum:
        - spam
        - harassment
        - hate
        - violence
        - sexual_content
        - misinformation
        - scam
        - other
    ReportState:
      type: string
      enum:
        - open
        - upheld
        - dismissed
        - overturned
    ReportDecision:
      type: string
      enum:
        - uphold
        - dismiss
        - overturn
    AuditAction:
      type: string
      enum:
        - request_approved
        - request_declined
        - member_removed
        - role_changed
        - ownership_transferred
        - settings_updated
        - post_removed
        - reply_removed
        - report_dismissed
        - report_upheld
        - report_overturned
        - creator_approved
        - creator_declined
        - payout_paid
        - payout_failed
        - staff_granted
    DecisionNote:
      type: string
      maxLength: 500
    ReportInput:
      type: object
      required:
        - id
        - targetType
        - targetId
        - reason
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
        targetId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/ReportReason"
        details:
          type: string
          maxLength: 1000
    Report:
      type: object
      description: Never names the reporter.
      required:
        - id
        - targetType
        - targetId
        - targetUser
        - reason
        - snapshot
        - media
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
        targetId:
          type: string
          format: uuid
        targetUser:
          $ref: "#/components/schemas/UserSummary"
        contributionId:
          type: string
          format: uuid
        community:
          $ref: "#/components/schemas/CommunitySummary"
        reason:
          $ref: "#/components/schemas/ReportReason"
        details:
          type: string
        snapshot:
          type: string
          description: The target's whole text at the time of the report.
        media:
          type: array
          items:
            $ref: "#/components/schemas/Media"
          description: The target's current media.
        state:
          $ref: "#/components/schemas/ReportState"
        decisionNote:
          type: string
        decidedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    ReportPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Report"
        nextCursor:
          type: string
    ReportDecisionInput:
      type: object
      required:
        - decision
      properties:
        decision:
          $ref: "#/components/schemas/ReportDecision"
        note:
          $ref: "#/components/schemas/DecisionNote"
    RemovalInput:
      type: object
      required:
        - targetType
        - targetId
      properties:
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
        targetId:
          type: string
          format: uuid
          description: A contribution in the community, or a reply to one.
        note:
          $ref: "#/components/schemas/DecisionNote"
    AuditEntry:
      type: object
      required:
        - id
        - action
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: "#/components/schemas/AuditAction"
        actor:
          $ref: "#/components/schemas/UserSummary"
        targetUser:
          $ref: "#/components/schemas/UserSummary"
        note:
          type: string
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    ReviewCounts:
      type: object
      required:
        - openReportCount
        - pendingCreatorCount
        - requestedPayoutCount
      properties:
        openReportCount:
          type: integer
        pendingCreatorCount:
          type: integer
        requestedPayoutCount:
          type: integer
    OpportunityKind:
      type: string
      enum:
        - need
        - offer
    OpportunityState:
      type: string
      enum:
        - open
        - in_progress
        - completed
        - cancelled
    OpportunityResponseState:
      type: string
      enum:
        - pending
        - accepted
        - declined
    OpportunityRole:
      type: string
      enum:
        - poster
        - responder
    Skills:
      type: array
      items:
        $ref: "#/components/schemas/Tag"
      minItems: 1
      maxItems: 5
    Opportunity:
      type: object
      required:
        - kind
        - skills
        - state
        - responseCount
      properties:
        kind:
          $ref: "#/components/schemas/OpportunityKind"
        skills:
          type: array
          items:
            type: string
        state:
          $ref: "#/components/schemas/OpportunityState"
        responseCount:
          type: integer
        viewerResponseState:
          $ref: "#/components/schemas/OpportunityResponseState"
    Collaboration:
      type: object
      properties:
        collaborator:
          $ref: "#/components/schemas/UserSummary"
        threadId:
          type: string
          format: uuid
    OpportunityResponse:
      type: object
      required:
        - id
        - responder
        - completedCollaborationCount
        - message
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        responder:
          $ref: "#/components/schemas/UserSummary"
        completedCollaborationCount:
          type: integer
        message:
          type: string
        state:
          $ref: "#/components/schemas/OpportunityResponseState"
        createdAt:
          type: string
          format: date-time
    OpportunityResponsePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OpportunityResponse"
        nextCursor:
          type: string
    OpportunityInput:
      type: object
      required:
        - id
        - kind
        - skills
        - title
        - audience
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/OpportunityKind"
        skills:
          $ref: "#/components/schemas/Skills"
        title:
          $ref: "#/components/schemas/Title"
        body:
          $ref: "#/components/schemas/Body"
        tags:
          $ref: "#/components/schemas/ContributionTags"
        endsAt:
          type: string
          format: date-time
          description: The deadline for responses.
        audience:
          $ref: "#/components/schemas/Audience"
        communityId:
          type: string
          format: uuid
        access:
          $ref: "#/components/schemas/Access"
        coinPrice:
          $ref: "#/components/schemas/CoinPrice"
        tierId:
          type: string
          format: uuid
        preview:
          $ref: "#/components/schemas/Preview"
    OpportunityUpdate:
      type: object
      description: Skills change only while open. State moves to completed or cancelled.
      properties:
        skills:
          $ref: "#/components/schemas/Skills"
        state:
          $ref: "#/components/schemas/OpportunityState"
    OpportunityResponseInput:
      type: object
      required:
        - id
        - message
      properties:
        id:
          type: string
          format: uuid
        message:
          type: string
          minLength: 1
          maxLength: 5000
    OpportunityResponseUpdate:
      type: object
      required:
        - state
      properties:
        state:
          $ref: "#/components/schemas/OpportunityResponseState"
    Person:
      type: object
      required:
        - id
        - handle
        - displayName
        - reputation
        - bio
        - sharedTags
        - isFollowed
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
        reputation:
          type: integer
        bio:
          type: string
        sharedTags:
          type: array
          items:
            type: string
          description: Tags that the person and the viewer both chose.
        isFollowed:
          type: boolean
        tagPoints:
          type: integer
          description: Points in the requested tag. Present only in a tag's people.
    PersonPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Person"
        nextCursor:
          type: string
    ReputationEventKind:
      type: string
      enum:
        - accepted_answer
        - helpful_mark
        - collab_completed
        - participation_week
        - report_upheld
    KindPoints:
      type: object
      required:
        - kind
        - points
      properties:
        kind:
          $ref: "#/components/schemas/ReputationEventKind"
        points:
          type: integer
    TagPoints:
      type: object
      required:
        - tag
        - points
      properties:
        tag:
          type: string
        points:
          type: integer
    ReputationSummary:
      type: object
      required:
        - peopleHelpedCount
        - byKind
        - byTag
      properties:
        peopleHelpedCount:
          type: integer
        byKind:
          type: array
          items:
            $ref: "#/components/schemas/KindPoints"
        byTag:
          type: array
          items:
            $ref: "#/components/schemas/TagPoints"
          description: Highest first.
    Profile:
      type: object
      required:
        - id
        - handle
        - displayName
        - bio
        - tags
        - reputation
        - reputationSummary
        - followerCount
        - followingCount
        - isFollowed
        - isFollower
        - isBlocked
        - isCreator
        - hasTiers
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        bio:
          type: string
        avatarUrl:
          type: string
        tags:
          type: array
          items:
            type: string
        reputation:
          type: integer
        reputationSummary:
          $ref: "#/components/schemas/ReputationSummary"
        followerCount:
          type: integer
        followingCount:
          type: integer
        isFollowed:
          type: boolean
        isFollower:
          type: boolean
          description: Whether the user follows the viewer.
        isBlocked:
          type: boolean
          description: Whether the viewer has blocked the user. A user who has blocked the
            viewer is not found.
        isCreator:
          type: boolean
        hasTiers:
          type: boolean
          description: Whether the user has a tier that can be joined.
        createdAt:
          type: string
          format: date-time
    ReputationEvent:
      type: object
      required:
        - id
        - kind
        - points
        - isReversal
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ReputationEventKind"
        points:
          type: integer
        isReversal:
          type: boolean
        contribution:
          $ref: "#/components/schemas/ContributionSummary"
        createdAt:
          type: string
          format: date-time
    ReputationEventPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ReputationEvent"
        nextCursor:
          type: string
    ReadyEvent:
      type: object
      description: The socket is authenticated. The client refetches what it may have
        missed.
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - ready
    PongEvent:
      type: object
      description: The reply to a PingCommand.
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - pong
    MessageEvent:
      type: object
      description: Omits the summary of a shared contribution, which depends on the viewer.
      required:
        - type
        - message
      properties:
        type:
          type: string
          enum:
            - message
        message:
          $ref: "#/components/schemas/Message"
    ReadEvent:
      type: object
      required:
        - type
        - threadId
        - userId
        - sequence
      properties:
        type:
          type: string
          enum:
            - read
        threadId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        sequence:
          type: integer
    ThreadEvent:
      type: object
      description: A thread's name, members, state or history changed.
      required:
        - type
        - threadId
      properties:
        type:
          type: string
          enum:
            - thread
        threadId:
          type: string
          format: uuid
    ActivityEvent:
      type: object
      description: An Activity item was created or withdrawn.
      required:
        - type
        - kind
        - refId
      properties:
        type:
          type: string
          enum:
            - activity
        kind:
          $ref: "#/components/schemas/ActivityKind"
        refId:
          type: string
          format: uuid
    LiveJoinedEvent:
      type: object
      description: The room subscription is active. The client refetches the room and
        its history.
      required:
        - type
        - sessionId
      properties:
        type:
          type: string
          enum:
            - live.joined
        sessionId:
          type: string
          format: uuid
    LiveChatEvent:
      type: object
      required:
        - type
        - message
      properties:
        type:
          type: string
          enum:
            - live.chat
        message:
          $ref: "#/components/schemas/LiveMessage"
    LiveStageEvent:
      type: object
      required:
        - type
        - message
      properties:
        type:
          type: string
          enum:
            - live.stage
        message:
          $ref: "#/components/schemas/LiveMessage"
    LiveGiftEvent:
      type: object
      required:
        - type
        - message
      properties:
        type:
          type: string
          enum:
            - live.gift
        message:
          $ref: "#/components/schemas/LiveMessage"
    LiveDeleteEvent:
      type: object
      required:
        - type
        - sessionId
        - messageId
      properties:
        type:
          type: string
          enum:
            - live.delete
        sessionId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
    LiveHandEvent:
      type: object
      description: Hand changes reach the host and the user. Stage changes reach the room.
      required:
        - type
        - sessionId
        - user
        - role
        - isHandRaised
      properties:
        type:
          type: string
          enum:
            - live.hand
        sessionId:
          type: string
          format: uuid
        user:
          $ref: "#/components/schemas/UserSummary"
        role:
          $ref: "#/components/schemas/LiveParticipantRole"
        isHandRaised:
          type: boolean
    LiveViewersEvent:
      type: object
      required:
        - type
        - sessionId
        - viewerCount
        - isHostConnected
      properties:
        type:
          type: string
          enum:
            - live.viewers
        sessionId:
          type: string
          format: uuid
        viewerCount:
          type: integer
        isHostConnected:
          type: boolean
    LiveScheduleEvent:
      type: object
      description: A Live was scheduled, edited, started early or cancelled. Reaches
        the room and the host's followers who can see it.
      required:
        - type
        - sessionId
      properties:
        type:
          type: string
          enum:
            - live.schedule
        sessionId:
          type: string
          format: uuid
    LiveStartEvent:
      type: object
      required:
        - type
        - sessionId
      properties:
        type:
          type: string
          enum:
            - live.start
        sessionId:
          type: string
          format: uuid
    LiveEndReason:
      type: string
      enum:
        - ended
        - cancelled
        - access_revoked
    LiveEndEvent:
      type: object
      required:
        - type
        - sessionId
        - reason
      properties:
        type:
          type: string
          enum:
            - live.end
        sessionId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/LiveEndReason"
    ServerEvent:
      oneOf:
        - $ref: "#/components/schemas/ReadyEvent"
        - $ref: "#/components/schemas/PongEvent"
        - $ref: "#/components/schemas/MessageEvent"
        - $ref: "#/components/schemas/ReadEvent"
        - $ref: "#/components/schemas/ThreadEvent"
        - $ref: "#/components/schemas/ActivityEvent"
        - $ref: "#/components/schemas/LiveJoinedEvent"
        - $ref: "#/components/schemas/LiveChatEvent"
        - $ref: "#/components/schemas/LiveStageEvent"
        - $ref: "#/components/schemas/LiveGiftEvent"
        - $ref: "#/components/schemas/LiveDeleteEvent"
        - $ref: "#/components/schemas/LiveHandEvent"
        - $ref: "#/components/schemas/LiveViewersEvent"
        - $ref: "#/components/schemas/LiveScheduleEvent"
        - $ref: "#/components/schemas/LiveStartEvent"
        - $ref: "#/components/schemas/LiveEndEvent"
      discriminator:
        propertyName: type
        mapping:
          ready: "#/components/schemas/ReadyEvent"
          pong: "#/components/schemas/PongEvent"
          message: "#/components/schemas/MessageEvent"
          read: "#/components/schemas/ReadEvent"
          thread: "#/components/schemas/ThreadEvent"
          activity: "#/components/schemas/ActivityEvent"
          live.joined: "#/components/schemas/LiveJoinedEvent"
          live.chat: "#/components/schemas/LiveChatEvent"
          live.stage: "#/components/schemas/LiveStageEvent"
          live.gift: "#/components/schemas/LiveGiftEvent"
          live.delete: "#/components/schemas/LiveDeleteEvent"
          live.hand: "#/components/schemas/LiveHandEvent"
          live.viewers: "#/components/schemas/LiveViewersEvent"
          live.schedule: "#/components/schemas/LiveScheduleEvent"
          live.start: "#/components/schemas/LiveStartEvent"
          live.end: "#/components/schemas/LiveEndEvent"
    AuthenticateCommand:
      type: object
      description: The first frame on a socket.
      required:
        - type
        - token
      properties:
        type:
          type: string
          enum:
            - authenticate
        token:
          type: string
    PingCommand:
      type: object
      description: Lets a client that cannot observe protocol pings detect a half-open
        socket.
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - ping
    JoinRoomCommand:
      type: object
      description: A socket is in at most one room; joining leaves the previous one.
      required:
        - type
        - sessionId
      properties:
        type:
          type: string
          enum:
            - live.join
        sessionId:
          type: string
          format: uuid
    LeaveRoomCommand:
      type: object
      required:
        - type
        - sessionId
      properties:
        type:
          type: string
          enum:
            - live.leave
        sessionId:
          type: string
          format: uuid
    ClientCommand:
      oneOf:
        - $ref: "#/components/schemas/AuthenticateCommand"
        - $ref: "#/components/schemas/PingCommand"
        - $ref: "#/components/schemas/JoinRoomCommand"
        - $ref: "#/components/schemas/LeaveRoomCommand"
      discriminator:
        propertyName: type
        mapping:
          authenticate: "#/components/schemas/AuthenticateCommand"
          ping: "#/components/schemas/PingCommand"
          live.join: "#/components/schemas/JoinRoomCommand"
          live.leave: "#/components/schemas/LeaveRoomCommand"
    ReplyBody:
      type: string
      minLength: 1
      maxLength: 5000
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
        id:
          type: string
          format: uuid
        contributionId:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        authorTagPoints:
          $ref: "#/components/schemas/TagPoints"
        body:
          type: string
        isEntry:
          type: boolean
        isAccepted:
          type: boolean
        helpfulCount:
          type: integer
        isMarkedHelpful:
          type: boolean
        contribution:
          $ref: "#/components/schemas/ContributionSummary"
        editedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    ReplyPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reply"
        nextCursor:
          type: string
    ReplyInput:
      type: object
      required:
        - id
        - body
      properties:
        id:
          type: string
          format: uuid
        body:
          $ref: "#/components/schemas/ReplyBody"
        isEntry:
          type: boolean
    ReplyUpdate:
      type: object
      required:
        - body
      properties:
        body:
          $ref: "#/components/schemas/ReplyBody"
    AcceptedReplyInput:
      type: object
      required:
        - replyId
      properties:
        replyId:
          type: string
          format: uuid
    EarningSource:
      type: string
      enum:
        - unlock
        - gift
        - tier
    EarningState:
      type: string
      enum:
        - pending
        - available
        - paid
        - reversed
    PayoutState:
      type: string
      enum:
        - requested
        - paid
        - failed
    PayoutOutcome:
      type: string
      enum:
        - paid
        - failed
    CreatorDecision:
      type: string
      enum:
        - approve
        - decline
    Eligibility:
      type: object
      required:
        - creatorStatus
        - reputation
        - requiredReputation
        - accountAgeDays
        - requiredAccountAgeDays
        - hasRecentUpheldReport
        - reportWindowDays
      properties:
        creatorStatus:
          $ref: "#/components/schemas/CreatorStatus"
        reputation:
          type: integer
        requiredReputation:
          type: integer
        accountAgeDays:
          type: integer
        requiredAccountAgeDays:
          type: integer
        hasRecentUpheldReport:
          type: boolean
        reportWindowDays:
          type: integer
        declineReason:
          type: string
        nextReviewAt:
          type: string
          format: date-time
    SourceEarnings:
      type: object
      required:
        - sourceType
        - amountMinor
      properties:
        sourceType:
          $ref: "#/components/schemas/EarningSource"
        amountMinor:
          type: integer
    MonthEarnings:
      type: object
      required:
        - month
        - amountMinor
      properties:
        month:
          type: string
          description: A UTC month as YYYY-MM.
        amountMinor:
          type: integer
    EarningsSummary:
      type: object
      required:
        - currency
        - pendingMinor
        - availableMinor
        - paidMinor
        - minimumPayoutMinor
        - bySource
        - byMonth
      properties:
        currency:
          type: string
        pendingMinor:
          type: integer
        availableMinor:
          type: integer
          description: Excludes a payout in progress.
        paidMinor:
          type: integer
        minimumPayoutMinor:
          type: integer
        bySource:
          type: array
          items:
            $ref: "#/components/schemas/SourceEarnings"
        byMonth:
          type: array
          items:
            $ref: "#/components/schemas/MonthEarnings"
          description: The last six months, oldest first.
    Studio:
      type: object
      required:
        - eligibility
        - earnings
        - lockedContributionCount
        - unlockCount
        - activeTierCount
        - tierMemberCount
      properties:
        eligibility:
          $ref: "#/components/schemas/Eligibility"
        earnings:
          $ref: "#/components/schemas/EarningsSummary"
        lockedContributionCount:
          type: integer
        unlockCount:
          type: integer
        activeTierCount:
          type: integer
        tierMemberCount:
          type: integer
        nextLiveAt:
          type: string
          format: date-time
        latestPayout:
          $ref: "#/components/schemas/Payout"
    Earning:
      type: object
      required:
        - id
        - sourceType
        - coins
        - amountMinor
        - currency
        - state
        - availableAt
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        sourceType:
          $ref: "#/components/schemas/EarningSource"
        sourceTitle:
          type: string
          description: The contribution, tier or Live session that earned it.
        coins:
          type: integer
        amountMinor:
          type: integer
        currency:
          type: string
        state:
          $ref: "#/components/schemas/EarningState"
        availableAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    EarningPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Earning"
        nextCursor:
          type: string
    Payout:
      type: object
      required:
        - id
        - amountMinor
        - currency
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        amountMinor:
          type: integer
        currency:
          type: string
        state:
          $ref: "#/components/schemas/PayoutState"
        reference:
          type: string
        creator:
          $ref: "#/components/schemas/UserSummary"
        creatorEmail:
          type: string
          description: Present for staff.
        decidedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    PayoutPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Payout"
        nextCursor:
          type: string
    PayoutInput:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    PayoutDecisionInput:
      type: object
      required:
        - state
        - reference
      properties:
        state:
          $ref: "#/components/schemas/PayoutOutcome"
        reference:
          type: string
          minLength: 1
          maxLength: 200
          description: The payment's reference, or why it failed.
    SupporterPoints:
      type: object
      required:
        - user
        - points
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        points:
          type: integer
    PendingCreator:
      type: object
      required:
        - user
        - accountAgeDays
        - topSupporters
        - pendingSince
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        accountAgeDays:
          type: integer
        topSupporters:
          type: array
          items:
            $ref: "#/components/schemas/SupporterPoints"
          description: The three accounts that the most points came from.
        pendingSince:
          type: string
          format: date-time
    PendingCreatorPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PendingCreator"
        nextCursor:
          type: string
    CreatorDecisionInput:
      type: object
      required:
        - decision
      properties:
        decision:
          $ref: "#/components/schemas/CreatorDecision"
        note:
          $ref: "#/components/schemas/DecisionNote"
    TierState:
      type: string
      enum:
        - active
        - archived
    TierSubscriptionState:
      type: string
      enum:
        - active
        - lapsed
    TierName:
      type: string
      minLength: 1
      maxLength: 60
    TierPerks:
      type: string
      minLength: 1
      maxLength: 1000
    TierSummary:
      type: object
      required:
        - id
        - name
        - monthlyCoins
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        monthlyCoins:
          type: integer
    Tier:
      type: object
      required:
        - id
        - name
        - monthlyCoins
        - perks
        - state
        - memberCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        monthlyCoins:
          type: integer
        perks:
          type: string
        state:
          $ref: "#/components/schemas/TierState"
        memberCount:
          type: integer
        joinPrice:
          type: integer
          description: What joining or upgrading costs the viewer now. Absent if the
            viewer cannot.
    CreatorTiers:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Tier"
          description: Cheapest first. Archived tiers are listed only for their creator.
        subscription:
          $ref: "#/components/schemas/TierSubscription"
    TierInput:
      type: object
      required:
        - id
        - name
        - monthlyCoins
        - perks
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/TierName"
        monthlyCoins:
          $ref: "#/components/schemas/CoinPrice"
        perks:
          $ref: "#/components/schemas/TierPerks"
    TierUpdate:
      type: object
      required:
        - name
        - monthlyCoins
        - perks
      properties:
        name:
          $ref: "#/components/schemas/TierName"
        monthlyCoins:
          $ref: "#/components/schemas/CoinPrice"
        perks:
          $ref: "#/components/schemas/TierPerks"
    TierJoinInput:
      type: object
      required:
        - id
        - expectedPrice
      properties:
        id:
          type: string
          format: uuid
        expectedPrice:
          $ref: "#/components/schemas/CoinPrice"
    TierSubscription:
      type: object
      required:
        - id
        - tier
        - creator
        - state
        - isCancelled
        - willRenew
        - renewsAt
      properties:
        id:
          type: string
          format: uuid
        tier:
          $ref: "#/components/schemas/TierSummary"
        creator:
          $ref: "#/components/schemas/UserSummary"
        state:
          $ref: "#/components/schemas/TierSubscriptionState"
        isCancelled:
          type: boolean
        willRenew:
          type: boolean
          description: False after cancelling, archiving, suspension or a block.
        renewsAt:
          type: string
          format: date-time
    TierSubscriptionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TierSubscription"
        nextCursor:
          type: string
    TierSubscriptionUpdate:
      type: object
      required:
        - isCancelled
      properties:
        isCancelled:
          type: boolean
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page, which the last page omits.
      schema:
        type: string
        maxLength: 6000
    Limit:
      name: limit
      in: query
      description: Page size; 20 if absent.
      schema:
        type: integer
        minimum: 1
        maximum: 50
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ApiError"
