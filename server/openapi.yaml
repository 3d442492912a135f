openapi: 3.0.3
info:
  title: Squeaky API
  version: 1.0.0
  description: Shared boards. docs/server.md describes the behavior and the WebSocket.
paths:
  /health:
    get:
      operationId: getHealth
      description: Report whether the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /invites/{code}:
    get:
      operationId: getInvite
      description: Preview an invite. The token is optional.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invite_not_found`'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invite_expired`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /invites/{code}/join:
    post:
      operationId: joinBoard
      description: Join the invite's board. An existing member keeps their role.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invite_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`board_limit` or `member_limit`'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invite_expired`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /members:
    post:
      operationId: registerMember
      description: Create a member. The token is returned only once.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Registration'
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /members/me:
    patch:
      operationId: updateSettings
      description: Change the caller's display name, notification toggles or push
        token.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSettingsUpdate'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards:
    post:
      operationId: shareBoard
      description: Share a board. A repeat by its owner merges `board` and answers
        200.
      tags:
      - shared-boards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`board_id_taken` or `board_limit`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}:
    delete:
      operationId: stopSharing
      description: Stop sharing a board and delete all its data.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revision
        schema:
          type: integer
          minimum: 0
        description: The caller's cursor.
      tags:
      - shared-boards
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_a_member` or `owner_required`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`stale_revision`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}/changes:
    get:
      operationId: getChanges
      description: Read one page of the changes after the cursor `since`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The caller's cursor.
      tags:
      - shared-boards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_a_member`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}/invites:
    post:
      operationId: createInvite
      description: Create an invite that any number of people can use for 7 days.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-boards
      security:
      - tokenAuth: []
      responses:
        '201':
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
          description: '`not_a_member` or `owner_required`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}/members:
    get:
      operationId: listMembers
      description: List a board's members in joining order, which puts the owner first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-boards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BoardMember'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_a_member`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}/members/{memberId}:
    delete:
      operationId: removeMember
      description: Leave a board or, as its owner, remove a member and revoke the
        board's invites.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-boards
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_a_member` or `owner_required`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`owner_cannot_leave`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
  /shared-boards/{id}/ops:
    post:
      operationId: applyOperations
      description: Merge operations in order, in one transaction. An invalid one is
        rejected alone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-boards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OperationsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperationsResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request` or `too_many_operations`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_a_member`'
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An error common to all routes.
components:
  schemas:
    BoardMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: Can be empty.
        role:
          enum:
          - owner
          - member
          type: string
          x-spec-enum-id: 20a2069c5311be75
        joinedAt:
          type: string
          format: date-time
      required:
      - displayName
      - id
      - joinedAt
      - role
    BoardOperation:
      type: object
      properties:
        type:
          enum:
          - board
          type: string
          x-spec-enum-id: 7028a418df267b5f
        record:
          $ref: '#/components/schemas/BoardRecord'
      required:
      - record
      - type
    BoardRecord:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
          minLength: 1
        themeId:
          type: string
          maxLength: 64
          minLength: 1
        frameId:
          type: string
          maxLength: 64
          minLength: 1
        patternId:
          type: string
          maxLength: 64
          minLength: 1
        markerSetId:
          type: string
          maxLength: 64
          minLength: 1
        versions:
          $ref: '#/components/schemas/BoardVersions'
      required:
      - frameId
      - markerSetId
      - name
      - patternId
      - themeId
      - versions
    BoardVersions:
      type: object
      properties:
        name:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        themeId:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        frameId:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        patternId:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        markerSetId:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
      required:
      - frameId
      - markerSetId
      - name
      - patternId
      - themeId
    Changes:
      type: object
      properties:
        epoch:
          type: integer
          description: Changes after the server restores a backup.
        revision:
          type: integer
          description: The cursor to send as the next `since`.
        hasMore:
          type: boolean
        board:
          $ref: '#/components/schemas/BoardRecord'
        members:
          type: array
          items:
            $ref: '#/components/schemas/BoardMember'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/SharedNote'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
      required:
      - board
      - epoch
      - events
      - hasMore
      - members
      - notes
      - revision
      - tombstones
    Credentials:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        token:
          type: string
      required:
      - memberId
      - token
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the error.
        detail:
          type: string
          description: Explanation for developers, not for display.
      required:
      - code
      - detail
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sharedBoardId:
          type: string
          format: uuid
        type:
          enum:
          - note_added
          - note_checked
          type: string
          x-spec-enum-id: 301f24d9a47a5bd5
        noteId:
          type: string
          format: uuid
        noteText:
          type: string
          description: The note's current text.
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
          description: Can be empty.
        at:
          type: string
          format: date-time
      required:
      - actorId
      - actorName
      - at
      - id
      - noteId
      - noteText
      - sharedBoardId
      - type
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Invite:
      type: object
      properties:
        code:
          type: string
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - url
    InvitePreview:
      type: object
      properties:
        boardName:
          type: string
        inviterName:
          type: string
          description: Can be empty.
        membership:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
          description: The caller's membership, if they already belong to the board.
      required:
      - boardName
      - inviterName
      - membership
    Membership:
      type: object
      properties:
        sharedBoardId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - member
          type: string
          x-spec-enum-id: 20a2069c5311be75
      required:
      - role
      - sharedBoardId
    NoteOperation:
      type: object
      properties:
        type:
          enum:
          - note
          type: string
          x-spec-enum-id: b5906568651e3599
        record:
          $ref: '#/components/schemas/NoteRecord'
      required:
      - record
      - type
    NoteRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 200
          minLength: 1
        colorId:
          type: string
          maxLength: 64
          minLength: 1
        position:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        crossedAt:
          type: string
          format: date-time
          nullable: true
        erasedAt:
          type: string
          format: date-time
          nullable: true
        versions:
          $ref: '#/components/schemas/NoteVersions'
      required:
      - colorId
      - crossedAt
      - erasedAt
      - id
      - position
      - text
      - versions
    NoteVersions:
      type: object
      properties:
        text:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        colorId:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        position:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        crossedAt:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
        erasedAt:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
      required:
      - colorId
      - crossedAt
      - erasedAt
      - position
      - text
    Operation:
      oneOf:
      - $ref: '#/components/schemas/NoteOperation'
      - $ref: '#/components/schemas/BoardOperation'
      - $ref: '#/components/schemas/TombstoneOperation'
      discriminator:
        propertyName: type
        mapping:
          note: '#/components/schemas/NoteOperation'
          board: '#/components/schemas/BoardOperation'
          tombstone: '#/components/schemas/TombstoneOperation'
    OperationsRequest:
      type: object
      properties:
        ops:
          type: array
          items:
            $ref: '#/components/schemas/Operation'
          maxItems: 200
      required:
      - ops
    OperationsResult:
      type: object
      properties:
        revision:
          type: integer
          description: The board's revision. It is not a cursor.
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - rejected
      - revision
    PatchedSettingsUpdate:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
          minLength: 1
        notifyAdded:
          type: boolean
        notifyChecked:
          type: boolean
        pushToken:
          type: string
          nullable: true
          description: Opaque device address for the push gateway. null clears it.
          maxLength: 4096
    Registration:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
          minLength: 1
    Rejection:
      type: object
      properties:
        index:
          type: integer
          description: Zero-based index in `ops`.
        code:
          enum:
          - invalid_operation
          - note_limit
          type: string
          x-spec-enum-id: 228dc65257a7949d
        detail:
          type: string
          description: Explanation for developers, not for display.
      required:
      - code
      - detail
      - index
    Settings:
      type: object
      properties:
        displayName:
          type: string
        notifyAdded:
          type: boolean
        notifyChecked:
          type: boolean
      required:
      - displayName
      - notifyAdded
      - notifyChecked
    ShareRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A new sharedBoardId, generated by the client.
        board:
          $ref: '#/components/schemas/BoardRecord'
      required:
      - board
      - id
    SharedNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 200
          minLength: 1
        colorId:
          type: string
          maxLength: 64
          minLength: 1
        position:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        crossedAt:
          type: string
          format: date-time
          nullable: true
        erasedAt:
          type: string
          format: date-time
          nullable: true
        versions:
          $ref: '#/components/schemas/NoteVersions'
        createdBy:
          type: string
          format: uuid
          description: Id of the member who first uploaded the note.
      required:
      - colorId
      - createdBy
      - crossedAt
      - erasedAt
      - id
      - position
      - text
      - versions
    Tombstone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        purgedVersion:
          type: string
          pattern: ^[0-9]{13}-[0-9a-f]{8}$
      required:
      - id
      - purgedVersion
    TombstoneOperation:
      type: object
      properties:
        type:
          enum:
          - tombstone
          type: string
          x-spec-enum-id: 8f39b6f49a036a12
        record:
          $ref: '#/components/schemas/Tombstone'
      required:
      - record
      - type
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
