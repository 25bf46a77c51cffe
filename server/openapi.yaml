openapi: 3.0.3
info:
  title: Hitotsu API
  version: 1.0.0
paths:
  /sort:
    post:
      operationId: sortItems
      description: Predict a bucket and a type for each item, using one call of the
        daily quota.
      tags:
      - sort
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SortRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SortResponse'
          description: The items were classified.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is malformed or a field is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The content type is not application/json.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the quota resets at 00:00 Asia/Tokyo.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The install reached its daily call limit.
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The server failed. The call may have counted.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
  /version:
    get:
      operationId: getVersion
      description: Return the newest released app version.
      tags:
      - version
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Version'
          description: ''
components:
  schemas:
    BucketEnum:
      enum:
      - today
      - tomorrow
      - later
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier, such as quota_exceeded.
        detail:
          type: string
          description: Explanation for developers. Never has task text.
      required:
      - code
      - detail
    SortRequest:
      type: object
      properties:
        installId:
          type: string
          format: uuid
          description: Random id that counts quota. It is not authentication.
        items:
          type: array
          items:
            type: string
            minLength: 1
          description: One text per task, date words included. At most 3000 code points
            in total, after trimming whitespace.
          maxItems: 10
          minItems: 1
      required:
      - installId
      - items
    SortResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SortResult'
          description: One result per item, in request order.
      required:
      - results
    SortResult:
      type: object
      properties:
        index:
          type: integer
          maximum: 9
          minimum: 0
          description: Index in the request's items.
        bucket:
          $ref: '#/components/schemas/BucketEnum'
        typeName:
          $ref: '#/components/schemas/TypeNameEnum'
      required:
      - bucket
      - index
      - typeName
    TypeNameEnum:
      enum:
      - Chores
      - Work
      - Contact
      - Errands
      - Other
      type: string
    Version:
      type: object
      properties:
        latest:
          type: string
          description: Newest released app version, such as 1.2.0.
      required:
      - latest
