openapi: 3.1.0
info:
  title: Stepwell API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the caller's account and the lists that it owns.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/apple:
    post:
      operationId: signInWithApple
      description: Exchanges an Apple ID token for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_token`: The token is invalid, expired or revoked.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`provider_unavailable`: The identity provider is unavailable.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/callback:
    get:
      operationId: forwardProviderQuery
      description: Forwards a provider's response to the app, because providers redirect
        only to HTTPS URLs.
      parameters:
      - in: query
        name: code
        schema:
          type: string
          maxLength: 8192
          minLength: 1
      - in: query
        name: error
        schema:
          type: string
          maxLength: 8192
          minLength: 1
      - in: query
        name: id_token
        schema:
          type: string
          maxLength: 8192
          minLength: 1
      - in: query
        name: state
        schema:
          type: string
          maxLength: 8192
          minLength: 1
      - in: query
        name: user
        schema:
          type: string
          maxLength: 8192
          minLength: 1
      tags:
      - auth
      responses:
        '303':
          description: Redirect to the app, with the parameters in the fragment.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: forwardProviderForm
      description: Forwards a provider's response to the app, because providers redirect
        only to HTTPS URLs.
      tags:
      - auth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/ProviderCallback'
      responses:
        '303':
          description: Redirect to the app, with the parameters in the fragment.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/google:
    post:
      operationId: signInWithGoogle
      description: Exchanges a Google ID token for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_token`: The token is invalid, expired or revoked.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`provider_unavailable`: The identity provider is unavailable.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Rotates the tokens. It can be repeated until the new refresh token
        has been used.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_token`: The token is invalid, expired or revoked.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes this device's access and refresh tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /entitlement:
    get:
      operationId: getEntitlement
      description: Returns the account's best entitlement from either store.
      tags:
      - entitlement
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /entitlement/verify:
    post:
      operationId: verifyReceipt
      description: Records a purchase or a restore, and returns the account's best
        entitlement.
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_receipt`: The receipt is not a valid Stepwell Premium
            purchase.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`receipt_in_use`: The purchase belongs to another account.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`store_unavailable`: The store could not confirm the purchase.
            Retry with the same receipt.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Returns 200 if this process can query the database, and 503 otherwise.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /holidays:
    get:
      operationId: getHolidays
      description: Lists a country's public holidays in one year, in date order.
      parameters:
      - in: query
        name: country
        schema:
          enum:
          - AE
          - AR
          - AT
          - AU
          - BE
          - BR
          - CA
          - CH
          - CL
          - CO
          - DE
          - EG
          - ES
          - FR
          - GB
          - ID
          - IN
          - IT
          - JP
          - KR
          - MA
          - MX
          - NG
          - NL
          - PH
          - PL
          - PT
          - RU
          - SA
          - TR
          - US
          - VN
          type: string
          minLength: 1
        required: true
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2100
          minimum: 2000
        required: true
      tags:
      - holidays
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Holiday'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/join:
    post:
      operationId: joinList
      description: Joins a list as an editor. For a member of the list, it only returns
        the list's id.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinResponse'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`shared_list_limit`: The account has reached the shared list
            limit of the free tier.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invite_not_valid`: Invite not valid'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`member_limit`: The list has reached its member limit.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lists/{list_id}/invites:
    post:
      operationId: createInvite
      description: Shares the list and returns a new invite code, which revokes the
        previous one.
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`shared_list_limit`: The account has reached the shared list
            limit of the free tier.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`forbidden`: This operation requires role=owner.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: The list, member or invite does not exist or
            is inaccessible.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lists/{list_id}/invites/current:
    get:
      operationId: getCurrentInvite
      description: Returns the list's unexpired invite to its owner.
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`forbidden`: This operation requires role=owner.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: The list, member or invite does not exist or
            is inaccessible.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lists/{list_id}/members/{user_id}:
    delete:
      operationId: removeMember
      description: Removes an editor and revokes the invite. With the caller's id,
        leaves the list.
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`forbidden`: This operation requires role=owner.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: The list, member or invite does not exist or
            is inaccessible.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lists/{list_id}/sharing:
    delete:
      operationId: stopSharing
      description: 'Makes the list private: removes all editors and revokes the invite.'
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lists
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`forbidden`: This operation requires role=owner.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: The list, member or invite does not exist or
            is inaccessible.'
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/pull:
    get:
      operationId: pullChanges
      description: Returns the next 5,000 rows that changed after the cursor.
      parameters:
      - in: query
        name: afterId
        schema:
          type: string
          format: uuid
          default: ffffffff-ffff-ffff-ffff-ffffffffffff
        description: '`cursor.afterId` of the previous page.'
      - in: query
        name: since
        schema:
          type: string
          format: date-time
          default: '1970-01-01T00:00:00Z'
        description: '`cursor.since` of the previous page, unmodified.'
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/push:
    post:
      operationId: pushChanges
      description: Applies up to 500 changes in order, in one transaction, and returns
        a result for each.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/PendingChange'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AppleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          maxLength: 8192
        nonce:
          type: string
          description: The value whose hex SHA-256 the provider received.
          maxLength: 8192
        locale:
          type: string
          description: BCP 47 language tag.
          maxLength: 35
        authorizationCode:
          type: string
          maxLength: 8192
        displayName:
          type: string
      required:
      - idToken
      - nonce
    ChangeResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - applied
          - rejected
          type: string
        code:
          enum:
          - invalid
          - not_found
          - forbidden
          - move_cycle
          - move_target_missing
          - move_forbidden
          - null
          type:
          - string
          - 'null'
        detail:
          type:
          - string
          - 'null'
      required:
      - code
      - id
      - status
    Cursor:
      type: object
      properties:
        since:
          type: string
          format: date-time
        afterId:
          type: string
          format: uuid
      required:
      - afterId
      - since
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        status:
          enum:
          - none
          - active
          - grace
          - expired
          - refunded
          type: string
        productId:
          type:
          - string
          - 'null'
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
        willRenew:
          type: boolean
        store:
          enum:
          - app_store
          - google_play
          - null
          type:
          - string
          - 'null'
        source:
          enum:
          - store
          - restore
          - null
          type:
          - string
          - 'null'
      required:
      - expiresAt
      - premium
      - productId
      - source
      - status
      - store
      - willRenew
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable snake_case identifier of the error.
        detail:
          type: string
          description: Explanation for developers, in English.
      required:
      - code
      - detail
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    Holiday:
      type: object
      properties:
        date:
          type: string
          format: date
        localName:
          type: string
        name:
          type: string
          description: The English name.
      required:
      - date
      - localName
      - name
    Invite:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    JoinRequest:
      type: object
      properties:
        code:
          type: string
          description: Letter case, spaces and hyphens are ignored.
          maxLength: 100
      required:
      - code
    JoinResponse:
      type: object
      properties:
        listId:
          type: string
          format: uuid
      required:
      - listId
    ListChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        entityId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          - delete
          type: string
        createdAt:
          type: string
          description: Not used by the server.
        attempts:
          type: integer
          description: Not used by the server.
        entity:
          enum:
          - list
          type: string
        payload:
          $ref: '#/components/schemas/ListPayload'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    ListPayload:
      type: object
      description: The changed fields. A create has `title` and `createdAt`.
      properties:
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 500
        color:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          - null
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - updatedAt
    ListRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        color:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          - null
          type:
          - string
          - 'null'
        shared:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - color
      - createdAt
      - deleted
      - deletedAt
      - id
      - ownerId
      - shared
      - title
      - updatedAt
    Membership:
      type: object
      properties:
        listId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - editor
          type: string
        displayName:
          type:
          - string
          - 'null'
        joinedAt:
          type: string
          format: date-time
      required:
      - displayName
      - joinedAt
      - listId
      - role
      - userId
    PendingChange:
      oneOf:
      - $ref: '#/components/schemas/ListChange'
      - $ref: '#/components/schemas/TaskChange'
      - $ref: '#/components/schemas/SettingsChange'
      discriminator:
        propertyName: entity
        mapping:
          list: '#/components/schemas/ListChange'
          task: '#/components/schemas/TaskChange'
          settings: '#/components/schemas/SettingsChange'
    ProviderCallback:
      type: object
      description: The OAuth response parameters that are forwarded to the app.
      properties:
        state:
          type: string
          maxLength: 8192
        id_token:
          type: string
          maxLength: 8192
        code:
          type: string
          maxLength: 8192
        user:
          type: string
          maxLength: 8192
        error:
          type: string
          maxLength: 8192
    PullResponse:
      type: object
      properties:
        lists:
          type: array
          items:
            $ref: '#/components/schemas/ListRow'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskRow'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          description: All memberships of `lists`.
        settings:
          oneOf:
          - $ref: '#/components/schemas/SettingsRow'
          - type: 'null'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        cursor:
          $ref: '#/components/schemas/Cursor'
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - lists
      - memberships
      - settings
      - tasks
      - tombstones
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
      required:
      - results
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 8192
      required:
      - refreshToken
    SettingsChange:
      type: object
      description: '`entityId` is the id of the signed-in user.'
      properties:
        id:
          type: string
          format: uuid
        entityId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          - delete
          type: string
        createdAt:
          type: string
          description: Not used by the server.
        attempts:
          type: integer
          description: Not used by the server.
        entity:
          enum:
          - settings
          type: string
        payload:
          $ref: '#/components/schemas/SettingsPayload'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    SettingsPayload:
      type: object
      description: The changed fields.
      properties:
        updatedAt:
          type: string
          format: date-time
        theme:
          enum:
          - system
          - light
          - dark
          - black
          type: string
        dynamicColor:
          type: boolean
        accent:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          type: string
        language:
          enum:
          - en
          - tr
          - de
          - fr
          - es
          - pt
          - ru
          - hi
          - id
          - ar
          - ja
          - ko
          - null
          type:
          - string
          - 'null'
        speechLocale:
          type:
          - string
          - 'null'
          pattern: ^[0-9A-Za-z_-]{2,35}$
        holidayCountry:
          type:
          - string
          - 'null'
          pattern: ^[A-Z]{2}$
        defaultReminderMin:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        listOrder:
          type: array
          items:
            type: string
            format: uuid
      required:
      - updatedAt
    SettingsRow:
      type: object
      properties:
        theme:
          enum:
          - system
          - light
          - dark
          - black
          type: string
        dynamicColor:
          type: boolean
        accent:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          type: string
        language:
          enum:
          - en
          - tr
          - de
          - fr
          - es
          - pt
          - ru
          - hi
          - id
          - ar
          - ja
          - ko
          - null
          type:
          - string
          - 'null'
        speechLocale:
          type:
          - string
          - 'null'
        holidayCountry:
          type:
          - string
          - 'null'
        defaultReminderMin:
          type:
          - integer
          - 'null'
        listOrder:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
      required:
      - accent
      - defaultReminderMin
      - dynamicColor
      - holidayCountry
      - language
      - listOrder
      - speechLocale
      - theme
      - updatedAt
    SignInRequest:
      type: object
      properties:
        idToken:
          type: string
          maxLength: 8192
        nonce:
          type: string
          description: The value whose hex SHA-256 the provider received.
          maxLength: 8192
        locale:
          type: string
          description: BCP 47 language tag.
          maxLength: 35
      required:
      - idToken
      - nonce
    SignInResponse:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    TaskChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        entityId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          - delete
          type: string
        createdAt:
          type: string
          description: Not used by the server.
        attempts:
          type: integer
          description: Not used by the server.
        entity:
          enum:
          - task
          type: string
        payload:
          $ref: '#/components/schemas/TaskPayload'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    TaskPayload:
      type: object
      description: The changed fields. A create has `listId`, `parentId`, `title`
        and `sortKey`.
      properties:
        updatedAt:
          type: string
          format: date-time
        listId:
          type: string
          format: uuid
        parentId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
          maxLength: 500
        notes:
          type:
          - string
          - 'null'
          maxLength: 5000
        sortKey:
          type: string
          maxLength: 255
          pattern: ^[0-9A-Za-z]+$
        done:
          type: boolean
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        deadline:
          type:
          - string
          - 'null'
          format: date-time
        allDay:
          type: boolean
        reminderOffsetMin:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        priority:
          enum:
          - none
          - low
          - medium
          - high
          type: string
        color:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          - null
          type:
          - string
          - 'null'
        deleted:
          type: boolean
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - updatedAt
    TaskRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listId:
          type: string
          format: uuid
        parentId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
        notes:
          type:
          - string
          - 'null'
        sortKey:
          type: string
        done:
          type: boolean
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        deadline:
          type:
          - string
          - 'null'
          format: date-time
        allDay:
          type: boolean
        reminderOffsetMin:
          type:
          - integer
          - 'null'
        priority:
          enum:
          - none
          - low
          - medium
          - high
          type: string
        color:
          enum:
          - teal
          - blue
          - violet
          - rose
          - amber
          - green
          - null
          type:
          - string
          - 'null'
        depth:
          type: integer
          description: 0 at the top level of a list.
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
        deleted:
          type: boolean
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - allDay
      - color
      - completedAt
      - deadline
      - deleted
      - deletedAt
      - depth
      - done
      - id
      - listId
      - notes
      - parentId
      - priority
      - reminderOffsetMin
      - sortKey
      - title
      - updatedAt
      - updatedBy
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Tombstone:
      type: object
      properties:
        entity:
          enum:
          - list
          - task
          type: string
        entityId:
          type: string
          format: uuid
      required:
      - entity
      - entityId
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authProvider:
          enum:
          - google
          - apple
          type: string
        displayName:
          type:
          - string
          - 'null'
        email:
          type:
          - string
          - 'null'
          format: email
        locale:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authProvider
      - createdAt
      - displayName
      - email
      - id
      - locale
    VerifyReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          description: A signed App Store transaction or a Google Play purchase token.
          maxLength: 20000
        store:
          enum:
          - app_store
          - google_play
          type: string
          description: If absent, the receipt's format decides.
        source:
          enum:
          - store
          - restore
          type: string
      required:
      - receipt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
