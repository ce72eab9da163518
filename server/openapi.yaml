openapi: 3.0.3
info:
  title: Fernwell API
  version: 1.0.0
paths:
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
components:
  schemas:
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
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
    Catalogue:
      type: object
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
    Equipment:
      enum:
      - none
      - mat
      - dumbbells
      - band
      type: string
    Health:
      type: object
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
      properties:
        status:
          type: string
      required:
      - status
    Playback:
      type: object
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
    Session:
      type: object
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
      description: |-
        Exposes each field under its camelCase name, in requests, responses and the OpenAPI file.

        `validated_data` and the `validate_<field>` and `get_<field>` methods keep snake_case names.
        Keys inside a field's value, such as those of a DictField, are never changed.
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
