openapi: 3.0.3
info:
  title: Fernwell API
  version: 1.0.0
paths:
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a six-digit code. The reply is the same whether or not the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the new password, signs every other phone out and signs this
        one in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: 'Safe to repeat: a refresh token stays valid until its successor
        is used.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/signin:
    post:
      operationId: signIn
      description: A view for anyone. It ignores the Authorization header, so a stale
        token causes no 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/signout:
    post:
      operationId: signOut
      description: A view for anyone. It ignores the Authorization header, so a stale
        token causes no 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/signup:
    post:
      operationId: signUp
      description: A view for anyone. It ignores the Authorization header, so a stale
        token causes no 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /billing/entitlement:
    get:
      operationId: getEntitlement
      tags:
      - billing
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /billing/events:
    post:
      operationId: recordBillingEvent
      description: Applies a store's notification. A repeated or older event changes
        nothing.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingEventRequest'
        required: true
      security:
      - billingEventsSecret: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /billing/offer:
    get:
      operationId: getOffer
      description: A view for anyone. It ignores the Authorization header, so a stale
        token causes no 401.
      tags:
      - billing
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Offer'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /billing/trial:
    post:
      operationId: startTrial
      description: Starts the trial. Safe to repeat while she has access; 409 once
        it has expired.
      tags:
      - billing
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /catalogue:
    get:
      operationId: getCatalogue
      description: Every session but drafts, newest first, and the published programs.
      tags:
      - catalogue
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalogue'
          description: ''
        '304':
          description: If-None-Match has the current ETag.
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /comments/{id}:
    delete:
      operationId: deleteComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /comments/{id}/hide:
    post:
      operationId: hideComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /comments/{id}/report:
    post:
      operationId: reportComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 while PostgreSQL is reachable. The API serves requests
        without Redis.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
  /me/export:
    get:
      operationId: exportMyData
      description: Streams everything that the user has stored, photos included, as
        a ZIP archive.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /photos:
    get:
      operationId: listPhotos
      description: Lists the user's photos, latest date first.
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createPhoto
      description: Stores a photo. A repeated id gets 200, and the id of a deleted
        photo gets 410.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /photos/{id}:
    delete:
      operationId: deletePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /photos/{id}/image:
    get:
      operationId: getPhotoImage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - list
          type: string
          default: full
          minLength: 1
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /sessions/{id}/comments:
    get:
      operationId: listComments
      description: Returns the newest 30 comments, oldest first, without those of
        blocked authors.
      parameters:
      - in: query
        name: before
        schema:
          type: string
        description: The previous `olderCursor`.
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - sessions
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createComment
      description: Posts a comment. A repeated `id` gets 200 and the comment that
        it created.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /sessions/{session_id}:
    get:
      operationId: getSession
      description: A view for anyone. It ignores the Authorization header, so a stale
        token causes no 401.
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
        required: true
      tags:
      - sessions
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /sessions/{session_id}/playback:
    get:
      operationId: getPlayback
      description: A signed HLS URL of a published session. Answers 403 without an
        entitlement.
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
        required: true
      tags:
      - sessions
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Playback'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /sync:
    post:
      operationId: syncRecords
      description: Stores up to 500 changes and returns the next page of records after
        `cursor`.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /user-blocks:
    get:
      operationId: listUserBlocks
      tags:
      - user-blocks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UserBlock'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createUserBlock
      tags:
      - user-blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserBlockRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserBlock'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserBlock'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /user-blocks/{userId}:
    delete:
      operationId: deleteUserBlock
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - user-blocks
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
components:
  schemas:
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          maxLength: 128
        deleteComments:
          type: boolean
      required:
      - password
    Activity:
      enum:
      - cardio
      - strength
      - pilates
      - yoga
      - barre
      - stretching
      - running
      - relaxation
      - kids_dance
      - kids_yoga
      - kids_fitness
      - functional
      type: string
    ApiErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Audience:
      enum:
      - mothers
      - fathers
      - children
      type: string
    AuthResponse:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - accessToken
      - entitlement
      - refreshToken
      - user
    BillingEventRequest:
      type: object
      properties:
        eventId:
          type: string
          maxLength: 200
        userId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/BillingEventType'
        occurredAt:
          type: string
          format: date-time
        periodEndsAt:
          type: string
          format: date-time
          nullable: true
      required:
      - eventId
      - occurredAt
      - type
      - userId
    BillingEventType:
      enum:
      - purchased
      - renewed
      - billing_issue
      - cancelled
      - expired
      type: string
    BillingPeriod:
      enum:
      - month
      type: string
    Catalogue:
      type: object
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        programs:
          type: array
          items:
            $ref: '#/components/schemas/Program'
      required:
      - programs
      - sessions
    Chapter:
      type: object
      properties:
        startSec:
          type: integer
        exerciseName:
          type: string
        cue:
          type: string
      required:
      - cue
      - exerciseName
      - startSec
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
        isCoach:
          type: boolean
        text:
          type: string
          readOnly: true
        status:
          $ref: '#/components/schemas/CommentStatus'
        createdAt:
          type: string
          format: date-time
        isReportedByMe:
          type: boolean
      required:
      - authorId
      - authorName
      - createdAt
      - id
      - isCoach
      - isReportedByMe
      - sessionId
      - status
      - text
    CommentPage:
      type: object
      properties:
        comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        olderCursor:
          type: string
          nullable: true
        commentCount:
          type: integer
      required:
      - commentCount
      - comments
      - olderCursor
    CommentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 1000
      required:
      - text
    CommentStatus:
      enum:
      - visible
      - hidden
      - deleted
      type: string
    DeliveryType:
      enum:
      - vaginal
      - caesarean
      type: string
    Enrollment:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
        startedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/EnrollmentStatus'
      required:
      - deletedAt
      - id
      - startedAt
      - status
      - updatedAt
    EnrollmentStatus:
      enum:
      - active
      - completed
      - left
      type: string
    Entitlement:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
        periodEndsAt:
          type: string
          format: date-time
          nullable: true
        accessEndsAt:
          type: string
          format: date-time
          nullable: true
        isCancelled:
          type: boolean
        isTrialAvailable:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - accessEndsAt
      - isCancelled
      - isTrialAvailable
      - periodEndsAt
      - status
      - trialEndsAt
      - updatedAt
    EntitlementStatus:
      enum:
      - none
      - trial
      - active
      - grace
      - expired
      type: string
    Equipment:
      enum:
      - none
      - mat
      - dumbbells
      - band
      type: string
    Favourite:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - deletedAt
      - id
      - updatedAt
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Measurement:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        weightKg:
          type: number
          format: double
          maximum: 300
          minimum: 20
          nullable: true
        waistCm:
          type: number
          format: double
          maximum: 250
          minimum: 20
          nullable: true
        hipsCm:
          type: number
          format: double
          maximum: 250
          minimum: 20
          nullable: true
        chestCm:
          type: number
          format: double
          maximum: 250
          minimum: 20
          nullable: true
        thighCm:
          type: number
          format: double
          maximum: 250
          minimum: 20
          nullable: true
        armCm:
          type: number
          format: double
          maximum: 250
          minimum: 20
          nullable: true
      required:
      - armCm
      - chestCm
      - date
      - deletedAt
      - hipsCm
      - id
      - thighCm
      - updatedAt
      - waistCm
      - weightKg
    Offer:
      type: object
      properties:
        price:
          type: number
          format: double
        currency:
          type: string
        period:
          $ref: '#/components/schemas/BillingPeriod'
        trialDays:
          type: integer
        supportEmail:
          type: string
          format: email
        termsUrl:
          type: string
          format: uri
        privacyUrl:
          type: string
          format: uri
      required:
      - currency
      - period
      - price
      - privacyUrl
      - supportEmail
      - termsUrl
      - trialDays
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
        password:
          type: string
          maxLength: 128
          minLength: 8
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        pose:
          $ref: '#/components/schemas/Pose'
        imageUrl:
          type: string
          readOnly: true
        listImageUrl:
          type: string
          readOnly: true
        width:
          type: integer
        height:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - date
      - height
      - id
      - imageUrl
      - listImageUrl
      - pose
      - width
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        pose:
          $ref: '#/components/schemas/Pose'
        image:
          type: string
          format: binary
      required:
      - date
      - id
      - image
      - pose
    PlanStatus:
      enum:
      - planned
      - done
      type: string
    PlannedSession:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
          format: uuid
        sessionId:
          type: string
        programId:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
        reminderMin:
          $ref: '#/components/schemas/ReminderMinutes'
        status:
          $ref: '#/components/schemas/PlanStatus'
      required:
      - at
      - deletedAt
      - id
      - programId
      - reminderMin
      - sessionId
      - status
      - updatedAt
    Playback:
      type: object
      properties:
        videoUrl:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - videoUrl
    Pose:
      enum:
      - front
      - side
      - back
      type: string
    Profile:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 30
          minLength: 2
        level:
          $ref: '#/components/schemas/UserLevel'
        weightKg:
          type: number
          format: double
          maximum: 300
          minimum: 20
          nullable: true
        units:
          $ref: '#/components/schemas/Units'
        preferredAudience:
          $ref: '#/components/schemas/Audience'
        hideBodyMetrics:
          type: boolean
      required:
      - deletedAt
      - displayName
      - hideBodyMetrics
      - id
      - level
      - preferredAudience
      - units
      - updatedAt
      - weightKg
    Program:
      type: object
      description: Expects `entries` to be prefetched with the published sessions
        only.
      properties:
        id:
          type: string
        title:
          type: string
        description:
          type: string
        audience:
          $ref: '#/components/schemas/Audience'
        level:
          $ref: '#/components/schemas/SessionLevel'
        thumbUrl:
          type: string
          readOnly: true
        listThumbUrl:
          type: string
          readOnly: true
        kind:
          $ref: '#/components/schemas/ProgramKind'
        schedule:
          $ref: '#/components/schemas/ProgramSchedule'
        isWeightLoss:
          type: boolean
        weeks:
          type: integer
          nullable: true
          readOnly: true
        sessionIds:
          type: array
          items:
            type: string
          readOnly: true
        weekIndex:
          type: object
          additionalProperties:
            type: integer
          readOnly: true
      required:
      - audience
      - description
      - id
      - isWeightLoss
      - kind
      - level
      - listThumbUrl
      - schedule
      - sessionIds
      - thumbUrl
      - title
      - weekIndex
      - weeks
    ProgramKind:
      enum:
      - weeks
      - sessions
      type: string
    ProgramSchedule:
      enum:
      - self_paced
      - pregnancy
      - postpartum
      type: string
    RecordType:
      enum:
      - workoutLogs
      - favourites
      - sessionNotes
      - enrollments
      - plannedSessions
      - measurements
      - profiles
      - stages
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2000
      required:
      - refreshToken
    RejectedRecord:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - fieldErrors
      - id
      - recordType
    ReminderMinutes:
      enum:
      - 0
      - 15
      - 60
      type: integer
    Role:
      enum:
      - member
      - coach
      type: string
    Session:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        description:
          type: string
        audience:
          $ref: '#/components/schemas/Audience'
        level:
          $ref: '#/components/schemas/SessionLevel'
        thumbUrl:
          type: string
          readOnly: true
        listThumbUrl:
          type: string
          readOnly: true
        coachName:
          type: string
        coachQualifications:
          type: string
        activity:
          $ref: '#/components/schemas/Activity'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
        met:
          type: number
          format: double
        isLowImpact:
          type: boolean
        isRecovery:
          type: boolean
        published:
          type: boolean
        durationSec:
          type: integer
      required:
      - activity
      - audience
      - coachName
      - coachQualifications
      - description
      - durationSec
      - equipment
      - id
      - isLowImpact
      - isRecovery
      - level
      - listThumbUrl
      - met
      - published
      - thumbUrl
      - title
    SessionDetail:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        description:
          type: string
        audience:
          $ref: '#/components/schemas/Audience'
        level:
          $ref: '#/components/schemas/SessionLevel'
        thumbUrl:
          type: string
          readOnly: true
        listThumbUrl:
          type: string
          readOnly: true
        coachName:
          type: string
        coachQualifications:
          type: string
        activity:
          $ref: '#/components/schemas/Activity'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
        met:
          type: number
          format: double
        isLowImpact:
          type: boolean
        isRecovery:
          type: boolean
        published:
          type: boolean
        durationSec:
          type: integer
        chapters:
          type: array
          items:
            $ref: '#/components/schemas/Chapter'
        commentCount:
          type: integer
          readOnly: true
      required:
      - activity
      - audience
      - chapters
      - coachName
      - coachQualifications
      - commentCount
      - description
      - durationSec
      - equipment
      - id
      - isLowImpact
      - isRecovery
      - level
      - listThumbUrl
      - met
      - published
      - thumbUrl
      - title
    SessionLevel:
      enum:
      - pregnancy
      - postpartum
      - beginner
      - intermediate
      - advanced
      type: string
    SessionNote:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
        text:
          type: string
          maxLength: 500
      required:
      - deletedAt
      - id
      - text
      - updatedAt
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
          minLength: 8
        stage:
          $ref: '#/components/schemas/StageName'
        dueDate:
          type: string
          format: date
          nullable: true
        birthDate:
          type: string
          format: date
          nullable: true
        deliveryType:
          allOf:
          - $ref: '#/components/schemas/DeliveryType'
          nullable: true
        level:
          $ref: '#/components/schemas/UserLevel'
        preferredAudience:
          $ref: '#/components/schemas/Audience'
        displayName:
          oneOf:
          - type: string
            maxLength: 30
            minLength: 2
          - type: string
            maxLength: 0
        healthDataConsent:
          type: boolean
      required:
      - email
      - healthDataConsent
      - password
      - stage
    Stage:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
          format: uuid
        stage:
          $ref: '#/components/schemas/StageName'
        dueDate:
          type: string
          format: date
          nullable: true
        birthDate:
          type: string
          format: date
          nullable: true
        deliveryType:
          allOf:
          - $ref: '#/components/schemas/DeliveryType'
          nullable: true
        medicalClearanceDate:
          type: string
          format: date
          nullable: true
        pregnancyEndedDate:
          type: string
          format: date
          nullable: true
      required:
      - birthDate
      - deletedAt
      - deliveryType
      - dueDate
      - id
      - medicalClearanceDate
      - pregnancyEndedDate
      - stage
      - updatedAt
    StageName:
      enum:
      - pregnant
      - postpartum
      - general
      type: string
    SyncChanges:
      type: object
      properties:
        workoutLogs:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/WorkoutLog'
            - $ref: '#/components/schemas/Tombstone'
        favourites:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/Favourite'
            - $ref: '#/components/schemas/Tombstone'
        sessionNotes:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/SessionNote'
            - $ref: '#/components/schemas/Tombstone'
        enrollments:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/Enrollment'
            - $ref: '#/components/schemas/Tombstone'
        plannedSessions:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/PlannedSession'
            - $ref: '#/components/schemas/Tombstone'
        measurements:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/Measurement'
            - $ref: '#/components/schemas/Tombstone'
        profiles:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/Profile'
            - $ref: '#/components/schemas/Tombstone'
        stages:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/Stage'
            - $ref: '#/components/schemas/Tombstone'
    SyncRequest:
      type: object
      properties:
        cursor:
          type: integer
          minimum: 0
        changes:
          $ref: '#/components/schemas/SyncChanges'
        syncEpoch:
          type: string
          nullable: true
      required:
      - changes
      - cursor
    SyncResponse:
      type: object
      properties:
        cursor:
          type: integer
        syncEpoch:
          type: string
        hasMore:
          type: boolean
        changes:
          $ref: '#/components/schemas/SyncChanges'
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - changes
      - cursor
      - hasMore
      - rejectedRecords
      - syncEpoch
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
        id:
          type: string
          maxLength: 36
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - id
      - updatedAt
    Units:
      enum:
      - metric
      - imperial
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/Role'
        createdAt:
          type: string
          format: date-time
        profile:
          $ref: '#/components/schemas/Profile'
        stage:
          $ref: '#/components/schemas/Stage'
      required:
      - createdAt
      - email
      - id
      - profile
      - role
      - stage
    UserBlock:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - userId
    UserBlockRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    UserLevel:
      enum:
      - beginner
      - intermediate
      - advanced
      type: string
    WorkoutLog:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          nullable: true
          allOf:
          - nullable: true
            enum:
            - null
        id:
          type: string
          format: uuid
        sessionId:
          type: string
        programId:
          type: string
          nullable: true
        startedAt:
          type: string
          format: date-time
        activeSec:
          type: integer
          maximum: 86400
          minimum: 60
        isCompleted:
          type: boolean
        feeling:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        loadsKg:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        note:
          type: string
          maxLength: 500
        rework:
          type: string
          maxLength: 200
        calories:
          type: integer
          maximum: 200000
          minimum: 0
        isCaloriesEstimated:
          type: boolean
      required:
      - activeSec
      - calories
      - deletedAt
      - feeling
      - id
      - isCaloriesEstimated
      - isCompleted
      - loadsKg
      - note
      - programId
      - rework
      - sessionId
      - startedAt
      - updatedAt
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    billingEventsSecret:
      type: http
      scheme: bearer
