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
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /keys:
    post:
      operationId: registerKey
      description: Registers a key. Answers 200 if it is registered already.
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KeyRegistration'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyStatus'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyStatus'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /keys/current:
    get:
      operationId: getKeyStatus
      description: Reports the devices and the storage use of the key.
      tags:
      - keys
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyStatus'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteKey
      description: Deletes the key's records, timers and media. The key cannot be
        used again.
      tags:
      - keys
      security:
      - syncKey: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}:
    get:
      operationId: getMedia
      description: Returns the uploaded bytes unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,128}\.(?:jpg|png|pdf)$
        required: true
      tags:
      - media
      security:
      - syncKey: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: putMedia
      description: Stores the raw body. The id's extension names its type. A repeat
        answers 200.
      parameters:
      - in: query
        name: collection
        schema:
          type: string
          pattern: ^(?:[A-Za-z][A-Za-z0-9_]{0,63})$
          minLength: 1
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,128}\.(?:jpg|png|pdf)$
        required: true
      - in: query
        name: recordId
        schema:
          type: string
          pattern: ^(?:[A-Za-z0-9:_-]{1,128})$
          minLength: 1
        required: true
      tags:
      - media
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
          image/png:
            schema:
              type: string
              format: binary
          application/pdf:
            schema:
              type: string
              format: binary
      security:
      - syncKey: []
      responses:
        '200':
          description: No response body
        '201':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/missing:
    post:
      operationId: findMissingMedia
      description: Returns those of the given ids that the server does not hold.
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaIdList'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaIdList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /per-diem:
    get:
      operationId: getPerDiemRates
      description: Returns the rate file that docs/per-diem-data.md describes.
      tags:
      - per-diem
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/pull:
    get:
      operationId: pullRecords
      description: Returns the next page of records changed after `since`, and the
        running timer.
      parameters:
      - in: query
        name: acknowledgement
        schema:
          type: string
          default: '0'
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
          minLength: 1
        description: The acknowledgement of the device's latest push; 0 before its
          first.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1000
      - in: query
        name: since
        schema:
          type: string
          default: '0'
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
          minLength: 1
        description: The device's cursor; 0 before its first pull.
      tags:
      - sync
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/push:
    post:
      operationId: pushRecords
      description: Merges whole records into the stored ones, field by field.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/records/{collection}/{id}:
    get:
      operationId: getRecord
      description: Returns one record or tombstone, without affecting any checkpoint.
      parameters:
      - in: path
        name: collection
        schema:
          type: string
          pattern: ^[A-Za-z][A-Za-z0-9_]{0,63}$
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9:_-]{1,128}$
        required: true
      tags:
      - sync
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncRecord'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /timer:
    put:
      operationId: putTimer
      description: Stops timers, then starts or edits one. Of two timers, the earlier
        start wins.
      tags:
      - timer
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimerRequest'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimerResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          enum:
          - invalid_request
          - clock_ahead
          - invalid_media
          - key_required
          - key_unknown
          - key_deleted
          - key_limit_reached
          - storage_limit_reached
          - not_found
          - method_not_allowed
          - checkpoint_unknown
          - media_conflict
          - too_large
          - unsupported_media_type
          - rate_limited
          - server_error
          - unavailable
          type: string
          x-spec-enum-id: ba1c2b1503d1d494
        message:
          type: string
          description: For developers. The app shows its own text.
        serverTime:
          type: integer
          description: Epoch milliseconds.
      required:
      - code
      - message
      - serverTime
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    KeyRegistration:
      type: object
      properties:
        key:
          type: string
          description: Random, with at least 128 bits of entropy.
          pattern: ^(?:[A-Za-z0-9_-]{32,128})$
      required:
      - key
    KeyStatus:
      type: object
      properties:
        deviceCount:
          type: integer
          description: The devices that have sent a push, also an empty one.
          readOnly: true
        recordCount:
          type: integer
          description: With tombstones.
          readOnly: true
        recordBytes:
          type: integer
        maxRecordBytes:
          type: integer
          readOnly: true
        mediaBytes:
          type: integer
        maxMediaBytes:
          type: integer
          readOnly: true
      required:
      - deviceCount
      - maxMediaBytes
      - maxRecordBytes
      - mediaBytes
      - recordBytes
      - recordCount
    MediaIdList:
      type: object
      properties:
        mediaIds:
          type: array
          items:
            type: string
            pattern: ^(?:[A-Za-z0-9_-]{1,128}\.(?:jpg|png|pdf))$
          maxItems: 1000
      required:
      - mediaIds
    PullResponse:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
        cursor:
          type: string
        remainingCount:
          type: integer
          description: An upper bound of the records after this page; 0 on the last
            page.
        timer:
          oneOf:
          - $ref: '#/components/schemas/SyncTimer'
          - type: 'null'
          description: The running timer.
        serverTime:
          type: integer
          description: Epoch milliseconds.
      required:
      - cursor
      - records
      - remainingCount
      - serverTime
      - timer
    PushRequest:
      type: object
      properties:
        deviceId:
          type: string
          pattern: ^(?:[A-Za-z0-9-]{1,36})$
        cursor:
          type: string
          description: The device's cursor; 0 before its first pull.
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
        acknowledgement:
          type: string
          description: The acknowledgement of the device's latest push; 0 before its
            first.
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
          description: At most 1000 whole records.
      required:
      - acknowledgement
      - cursor
      - deviceId
      - records
    PushResponse:
      type: object
      properties:
        cursor:
          type: string
          description: Equals acknowledgement if there is nothing to pull.
        acknowledgement:
          type: string
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
          description: Every other record was accepted.
        serverTime:
          type: integer
          description: Epoch milliseconds.
      required:
      - acknowledgement
      - cursor
      - rejections
      - serverTime
    Rejection:
      type: object
      properties:
        index:
          type: integer
          description: The index in the request's records.
        collection:
          type:
          - string
          - 'null'
        id:
          type:
          - string
          - 'null'
        code:
          enum:
          - stale
          - clock_ahead
          - too_large
          - invalid
          type: string
          x-spec-enum-id: 0d56e80a93e20624
        message:
          type: string
      required:
      - code
      - collection
      - id
      - index
      - message
    SyncRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^(?:[A-Za-z0-9:_-]{1,128})$
        fields:
          type: object
          additionalProperties: {}
        updatedAt:
          type: string
          description: The oldest field clock.
          pattern: ^(?:[0-9]{13}-[0-9]{5}-[A-Za-z0-9-]{1,36})$
        fieldUpdatedAt:
          type: object
          additionalProperties:
            type: string
            pattern: ^(?:[0-9]{13}-[0-9]{5}-[A-Za-z0-9-]{1,36})$
          description: The clocks newer than updatedAt.
        collection:
          type: string
          pattern: ^(?:[A-Za-z][A-Za-z0-9_]{0,63})$
        deletedAt:
          type:
          - string
          - 'null'
          pattern: ^(?:[0-9]{13}-[0-9]{5}-[A-Za-z0-9-]{1,36})$
      required:
      - collection
      - deletedAt
      - fieldUpdatedAt
      - fields
      - id
      - updatedAt
    SyncTimer:
      type: object
      description: Its fields include projectId, deviceId and start (epoch milliseconds).
      properties:
        id:
          type: string
          pattern: ^(?:[A-Za-z0-9:_-]{1,128})$
        fields:
          type: object
          additionalProperties: {}
        updatedAt:
          type: string
          description: The oldest field clock.
          pattern: ^(?:[0-9]{13}-[0-9]{5}-[A-Za-z0-9-]{1,36})$
        fieldUpdatedAt:
          type: object
          additionalProperties:
            type: string
            pattern: ^(?:[0-9]{13}-[0-9]{5}-[A-Za-z0-9-]{1,36})$
          description: The clocks newer than updatedAt.
      required:
      - fieldUpdatedAt
      - fields
      - id
      - updatedAt
    TimerRequest:
      type: object
      properties:
        deviceId:
          type: string
          pattern: ^(?:[A-Za-z0-9-]{1,36})$
        cursor:
          type: string
          description: The device's cursor; 0 before its first pull.
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
        acknowledgement:
          type: string
          description: The acknowledgement of the device's latest push; 0 before its
            first.
          pattern: ^(?:0|[1-9][0-9]{0,17}\.[0-9a-f]{16})$
        stoppedTimerIds:
          type: array
          items:
            type: string
            pattern: ^(?:[A-Za-z0-9:_-]{1,128})$
          description: Applied before timer.
          maxItems: 1000
        timer:
          oneOf:
          - $ref: '#/components/schemas/SyncTimer'
          - type: 'null'
          description: The device's running timer. Null stops nothing.
      required:
      - acknowledgement
      - cursor
      - deviceId
      - stoppedTimerIds
      - timer
    TimerResponse:
      type: object
      properties:
        timer:
          oneOf:
          - $ref: '#/components/schemas/SyncTimer'
          - type: 'null'
          description: The running timer after this request.
        submittedStatus:
          enum:
          - running
          - stopped
          - superseded
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 975d89c5713bd462
          description: The status of the request's timer.
        serverTime:
          type: integer
          description: Epoch milliseconds.
      required:
      - serverTime
      - submittedStatus
      - timer
  securitySchemes:
    syncKey:
      type: http
      scheme: bearer
