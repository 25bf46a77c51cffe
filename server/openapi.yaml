openapi: 3.0.3
info:
  title: Hitotsu API
  version: 1.0.0
paths:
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
    Version:
      type: object
      properties:
        latest:
          type: string
          description: Newest released app version, such as 1.2.0.
      required:
      - latest
