openapi: 3.0.3
info:
  title: Fernwell API
  version: 1.0.0
paths:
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
components:
  schemas:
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
