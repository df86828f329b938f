openapi: 3.1.0
info:
  title: Stepwell API
  version: 1.0.0
paths:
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
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
