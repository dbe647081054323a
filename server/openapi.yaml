openapi: 3.1.0
info:
  title: Straight Time server
  version: '1'
  description: The sync relay and per diem file server. See docs/sync-protocol.md.
paths:
  /health:
    get:
      operationId: getHealth
      description: Answers 200 while the server can reach its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
components:
  schemas:
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
