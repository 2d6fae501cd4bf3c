openapi: 3.0.3
info:
  title: Sheaf API
  version: 0.1.0
  description: Accounts, record replication, media, market data and web sources for the Sheaf app.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report whether the server can reach PostgreSQL
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Create an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Create a session with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a single-use sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: The same response whether or not the address has an account.
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Create a session with an emailed code, and optionally reset the password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    put:
      operationId: changePassword
      tags: [auth]
      summary: Change the password and revoke the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions:
    get:
      operationId: listSessions
      tags: [auth]
      summary: List the active sessions
      responses:
        '200':
          description: Sessions, most recently used first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/{id}:
    delete:
      operationId: revokeSession
      tags: [auth]
      summary: Revoke a session
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /auth/account/deletion:
    post:
      operationId: deleteAccount
      tags: [auth]
      summary: Delete the account with its records, revisions and media
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }
  /queue/replay:
    post:
      operationId: replayQueue
      tags: [replication]
      summary: Apply queued actions in order
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplayRequest' }
      responses:
        '200':
          description: One result for each action, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplayResult' }
        default: { $ref: '#/components/responses/Error' }
  /changes:
    get:
      operationId: listChanges
      tags: [replication]
      summary: Read the change feed after a cursor
      parameters:
        - { name: since, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 1000 } }
      responses:
        '200':
          description: Changes in sequence order. An unknown cursor gets 409 `cursor_unknown`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeFeed' }
        default: { $ref: '#/components/responses/Error' }
  /changes/stream:
    get:
      operationId: streamChanges
      tags: [replication]
      summary: Open a WebSocket that pushes new changes
      responses:
        '101':
          description: >-
            A message follows each change that another session makes. A client that cannot set the Authorization
            header offers the subprotocols `sheaf.v1` and `bearer.<token>`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StreamMessage' }
        default: { $ref: '#/components/responses/Error' }
  /pages:
    get:
      operationId: listPages
      tags: [replication]
      summary: List the pages that are not in the trash
      responses:
        '200':
          description: The pages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PageList' }
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}:
    put:
      operationId: putPage
      tags: [replication]
      summary: Merge one page
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Page' }
      responses:
        '200':
          description: The stored page after the merge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Page' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: purgePage
      tags: [replication]
      summary: Erase a trashed page and its descendants now
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The page is purged. A page outside the trash gets 409 `page_not_trashed`.
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}/revisions:
    get:
      operationId: listRevisions
      tags: [replication]
      summary: List earlier versions of a page's blocks
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: before, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
      responses:
        '200':
          description: Revisions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionList' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    put:
      operationId: putBlock
      tags: [replication]
      summary: Merge one block
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Block' }
      responses:
        '200':
          description: The stored block after the merge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Store a file of at most 200 MB. Repeating an id changes nothing
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '200':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredMedia' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Read a file of this account. Supports Range
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested byte range.
        default: { $ref: '#/components/responses/Error' }
  /web/capabilities:
    get:
      operationId: getWebCapabilities
      tags: [web]
      summary: Report whether the operator configured a search engine
      responses:
        '200':
          description: The capabilities.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebCapabilities' }
        default: { $ref: '#/components/responses/Error' }
  /web/search:
    get:
      operationId: searchWeb
      tags: [web]
      summary: Search through the configured engine
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 500 } }
      responses:
        '200':
          description: Results in rank order. Without an engine, 409 `web_search_not_configured`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebSearchResultList' }
        default: { $ref: '#/components/responses/Error' }
  /web/article:
    get:
      operationId: getWebArticle
      tags: [web]
      summary: Return a public page's readable text
      parameters:
        - { name: url, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 4096 } }
      responses:
        '200':
          description: The article.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebArticle' }
        default: { $ref: '#/components/responses/Error' }
  /market/sources:
    get:
      operationId: getMarketSources
      tags: [market]
      summary: Describe the configured market sources
      responses:
        '200':
          description: Without a sources file, the other GET routes under /market answer 409 `market_not_configured`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarketSources' }
        default: { $ref: '#/components/responses/Error' }
  /market/symbols:
    get:
      operationId: searchSymbols
      tags: [market]
      summary: Search securities by symbol or name
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
      responses:
        '200':
          description: At most 25 securities, best match first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SecurityList' }
        default: { $ref: '#/components/responses/Error' }
  /market/quote:
    get:
      operationId: getQuote
      tags: [market]
      summary: Return the latest price
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: The quote. An unknown symbol is 404 `symbol_not_found` on every market route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /market/history:
    get:
      operationId: getPriceHistory
      tags: [market]
      summary: Return five years of closing prices
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: Prices, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceHistory' }
        default: { $ref: '#/components/responses/Error' }
  /market/news:
    get:
      operationId: getNews
      tags: [market]
      summary: Return the news about a security from every feed
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: Deduplicated items, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsList' }
        default: { $ref: '#/components/responses/Error' }
  /market/sentiment:
    get:
      operationId: getSentiment
      tags: [market]
      summary: Return the daily news sentiment of the last 30 days
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: One entry for each UTC day, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SentimentTrend' }
        default: { $ref: '#/components/responses/Error' }
  /market/statements:
    get:
      operationId: getStatements
      tags: [market]
      summary: Return the income, balance and cash-flow statements
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
        - { name: period, in: query, description: The default is annual., schema: { $ref: '#/components/schemas/StatementFrequency' } }
      responses:
        '200':
          description: The statements that the company reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementSet' }
        default: { $ref: '#/components/responses/Error' }
  /market/ratings:
    get:
      operationId: getRatings
      tags: [market]
      summary: Return the analyst consensus and price targets
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: The latest rating of each firm within a year.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatingSummary' }
        default: { $ref: '#/components/responses/Error' }
  /market/filings:
    get:
      operationId: getFilings
      tags: [market]
      summary: List the 10-K, 10-Q and 8-K filings
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: Filings and their amendments, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilingList' }
        default: { $ref: '#/components/responses/Error' }
  /market/filings/{accessionNumber}/sections:
    get:
      operationId: getFilingSections
      tags: [market]
      summary: Return the text of a filing by part and item
      parameters:
        - { name: accessionNumber, in: path, required: true, schema: { type: string, maxLength: 20 } }
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: The sections in document order, then the exhibits of an 8-K.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilingDocument' }
        default: { $ref: '#/components/responses/Error' }
  /market/calls:
    get:
      operationId: getEarningsCalls
      tags: [market]
      summary: List the earnings calls
      parameters:
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: Calls, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EarningsCallList' }
        default: { $ref: '#/components/responses/Error' }
  /market/calls/{callId}:
    get:
      operationId: getCallTranscript
      tags: [market]
      summary: Return the transcript of an earnings call
      parameters:
        - { name: callId, in: path, required: true, schema: { type: string, maxLength: 64 } }
        - $ref: '#/components/parameters/MarketSymbol'
        - $ref: '#/components/parameters/MarketAssetClass'
      responses:
        '200':
          description: The transcript by speaker.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallTranscript' }
        default: { $ref: '#/components/responses/Error' }
  /market/transcripts/split:
    post:
      operationId: splitTranscript
      tags: [market]
      summary: Split a transcript into presentation and Q&A without storing it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranscriptText' }
      responses:
        '200':
          description: The transcript by speaker.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transcript' }
        default: { $ref: '#/components/responses/Error' }
  /market/topic-feed:
    get:
      operationId: getTopicFeed
      tags: [market]
      summary: Return the items that match any of the keywords
      parameters:
        - name: keyword
          in: query
          required: true
          schema: { type: array, minItems: 1, maxItems: 10, items: { type: string, minLength: 1, maxLength: 80 } }
        - name: source
          in: query
          description: Feed ids. The default is every feed that supports topics.
          schema: { type: array, maxItems: 200, items: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: Deduplicated items, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsList' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    MarketSymbol: { name: symbol, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 40 } }
    MarketAssetClass:
      name: assetClass
      in: query
      description: Without it, the symbol CSV wins over the EDGAR list, and then stock, etf, crypto, index in that order.
      schema: { $ref: '#/components/schemas/AssetClass' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        field: { type: string, description: The request field that is invalid. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    # Accounts
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1024 }
        deviceName: { type: string, maxLength: 200 }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    SignInCodeVerification:
      type: object
      description: >-
        `newPassword` replaces the password and revokes earlier sessions. On an unverified address it is required: a
        correct code without it gets 409 `new_password_required` and stays valid.
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        newPassword: { type: string, maxLength: 1024 }
        deviceName: { type: string, maxLength: 200 }
    PasswordChange:
      type: object
      description: A wrong `currentPassword` gets 403 `password_incorrect`.
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1024 }
        newPassword: { type: string, maxLength: 1024 }
    AccountDeletion:
      type: object
      description: A wrong `password` gets 403 `password_incorrect`.
      required: [password]
      properties:
        password: { type: string, maxLength: 1024 }
    User:
      type: object
      required: [id, email, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
    AuthResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Session:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    SessionList:
      type: object
      required: [sessions]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }

    # Synced records. The schema of an entity is its name with a capital first letter.
    BlockType:
      type: string
      enum: [text, h1, h2, h3, bullet, numbered, todo, quote, code, math, schedule, table, divider, image, audio, video, aiSummary, callout, toggle, pdf, embed]
    MediaKind:
      type: string
      enum: [image, audio, video, pdf]
    AssetClass:
      type: string
      enum: [stock, etf, crypto, index]
    Settings:
      type: object
      description: One record for each account.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, theme, mascot]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        theme: { type: string, enum: [modern, journal, academic, typewriter, friendly, legible] }
        mascot: { $ref: '#/components/schemas/Mascot' }
    Mascot:
      type: object
      additionalProperties: false
      required: [species, palette]
      properties:
        species: { type: string, enum: [owl, cat, shiba, orca, redpanda] }
        palette: { type: string, maxLength: 40 }
    Page:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, parentId, title, tags, isDatabase, isSample]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        ownerId: { type: string, x-ignored: true, description: Ignored. The session determines the owner. }
        parentId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        tags: { type: array, items: { type: string } }
        isDatabase: { type: boolean }
        isSample: { type: boolean }
        icon: { type: string, nullable: true, default: null }
        order: { type: number, format: double, default: 0 }
        isPinned: { type: boolean, default: false }
        createdAt: { type: string, format: date-time, nullable: true, default: null }
        aliases: { type: array, items: { type: string }, default: [], description: Other titles that links and search match. }
    Block:
      type: object
      description: "`content` is at most 256 KB of JSON. A text block's content is `{text}` plus optional keys."
      additionalProperties: false
      required: [id, updatedAt, deletedAt, pageId, order, type, content, checked, mediaId]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        pageId: { type: string, format: uuid }
        order: { type: number, format: double }
        type: { $ref: '#/components/schemas/BlockType' }
        content: { type: object, additionalProperties: true }
        checked: { type: boolean, nullable: true }
        mediaId: { type: string, format: uuid, nullable: true }
        indentLevel: { type: integer, default: 0, minimum: 0, maximum: 64 }
        dueDate: { type: string, format: date, nullable: true, default: null }
        contentVersion: { type: string, format: uuid, nullable: true, default: null }
    BlockConflict:
      type: object
      description: The content that lost a conflict. A device deletes the record when the user resolves it.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, pageId, blockId, type, content, mediaId, editedAt]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        pageId: { type: string, format: uuid }
        blockId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/BlockType' }
        content: { type: object, additionalProperties: true }
        mediaId: { type: string, format: uuid, nullable: true }
        editedAt: { type: string, format: date-time }
    Footnote:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, blockId, text, sourceUrl]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        blockId: { type: string, format: uuid }
        text: { type: string }
        sourceUrl: { type: string, nullable: true }
        pageId: { type: string, format: uuid, nullable: true, default: null }
    Media:
      type: object
      description: Metadata of a file. The bytes travel through `/media`.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, kind, storageKey, bytes, mime]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        ownerId: { type: string, x-ignored: true, description: Ignored. The session determines the owner. }
        kind: { $ref: '#/components/schemas/MediaKind' }
        storageKey: { type: string }
        bytes: { type: integer, format: int64, minimum: 0 }
        mime: { type: string }
        fileName: { type: string, default: '' }
        pageId: { type: string, format: uuid, nullable: true, default: null, description: The page that the file was added to. }
    Property:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, databaseId, name, type]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        databaseId: { type: string, format: uuid }
        name: { type: string }
        type: { type: string, enum: [text, number, select, multiSelect, date, checkbox, url] }
        order: { type: number, format: double, default: 0 }
        options: { type: array, items: { type: string }, x-ignored: true, description: Ignored. Each option is a PropertyOption record. }
    PropertyOption:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, propertyId, name]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        propertyId: { type: string, format: uuid }
        databaseId: { type: string, format: uuid, nullable: true, default: null }
        name: { type: string }
        color: { type: string, default: neutral }
        order: { type: number, format: double, default: 0 }
    RowValue:
      type: object
      description: A select value is an option id, and a multi-select value is a list of option ids.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, rowPageId, propertyId, value]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        rowPageId: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        value: { $ref: '#/components/schemas/CellValue' }
        valueType: { type: string, nullable: true, default: null, description: The property type that `value` was written for. }
    CellValue:
      nullable: true
      oneOf:
        - { type: string }
        - { type: number, format: double }
        - { type: boolean }
        - { type: array, items: { type: string } }
    View:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, databaseId, kind, filters, sorts, groupBy, datePropertyId]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        databaseId: { type: string, format: uuid }
        kind: { type: string, enum: [table, board, calendar] }
        filters: { type: array, items: { $ref: '#/components/schemas/ViewFilter' } }
        sorts: { type: array, items: { $ref: '#/components/schemas/ViewSort' }, maxItems: 3 }
        groupBy: { type: string, format: uuid, nullable: true }
        datePropertyId: { type: string, format: uuid, nullable: true }
        name: { type: string, default: '' }
        order: { type: number, format: double, default: 0 }
        hiddenPropertyIds: { type: array, items: { type: string, format: uuid }, default: [] }
        aggregates: { type: array, items: { $ref: '#/components/schemas/ViewAggregate' }, default: [] }
    ViewFilter:
      type: object
      description: "`propertyId` is a property id or `title`."
      additionalProperties: false
      required: [propertyId, op, value]
      properties:
        propertyId: { type: string }
        op: { type: string }
        value: { $ref: '#/components/schemas/CellValue' }
    ViewSort:
      type: object
      description: "`propertyId` is a property id or `title`."
      additionalProperties: false
      required: [propertyId, dir]
      properties:
        propertyId: { type: string }
        dir: { type: string, enum: [asc, desc] }
    ViewAggregate:
      type: object
      additionalProperties: false
      required: [propertyId, operation]
      properties:
        propertyId: { type: string }
        operation: { type: string, enum: [count, sum, average] }
    Job:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, type, status, progress, resultPageId, error]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        ownerId: { type: string, x-ignored: true, description: Ignored. The session determines the owner. }
        type: { type: string, enum: [writing, filing, earnings, research, summary, podcast, synthesis, transcription, translation] }
        status: { type: string, enum: [queued, waiting, running, done, failed, cancelled] }
        progress: { type: number, format: double, minimum: 0, maximum: 100 }
        resultPageId: { type: string, format: uuid, nullable: true }
        error: { type: string, nullable: true }
        errorCode: { type: string, nullable: true, default: null }
        deviceId: { type: string, nullable: true, default: null }
        inputParameters: { type: object, additionalProperties: true, default: {} }
        title: { type: string, default: '' }
        stepLabel: { type: string, nullable: true, default: null }
        overnight: { type: boolean, default: false }
        createdAt: { type: string, format: date-time, nullable: true, default: null }
        pageId: { type: string, format: uuid, nullable: true, default: null, description: The page whose purge also erases this job. }
    JobCheckpoint:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, jobId, stepKey, output]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        jobId: { type: string, format: uuid }
        stepKey: { type: string }
        label: { type: string, default: '' }
        order: { type: number, format: double, default: 0 }
        output: { nullable: true }
        pageId: { type: string, format: uuid, nullable: true, default: null, description: The `pageId` of the job. }
    WritingProject:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, brief, mode, stage, overnight, outline, chapterPageIds]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        brief: { type: string }
        mode: { type: string, enum: [quick, balanced, thorough] }
        stage: { type: string, enum: [brief, outline, drafting, editing, done] }
        overnight: { type: boolean }
        outline: { nullable: true }
        chapterPageIds: { type: array, items: { type: string, format: uuid } }
        pageId: { type: string, format: uuid, nullable: true, default: null }
        audience: { type: string, default: '' }
        tone: { type: string, default: '' }
        targetWordCount: { type: integer, default: 0, minimum: 0 }
        roleId: { type: string, nullable: true, default: null }
        sourcePageIds: { type: array, items: { type: string, format: uuid }, default: [] }
        sourceTags: { type: array, items: { type: string }, default: [] }
        jobId: { type: string, format: uuid, nullable: true, default: null }
        editSuggestions: { nullable: true, default: null }
    OutlineEdit:
      type: object
      description: A chapter of a writing project's outline as the user typed it. It outlives a concurrent edit of the outline.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, pageId, chapterId, title, plan]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        pageId: { type: string, format: uuid }
        chapterId: { type: string, format: uuid }
        title: { type: string }
        plan: { type: string }
    Tracked:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, symbol, assetClass, addedAt]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        symbol: { type: string }
        assetClass: { $ref: '#/components/schemas/AssetClass' }
        addedAt: { type: string, format: date-time }
        name: { type: string, default: '' }
        order: { type: number, format: double, default: 0 }
        notesPageId: { type: string, format: uuid, nullable: true, default: null }
    Topic:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, keywords, sources]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        keywords: { type: array, items: { type: string } }
        sources: { type: array, items: { type: string } }
        name: { type: string, default: '' }
        lastReadAt: { type: string, format: date-time, nullable: true, default: null }
        readItemIds: { type: array, items: { type: string }, default: [] }
    Recording:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, mediaId, durationSec, transcript, actionItems]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        mediaId: { type: string, format: uuid, nullable: true }
        durationSec: { type: number, format: double, minimum: 0 }
        transcript: { type: string }
        actionItems: { type: array, items: { type: string } }
        pageId: { type: string, format: uuid, nullable: true, default: null }
        kind: { type: string, enum: [voiceNote, meeting], default: meeting }
        recordedAt: { type: string, format: date-time, nullable: true, default: null }
        notes: { type: string, default: '' }
        summary: { type: string, default: '' }
        segments: { type: array, items: { $ref: '#/components/schemas/RecordingSegment' }, default: [] }
        transcriptStartSeconds: { nullable: true, default: null, description: The start time of each line of `transcript`. }
        actionItemDetails: { nullable: true, default: null, description: The owner and due date of each of `actionItems`. }
        waveform: { nullable: true, default: null }
        jobId: { type: string, format: uuid, nullable: true, default: null }
    RecordingSegment:
      type: object
      additionalProperties: false
      required: [mediaId, startSec, durationSec]
      properties:
        mediaId: { type: string, format: uuid }
        startSec: { type: number, format: double }
        durationSec: { type: number, format: double }
    Flashcard:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, front, back, ease, interval, repetitions, due]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        front: { type: string }
        back: { type: string }
        ease: { type: number, format: double, minimum: 1.3 }
        interval: { type: integer, minimum: 0 }
        repetitions: { type: integer, minimum: 0 }
        due: { type: string, format: date }
        deckName: { type: string, default: '' }
        sourcePageId: { type: string, format: uuid, nullable: true, default: null }
        order: { type: number, format: double, default: 0 }
    Role:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, name, instructions, builtIn]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        name: { type: string }
        instructions: { type: string }
        builtIn: { type: boolean }
        icon: { type: string, nullable: true, default: null }
    Highlight:
      type: object
      description: Rectangles are fractions of the PDF page size.
      additionalProperties: false
      required: [id, updatedAt, deletedAt, pageId, mediaId, pageNumber, text, color, rectangles]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        pageId: { type: string, format: uuid }
        mediaId: { type: string, format: uuid }
        pageNumber: { type: integer, minimum: 1 }
        text: { type: string }
        color: { type: string }
        rectangles: { type: array, items: { $ref: '#/components/schemas/HighlightRectangle' } }
    HighlightRectangle:
      type: object
      additionalProperties: false
      required: [left, top, width, height]
      properties:
        left: { type: number, format: double }
        top: { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    ChatThread:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, title, roleId, scopePageId, scopeTag, createdAt]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        title: { type: string }
        roleId: { type: string, nullable: true }
        scopePageId: { type: string, format: uuid, nullable: true }
        scopeTag: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    ChatMessage:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt, threadId, role, text, citations, order, createdAt]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
        threadId: { type: string, format: uuid }
        role: { type: string, enum: [user, assistant] }
        text: { type: string }
        citations: { type: array, items: { $ref: '#/components/schemas/ChatCitation' } }
        order: { type: number, format: double }
        createdAt: { type: string, format: date-time }
        metadata: { type: object, additionalProperties: true, default: {} }
    ChatCitation:
      type: object
      additionalProperties: false
      required: [marker, pageId, blockId, excerpt]
      properties:
        marker: { type: integer }
        pageId: { type: string, format: uuid }
        blockId: { type: string, format: uuid, nullable: true }
        excerpt: { type: string }

    # Replication
    EntityName:
      type: string
      enum: [settings, page, block, blockConflict, footnote, media, property, propertyOption, rowValue, view, job, jobCheckpoint, writingProject, outlineEdit, tracked, topic, recording, flashcard, role, highlight, chatThread, chatMessage]
    Mutation:
      type: object
      description: "`record` is complete and matches the schema of `entity`. Without `changedFields`, all fields changed."
      required: [entity, record]
      properties:
        entity: { $ref: '#/components/schemas/EntityName' }
        record: { type: object, additionalProperties: true }
        changedFields: { type: array, items: { type: string } }
        baseContentVersion: { type: string, format: uuid, nullable: true }
    ActionPayload:
      type: object
      required: [mutations]
      properties:
        mutations: { type: array, items: { $ref: '#/components/schemas/Mutation' }, minItems: 1, maxItems: 500 }
    Action:
      type: object
      description: The mutations of one user operation, applied atomically. At most 1 MB of JSON.
      required: [id, kind, createdAt, payload]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, maxLength: 100 }
        createdAt: { type: string, format: date-time }
        payload: { $ref: '#/components/schemas/ActionPayload' }
    ReplayRequest:
      type: object
      required: [actions]
      properties:
        actions: { type: array, items: { $ref: '#/components/schemas/Action' } }
    ActionResult:
      type: object
      required: [actionId, status]
      properties:
        actionId: { type: string }
        status: { type: string, enum: [applied, rejected] }
        error: { $ref: '#/components/schemas/Error' }
    ReplayResult:
      type: object
      required: [results, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ActionResult' } }
        serverTime: { type: string, format: date-time }
    Change:
      type: object
      description: When `isPurged` is true, `record` is a bare tombstone with `id`, `updatedAt` and `deletedAt`.
      required: [entity, record]
      properties:
        entity: { $ref: '#/components/schemas/EntityName' }
        record: { type: object, additionalProperties: true }
        isPurged: { type: boolean }
    ChangeFeed:
      type: object
      required: [changes, cursor, hasMore, serverTime, remainingCount]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }
        remainingCount: { type: integer, format: int64, description: An upper bound on the number of changes after `cursor`. }
    StreamMessage:
      type: object
      description: A device whose cursor equals `since` stores `feed`. Any other device pulls.
      required: [type, since, feed]
      properties:
        type: { type: string, enum: [changes] }
        since: { type: string }
        feed: { $ref: '#/components/schemas/ChangeFeed' }
    PageList:
      type: object
      required: [pages]
      properties:
        pages: { type: array, items: { $ref: '#/components/schemas/Page' } }
    Revision:
      type: object
      required: [id, blockId, type, content, mediaId, reason, editedAt, createdAt]
      properties:
        id: { type: string }
        blockId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/BlockType' }
        content: { type: object, additionalProperties: true }
        mediaId: { type: string, format: uuid, nullable: true }
        reason: { type: string, enum: [edit, deletion, conflict] }
        editedAt: { type: string, format: date-time, description: When this content was written. }
        createdAt: { type: string, format: date-time, description: When this content was replaced. }
    RevisionList:
      type: object
      required: [revisions, nextCursor]
      properties:
        revisions: { type: array, items: { $ref: '#/components/schemas/Revision' } }
        nextCursor: { type: string, nullable: true, description: The `before` value of the next request. }

    # Media
    MediaUpload:
      type: object
      description: Without `id`, the server generates one.
      required: [file]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        file: { type: string, format: binary }
    StoredMedia:
      type: object
      required: [id, kind, storageKey, bytes, mime]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        storageKey: { type: string }
        bytes: { type: integer, format: int64 }
        mime: { type: string }

    # Web sources
    WebCapabilities:
      type: object
      required: [isSearchConfigured]
      properties:
        isSearchConfigured: { type: boolean }
    WebSearchResult:
      type: object
      required: [url, title, snippet]
      properties:
        url: { type: string }
        title: { type: string }
        snippet: { type: string }
    WebSearchResultList:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/WebSearchResult' } }
    WebArticle:
      type: object
      required: [url, title, siteName, excerpt, text]
      properties:
        url: { type: string, description: The address after redirects. }
        title: { type: string }
        siteName: { type: string }
        excerpt: { type: string }
        text: { type: string, description: Plain text with a blank line between paragraphs. }

    # Market data. `asOf` is when the source last confirmed the data; for prices it is the time of the last bar.
    # `isStale` is true when a refresh is due and has not succeeded.
    FeedKind:
      type: string
      enum: [news, social]
    MarketFeed:
      type: object
      required: [id, name, kind, supportsTopics]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: '#/components/schemas/FeedKind' }
        supportsTopics: { type: boolean }
    MarketSources:
      type: object
      required: [isConfigured, isSample, feeds]
      properties:
        isConfigured: { type: boolean }
        isSample: { type: boolean }
        feeds: { type: array, items: { $ref: '#/components/schemas/MarketFeed' } }
    Security:
      type: object
      required: [symbol, name, assetClass, currency]
      properties:
        symbol: { type: string }
        name: { type: string }
        assetClass: { $ref: '#/components/schemas/AssetClass' }
        currency: { type: string, description: 'Empty if the symbol list gives none.' }
    SecurityList:
      type: object
      required: [asOf, isStale, securities]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        securities: { type: array, items: { $ref: '#/components/schemas/Security' } }
    Quote:
      type: object
      required: [asOf, isStale, symbol, name, assetClass, currency, price, previousClose, change, changePercent, isDateOnly, sparkline]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        symbol: { type: string }
        name: { type: string }
        assetClass: { $ref: '#/components/schemas/AssetClass' }
        currency: { type: string }
        price: { type: number, format: double }
        previousClose: { type: number, format: double, nullable: true }
        change: { type: number, format: double, nullable: true }
        changePercent: { type: number, format: double, nullable: true }
        isDateOnly: { type: boolean, description: 'The source gives only dates, which are encoded as midnight UTC.' }
        sparkline: { type: array, items: { type: number, format: double }, description: 'The last 30 daily closes.' }
    PricePoint:
      type: object
      required: [time, close]
      properties:
        time: { type: string, format: date-time }
        close: { type: number, format: double }
    PriceHistory:
      type: object
      required: [asOf, isStale, isDateOnly, points]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        isDateOnly: { type: boolean, description: 'The source gives only dates, which are encoded as midnight UTC.' }
        points: { type: array, items: { $ref: '#/components/schemas/PricePoint' } }
    NewsItem:
      type: object
      required: [id, source, kind, title, summary, url, publishedAt, sentiment]
      properties:
        id: { type: string }
        source: { type: string, description: 'The name of the feed.' }
        kind: { $ref: '#/components/schemas/FeedKind' }
        title: { type: string }
        summary: { type: string }
        url: { type: string, description: 'An http or https URL, or empty.' }
        publishedAt: { type: string, format: date-time }
        sentiment: { type: number, format: double, minimum: -1, maximum: 1 }
    NewsList:
      type: object
      required: [asOf, isStale, items, failedSources]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        failedSources: { type: array, items: { type: string }, description: 'The names of the feeds that could not be refreshed.' }
    SentimentDay:
      type: object
      required: [date, score, itemCount]
      properties:
        date: { type: string, description: 'YYYY-MM-DD.' }
        score: { type: number, format: double, nullable: true, description: 'Null on a day without news.' }
        itemCount: { type: integer }
    SentimentTrend:
      type: object
      required: [asOf, isStale, average, days]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        average: { type: number, format: double, nullable: true, description: 'The mean over all items.' }
        days: { type: array, items: { $ref: '#/components/schemas/SentimentDay' } }
    StatementFrequency:
      type: string
      enum: [annual, quarterly]
    StatementPeriod:
      type: object
      required: [start, end]
      properties:
        start: { type: string, description: 'YYYY-MM-DD.' }
        end: { type: string, description: 'YYYY-MM-DD.' }
    StatementLine:
      type: object
      required: [id, label, unit, isTotal, values, derivedIndexes]
      properties:
        id: { type: string }
        label: { type: string }
        unit: { type: string, enum: [currency, perShare, shares] }
        isTotal: { type: boolean }
        values: { type: array, items: { type: number, format: double, nullable: true }, description: 'One for each period.' }
        derivedIndexes: { type: array, items: { type: integer }, description: 'The indexes of the values that are calculated and not reported.' }
    Statement:
      type: object
      required: [kind, periods, lines]
      properties:
        kind: { type: string, enum: [income, balance, cashFlow] }
        periods: { type: array, items: { $ref: '#/components/schemas/StatementPeriod' }, description: 'Newest first.' }
        lines: { type: array, items: { $ref: '#/components/schemas/StatementLine' } }
    StatementSet:
      type: object
      required: [asOf, isStale, currency, statements]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        currency: { type: string }
        statements: { type: array, items: { $ref: '#/components/schemas/Statement' } }
    RatingValue:
      type: string
      enum: [strong_buy, buy, hold, sell, strong_sell]
    AnalystRating:
      type: object
      required: [date, firm, rating, target, currency, url]
      properties:
        date: { type: string, description: 'YYYY-MM-DD.' }
        firm: { type: string }
        rating: { $ref: '#/components/schemas/RatingValue' }
        target: { type: number, format: double, nullable: true }
        currency: { type: string }
        url: { type: string }
    PriceTargets:
      type: object
      required: [currency, count, low, mean, median, high]
      properties:
        currency: { type: string }
        count: { type: integer }
        low: { type: number, format: double }
        mean: { type: number, format: double }
        median: { type: number, format: double }
        high: { type: number, format: double }
    RatingSummary:
      type: object
      required: [asOf, isStale, ratings]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        ratings: { type: array, items: { $ref: '#/components/schemas/AnalystRating' } }
        consensus: { $ref: '#/components/schemas/RatingValue' }
        targets: { $ref: '#/components/schemas/PriceTargets' }
    Filing:
      type: object
      required: [accessionNumber, form, filingDate, reportDate, itemTitles, url]
      properties:
        accessionNumber: { type: string }
        form: { type: string }
        filingDate: { type: string, description: 'YYYY-MM-DD.' }
        reportDate: { type: string, description: 'YYYY-MM-DD, or empty.' }
        itemTitles: { type: array, items: { type: string }, description: 'The subjects of an 8-K.' }
        url: { type: string }
    FilingList:
      type: object
      required: [asOf, isStale, filings]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        filings: { type: array, items: { $ref: '#/components/schemas/Filing' } }
    FilingSection:
      type: object
      required: [part, item, label, title, text]
      properties:
        part: { type: string, description: 'A Roman numeral, or empty.' }
        item: { type: string, description: 'Such as 1A, 2.02 or EX-99.1. Empty for text outside every item.' }
        label: { type: string, description: 'How to cite the section.' }
        title: { type: string }
        text: { type: string, description: 'One line for each paragraph or table row.' }
    FilingDocument:
      type: object
      required: [asOf, isStale, filing, sections]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        filing: { $ref: '#/components/schemas/Filing' }
        sections: { type: array, items: { $ref: '#/components/schemas/FilingSection' } }
    EarningsCall:
      type: object
      required: [id, title, publishedAt]
      properties:
        id: { type: string }
        title: { type: string }
        publishedAt: { type: string, format: date-time, nullable: true }
    EarningsCallList:
      type: object
      required: [asOf, isStale, calls]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        calls: { type: array, items: { $ref: '#/components/schemas/EarningsCall' } }
    SpeakerTurn:
      type: object
      required: [speaker, text]
      properties:
        speaker: { type: string }
        text: { type: string }
    Transcript:
      type: object
      required: [presentation, questionsAndAnswers]
      properties:
        presentation: { type: array, items: { $ref: '#/components/schemas/SpeakerTurn' } }
        questionsAndAnswers: { type: array, items: { $ref: '#/components/schemas/SpeakerTurn' } }
    CallTranscript:
      type: object
      required: [asOf, isStale, call, transcript]
      properties:
        asOf: { type: string, format: date-time }
        isStale: { type: boolean }
        call: { $ref: '#/components/schemas/EarningsCall' }
        transcript: { $ref: '#/components/schemas/Transcript' }
    TranscriptText:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 400000 }
