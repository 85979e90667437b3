# Generated from the route schemas by "npm run generate". Do not edit.
openapi: 3.1.0
info:
  title: Mandali API
  version: 1.0.0
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  schemas:
    ActivityRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/RecordKind"
        author:
          $ref: "#/components/schemas/MemberSummary"
        counterpart:
          $ref: "#/components/schemas/MemberSummary"
        occurredOn:
          type: string
          format: date
        amountInr:
          type:
            - string
            - "null"
          example: "250000.00"
        points:
          type: integer
        voidedByName:
          type:
            - string
            - "null"
          description: Set for a voided record.
        voidReason:
          type:
            - string
            - "null"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - kind
        - author
        - counterpart
        - occurredOn
        - amountInr
        - points
        - voidedByName
        - voidReason
        - createdAt
    RecordKind:
      type: string
      enum:
        - referral
        - thankYouNote
        - oneToOne
        - induction
    MemberSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
      required:
        - id
        - fullName
        - businessName
        - photoUrl
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
        - code
        - message
    AdminOverview:
      type: object
      properties:
        defaultWeekday:
          type: integer
        defaultTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        hasPresident:
          type: boolean
        totals:
          type: object
          properties:
            businessClosedInr:
              type: string
              example: "250000.00"
            referralsGivenCount:
              type: integer
            oneToOneCount:
              type: integer
            attendancePercentage:
              type:
                - integer
                - "null"
              description: From 0 to 100, or null when there is nothing to count.
          required:
            - businessClosedInr
            - referralsGivenCount
            - oneToOneCount
            - attendancePercentage
          description: The last 30 days, today included.
        memberCounts:
          type: object
          properties:
            active:
              type: integer
            expiring:
              type: integer
            expired:
              type: integer
            invited:
              type: integer
            pendingApproval:
              type: integer
          required:
            - active
            - expiring
            - expired
            - invited
            - pendingApproval
        highlightCounts:
          $ref: "#/components/schemas/HighlightCounts"
        unmarkedMeeting:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            date:
              type: string
              format: date
            hasAttendance:
              type: boolean
            unmarkedCount:
              type: integer
          required:
            - id
            - date
            - hasAttendance
            - unmarkedCount
          description: The latest meeting, while a member has no mark there.
        deletionRequests:
          type: object
          properties:
            openCount:
              type: integer
            nextDueOn:
              type:
                - string
                - "null"
              format: date
          required:
            - openCount
            - nextDueOn
      required:
        - defaultWeekday
        - defaultTime
        - hasPresident
        - totals
        - memberCounts
        - highlightCounts
        - unmarkedMeeting
        - deletionRequests
    HighlightCounts:
      type: object
      properties:
        live:
          type: integer
        scheduled:
          type: integer
      required:
        - live
        - scheduled
    ChatResponse:
      type: object
      properties:
        reply:
          type: string
          description: A complete answer, even without the cards.
        shortReply:
          type: string
          description: Replaces `reply` for a client that shows the cards.
        outcome:
          type: string
          enum:
            - answered
            - ambiguous
            - declined
        cards:
          type: array
          items:
            $ref: "#/components/schemas/AssistantCard"
        suggestions:
          type: array
          items:
            type: string
          description: Messages to send next. For an ambiguous outcome, the choices.
        intent:
          type:
            - string
            - "null"
          description: What the message was taken to ask. Null when that is unclear.
        period:
          type: object
          properties:
            from:
              type: string
              format: date
            to:
              type: string
              format: date
          required:
            - from
            - to
          description: The dates that the answer covers.
      required:
        - reply
        - outcome
        - cards
        - suggestions
        - intent
    AssistantCard:
      anyOf:
        - $ref: "#/components/schemas/AssistantMemberCard"
        - $ref: "#/components/schemas/AssistantFiguresCard"
        - type: object
          properties:
            type:
              type: string
              enum:
                - thankYouNoteDraft
            member:
              $ref: "#/components/schemas/MemberSummary"
            detail:
              type: string
              description: What saving it earns.
            draft:
              type: object
              properties:
                amountInr:
                  type: string
                  example: "250000.00"
                note:
                  type: string
          required:
            - type
            - detail
            - draft
        - type: object
          properties:
            type:
              type: string
              enum:
                - referralDraft
            member:
              $ref: "#/components/schemas/MemberSummary"
            detail:
              type: string
              description: What saving it earns.
            draft:
              type: object
              properties:
                type:
                  $ref: "#/components/schemas/ReferralType"
                contactName:
                  type: string
                contactInfo:
                  type: string
                  description: An E.164 phone number or an email address.
                need:
                  type: string
                heat:
                  $ref: "#/components/schemas/ReferralHeat"
          required:
            - type
            - detail
            - draft
        - type: object
          properties:
            type:
              type: string
              enum:
                - oneToOneDraft
            member:
              $ref: "#/components/schemas/MemberSummary"
            detail:
              type: string
              description: What saving it earns.
            draft:
              type: object
              properties:
                date:
                  type: string
                  format: date
                mode:
                  $ref: "#/components/schemas/OneToOneMode"
                topics:
                  type: string
          required:
            - type
            - detail
            - draft
        - type: object
          properties:
            type:
              type: string
              enum:
                - referral
            id:
              type: string
              format: uuid
            title:
              type: string
            detail:
              type: string
          required:
            - type
            - id
            - title
            - detail
        - type: object
          properties:
            type:
              type: string
              enum:
                - link
            screen:
              $ref: "#/components/schemas/AssistantScreen"
          required:
            - type
            - screen
    AssistantMemberCard:
      type: object
      properties:
        type:
          type: string
          enum:
            - member
        member:
          $ref: "#/components/schemas/MemberSummary"
        detail:
          type: string
        phone:
          type:
            - string
            - "null"
        action:
          type:
            - string
            - "null"
          enum:
            - refer
            - logOneToOne
            - manage
            - null
      required:
        - type
        - member
        - detail
        - phone
        - action
    AssistantFiguresCard:
      type: object
      properties:
        type:
          type: string
          enum:
            - figures
        figures:
          type: array
          items:
            type: object
            properties:
              label:
                type: string
              value:
                type: string
            required:
              - label
              - value
      required:
        - type
        - figures
    ReferralType:
      type: string
      enum:
        - inside
        - outside
        - self
    ReferralHeat:
      type: string
      enum:
        - cold
        - warm
        - hot
    OneToOneMode:
      type: string
      enum:
        - inPerson
        - virtual
    AssistantScreen:
      type: string
      enum:
        - home
        - activity
        - givenReferrals
        - receivedReferrals
        - referralForm
        - thankYouNoteForm
        - oneToOneForm
        - inductionForm
        - testimonialRequests
        - receivedTestimonials
        - writtenTestimonials
        - leaderboard
        - metrics
        - pointsHistory
        - howPointsWork
        - directory
        - ownProfile
        - editProfile
        - settings
        - notifications
        - outbox
        - privacy
        - dataDeletion
        - meetingSchedule
        - adminMembers
        - expiringMembers
        - expiredMembers
        - invitedMembers
        - inviteMember
        - rosterImport
        - highlights
        - meetingSettings
        - rollCall
        - attendanceReport
        - chapterReport
        - activityReview
        - deletionRequests
        - chapters
        - scoringSettings
    ChatRequest:
      type: object
      properties:
        message:
          type: string
          minLength: 1
          maxLength: 2000
        history:
          type: array
          items:
            $ref: "#/components/schemas/ChatTurn"
          default: []
          description: Oldest first. Only the most recent turns are read.
      required:
        - message
    ChatTurn:
      type: object
      properties:
        role:
          type: string
          enum:
            - user
            - assistant
        text:
          type: string
          minLength: 0
          maxLength: 10000
      required:
        - role
        - text
    RollCall:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: "#/components/schemas/RollCallMember"
        meetings:
          type: array
          items:
            $ref: "#/components/schemas/RollCallMeeting"
          description: The one asked for, or the last one and those from today on.
      required:
        - members
        - meetings
    RollCallMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
      required:
        - id
        - fullName
        - joinedOn
        - membershipExpiry
    RollCallMeeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        scheduledFor:
          type: string
          format: date-time
        date:
          type: string
          format: date
          description: In the chapter’s time zone, as `time` is.
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        originalDate:
          type:
            - string
            - "null"
          format: date
          description: The date before the first move.
        originalTime:
          type:
            - string
            - "null"
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        kind:
          $ref: "#/components/schemas/ChapterMeetingKind"
        reason:
          type:
            - string
            - "null"
        venue:
          type: string
          description: Empty when the chapter has not set one.
        hasAttendance:
          type: boolean
          description: Whether at least one member is marked.
        marks:
          type: object
          additionalProperties:
            $ref: "#/components/schemas/AttendanceMark"
          description: By member id.
      required:
        - id
        - chapterId
        - scheduledFor
        - date
        - time
        - originalDate
        - originalTime
        - kind
        - reason
        - venue
        - hasAttendance
        - marks
    ChapterMeetingKind:
      type: string
      enum:
        - regular
        - override
        - emergency
        - cancelled
    AttendanceMark:
      type: string
      enum:
        - present
        - absent
        - substitute
        - excused
    MarkAttendance:
      type: object
      properties:
        marks:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
                description: Identifies the tap, so that a retry does not apply it twice.
              memberId:
                type: string
                format: uuid
              mark:
                anyOf:
                  - $ref: "#/components/schemas/AttendanceMark"
                  - type: "null"
            required:
              - memberId
              - mark
          maxItems: 1000
          description: Only the marks that changed. A null mark clears one.
        markRestPresent:
          type: boolean
          description: Also marks present each expected member who has no mark.
      required:
        - marks
    OwnAttendance:
      type: object
      properties:
        presentCount:
          type: integer
        absentCount:
          type: integer
        substituteCount:
          type: integer
        excusedCount:
          type: integer
        unmarkedCount:
          type: integer
        heldMeetingCount:
          type: integer
        percentage:
          type:
            - integer
            - "null"
          description: From 0 to 100, or null when there is nothing to count.
        meetings:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              date:
                type: string
                format: date
              mark:
                anyOf:
                  - $ref: "#/components/schemas/AttendanceMark"
                  - type: "null"
            required:
              - id
              - date
              - mark
          description: Newest first.
      required:
        - presentCount
        - absentCount
        - substituteCount
        - excusedCount
        - unmarkedCount
        - heldMeetingCount
        - percentage
        - meetings
    AttendanceReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        averagePercentage:
          type:
            - integer
            - "null"
          description: From 0 to 100, or null when there is nothing to count.
        rows:
          type: array
          items:
            $ref: "#/components/schemas/AttendanceReportRow"
          description: By name.
        heldMeetings:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              date:
                type: string
                format: date
              presentCount:
                type: integer
              expectedCount:
                type: integer
            required:
              - id
              - date
              - presentCount
              - expectedCount
        unmarkedMeetings:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              date:
                type: string
                format: date
            required:
              - id
              - date
          description: Attendance was not taken.
      required:
        - from
        - to
        - averagePercentage
        - rows
        - heldMeetings
        - unmarkedMeetings
    AttendanceReportRow:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        fullName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        presentCount:
          type: integer
        absentCount:
          type: integer
        substituteCount:
          type: integer
        excusedCount:
          type: integer
        unmarkedCount:
          type: integer
        heldMeetingCount:
          type: integer
        percentage:
          type:
            - integer
            - "null"
          description: From 0 to 100, or null when there is nothing to count.
        hasFrequentAbsences:
          type: boolean
      required:
        - memberId
        - fullName
        - photoUrl
        - presentCount
        - absentCount
        - substituteCount
        - excusedCount
        - unmarkedCount
        - heldMeetingCount
        - percentage
        - hasFrequentAbsences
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
    Chapter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 100
        timeZone:
          type: string
        defaultWeekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        defaultTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        memberCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - name
        - city
        - timeZone
        - defaultWeekday
        - defaultTime
        - memberCount
        - createdAt
    CreateChapter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 100
        timeZone:
          type: string
          example: Asia/Kolkata
        defaultWeekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        defaultTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
        - id
        - name
        - city
        - defaultWeekday
        - defaultTime
    UpdateChapter:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 100
        timeZone:
          type: string
          example: Asia/Kolkata
      additionalProperties: false
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
        member:
          $ref: "#/components/schemas/MemberSummary"
        requestedAt:
          type: string
          format: date-time
        dueOn:
          type: string
          format: date
          description: The day on which a job completes the request if no leader has.
        state:
          type: string
          enum:
            - open
            - done
            - cancelled
        completionBlockedReason:
          type:
            - string
            - "null"
          description: Why the caller, as a leader, cannot complete it.
      required:
        - id
        - memberId
        - member
        - requestedAt
        - dueOn
        - state
        - completionBlockedReason
    MemberPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        nextCursor:
          type:
            - string
            - "null"
        totalCount:
          type:
            - integer
            - "null"
          description: The number of matches in the chapter. Null for a worldwide search.
        isApproximate:
          type: boolean
          description: True when nothing matched exactly, so one typo a word was allowed.
      required:
        - items
        - nextCursor
        - totalCount
        - isApproximate
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        chapterId:
          type: string
          format: uuid
        chapterName:
          type: string
        email:
          type:
            - string
            - "null"
          description: Null after the member’s data has been deleted.
        phone:
          type:
            - string
            - "null"
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        role:
          $ref: "#/components/schemas/MemberRole"
        status:
          $ref: "#/components/schemas/MemberStatus"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        points:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - fullName
        - businessName
        - photoUrl
        - chapterId
        - chapterName
        - email
        - phone
        - speciality
        - category
        - city
        - website
        - role
        - status
        - joinedOn
        - membershipExpiry
        - points
        - createdAt
    MemberCategory:
      type: string
      enum:
        - retail
        - services
        - tech
        - manufacturing
        - other
    MemberRole:
      type: string
      enum:
        - member
        - president
        - vp
        - treasury
        - superAdmin
    MemberStatus:
      type: string
      enum:
        - invited
        - active
        - expired
    MemberProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        chapterId:
          type: string
          format: uuid
        chapterName:
          type: string
        email:
          type:
            - string
            - "null"
          description: Null after the member’s data has been deleted.
        phone:
          type:
            - string
            - "null"
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        role:
          $ref: "#/components/schemas/MemberRole"
        status:
          $ref: "#/components/schemas/MemberStatus"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        points:
          type: integer
        createdAt:
          type: string
          format: date-time
        listing:
          type: string
          enum:
            - listed
            - pendingApproval
            - revoked
            - deleted
          description: Unless the member is listed, only their leaders get their email,
            phone and website.
        tier:
          type: string
        tierIndex:
          type: integer
        sharedActivity:
          $ref: "#/components/schemas/SharedActivity"
        testimonials:
          $ref: "#/components/schemas/TestimonialOverview"
      required:
        - id
        - fullName
        - businessName
        - photoUrl
        - chapterId
        - chapterName
        - email
        - phone
        - speciality
        - category
        - city
        - website
        - role
        - status
        - joinedOn
        - membershipExpiry
        - points
        - createdAt
        - listing
        - tier
        - tierIndex
        - testimonials
    SharedActivity:
      type: object
      properties:
        referralsGivenCount:
          type: integer
        referralsReceivedCount:
          type: integer
        businessGeneratedInr:
          type: string
          example: "250000.00"
        businessClosedInr:
          type: string
          example: "250000.00"
        oneToOneCount:
          type: integer
        lastOneToOneDate:
          type:
            - string
            - "null"
          format: date
      required:
        - referralsGivenCount
        - referralsReceivedCount
        - businessGeneratedInr
        - businessClosedInr
        - oneToOneCount
        - lastOneToOneDate
    TestimonialOverview:
      type: object
      properties:
        verifiedCount:
          type: integer
        newest:
          type: array
          items:
            $ref: "#/components/schemas/Testimonial"
          description: The three newest verified testimonials.
        writtenByCaller:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            aboutMemberId:
              type: string
              format: uuid
            authorId:
              type: string
              format: uuid
            aboutMember:
              $ref: "#/components/schemas/MemberSummary"
            author:
              $ref: "#/components/schemas/MemberSummary"
            text:
              type:
                - string
                - "null"
              description: Null for a request.
            status:
              $ref: "#/components/schemas/TestimonialStatus"
            points:
              type: integer
              description: What it earned its author. Anyone but the two parties reads 0.
            createdAt:
              type: string
              format: date-time
          required:
            - id
            - aboutMemberId
            - authorId
            - aboutMember
            - author
            - text
            - status
            - points
            - createdAt
          description: The caller’s newest one about this member.
        isRequestedByCaller:
          type: boolean
          description: Whether the caller is waiting for one from this member.
      required:
        - verifiedCount
        - newest
        - writtenByCaller
        - isRequestedByCaller
    Testimonial:
      type: object
      properties:
        id:
          type: string
          format: uuid
        aboutMemberId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        aboutMember:
          $ref: "#/components/schemas/MemberSummary"
        author:
          $ref: "#/components/schemas/MemberSummary"
        text:
          type:
            - string
            - "null"
          description: Null for a request.
        status:
          $ref: "#/components/schemas/TestimonialStatus"
        points:
          type: integer
          description: What it earned its author. Anyone but the two parties reads 0.
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - aboutMemberId
        - authorId
        - aboutMember
        - author
        - text
        - status
        - points
        - createdAt
    TestimonialStatus:
      type: string
      enum:
        - requested
        - written
        - verified
        - hidden
    MemberOptions:
      type: object
      properties:
        recent:
          type: array
          items:
            $ref: "#/components/schemas/Member"
          description: The members whom the caller last logged a record with, newest first.
        chapter:
          type: array
          items:
            $ref: "#/components/schemas/Member"
          description: The caller’s whole chapter by name, invited and expired members
            included.
      required:
        - recent
        - chapter
    Highlight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        title:
          type: string
        caption:
          type: string
        imageUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
          description: Inclusive, like `startsOn`.
        active:
          type: boolean
        createdBy:
          type: string
          format: uuid
      required:
        - id
        - chapterId
        - title
        - caption
        - imageUrl
        - startsOn
        - endsOn
        - active
        - createdBy
    HighlightState:
      type: string
      enum:
        - live
        - scheduled
        - ended
        - off
      description: Lists default to `live`. Any other state is for leaders.
    CreateHighlight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        caption:
          type: string
          minLength: 0
          maxLength: 500
        imageUrl:
          type:
            - string
            - "null"
          description: The `imageUrl` that POST /images returned.
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
        active:
          type: boolean
      required:
        - id
        - chapterId
        - title
        - caption
        - startsOn
        - endsOn
        - active
    UpdateHighlight:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        caption:
          type: string
          minLength: 0
          maxLength: 500
        imageUrl:
          type:
            - string
            - "null"
          description: The `imageUrl` that POST /images returned.
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
        active:
          type: boolean
    Home:
      type: object
      properties:
        standing:
          $ref: "#/components/schemas/Standing"
        highlights:
          type: array
          items:
            $ref: "#/components/schemas/Highlight"
          description: The live ones. The app shuffles them.
        nextMeeting:
          anyOf:
            - $ref: "#/components/schemas/ChapterMeeting"
            - type: "null"
        waitingGroups:
          type: array
          items:
            $ref: "#/components/schemas/WaitingGroup"
        recentActivity:
          type: array
          items:
            $ref: "#/components/schemas/RecentActivity"
        unreadNotificationCount:
          type: integer
        membershipExpiry:
          type: string
          format: date
        renewalContact:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            fullName:
              type: string
            role:
              $ref: "#/components/schemas/MemberRole"
            phone:
              type:
                - string
                - "null"
          required:
            - id
            - fullName
            - role
            - phone
          description: The leader to ask about renewing. Null when the chapter has no
            other leader.
      required:
        - standing
        - highlights
        - nextMeeting
        - waitingGroups
        - recentActivity
        - unreadNotificationCount
        - membershipExpiry
        - renewalContact
    Standing:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        fullName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
        rank:
          type:
            - integer
            - "null"
          description: Null for an expired member.
        points:
          type: integer
          description: Points in the requested period.
        lifetimePoints:
          type: integer
        tier:
          type: string
          description: Decided by lifetime points in either period.
        tierIndex:
          type: integer
        rankedMemberCount:
          type: integer
        monthPoints:
          type: integer
        nextTier:
          type:
            - string
            - "null"
        pointsToNextTier:
          type:
            - integer
            - "null"
      required:
        - memberId
        - fullName
        - photoUrl
        - rank
        - points
        - lifetimePoints
        - tier
        - tierIndex
        - rankedMemberCount
        - monthPoints
        - nextTier
        - pointsToNextTier
    ChapterMeeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        scheduledFor:
          type: string
          format: date-time
        date:
          type: string
          format: date
          description: In the chapter’s time zone, as `time` is.
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        originalDate:
          type:
            - string
            - "null"
          format: date
          description: The date before the first move.
        originalTime:
          type:
            - string
            - "null"
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        kind:
          $ref: "#/components/schemas/ChapterMeetingKind"
        reason:
          type:
            - string
            - "null"
        venue:
          type: string
          description: Empty when the chapter has not set one.
        hasAttendance:
          type: boolean
          description: Whether at least one member is marked.
      required:
        - id
        - chapterId
        - scheduledFor
        - date
        - time
        - originalDate
        - originalTime
        - kind
        - reason
        - venue
        - hasAttendance
    WaitingGroup:
      type: object
      properties:
        kind:
          type: string
          enum:
            - uncontactedReferrals
            - unthankedReferrals
            - testimonialRequests
            - unapprovedTestimonials
        count:
          type: integer
          minimum: 1
        oldest:
          type: object
          properties:
            id:
              type: string
              format: uuid
            date:
              type: string
              format: date
            counterpart:
              $ref: "#/components/schemas/MemberSummary"
          required:
            - id
            - date
            - counterpart
      required:
        - kind
        - count
        - oldest
      description: The records of one kind that wait for the caller to act.
    RecentActivity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - referralGiven
            - referralReceived
            - thankYouWritten
            - thankYouReceived
            - oneToOne
            - induction
        date:
          type: string
          format: date
        counterpart:
          $ref: "#/components/schemas/MemberSummary"
        points:
          type: integer
          description: What the record earned the caller.
        contactName:
          type: string
        amountInr:
          type: string
          example: "250000.00"
        mode:
          type: string
          enum:
            - inPerson
            - virtual
      required:
        - id
        - kind
        - date
        - counterpart
        - points
    UploadedImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        imageUrl:
          type: string
          description: A path on this API.
      required:
        - id
        - imageUrl
    Induction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: integer
          description: What the record earned each member who scored by it.
        createdAt:
          type: string
          format: date-time
        editableUntil:
          type: string
          format: date-time
          description: The author can edit or delete the record until this time.
        chapterId:
          type: string
          format: uuid
        inductedByMemberId:
          type: string
          format: uuid
        newMemberId:
          type: string
          format: uuid
        createdBy:
          type: string
          format: uuid
        inductedBy:
          $ref: "#/components/schemas/MemberSummary"
        newMember:
          $ref: "#/components/schemas/MemberSummary"
        email:
          type:
            - string
            - "null"
          description: The new member’s. Null after their data has been deleted.
        date:
          type: string
          format: date
        status:
          $ref: "#/components/schemas/InductionStatus"
      required:
        - id
        - points
        - createdAt
        - editableUntil
        - chapterId
        - inductedByMemberId
        - newMemberId
        - createdBy
        - inductedBy
        - newMember
        - email
        - date
        - status
    InductionStatus:
      type: string
      enum:
        - pendingApproval
        - invited
        - joined
        - rejected
      description: "`rejected` also covers an invite that was revoked after approval."
    CreateInduction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
          minLength: 1
          maxLength: 100
        date:
          type: string
          format: date
        email:
          type: string
          maxLength: 254
          pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
        inductedByMemberId:
          type: string
          format: uuid
      required:
        - id
        - fullName
        - date
        - email
        - inductedByMemberId
    Period:
      type: string
      enum:
        - 6m
        - 12m
        - lifetime
    UpdateInduction:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 100
        date:
          type: string
          format: date
      additionalProperties: false
    Leaderboard:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
        nextCursor:
          type:
            - string
            - "null"
        currentMember:
          $ref: "#/components/schemas/Standing"
      required:
        - items
        - nextCursor
        - currentMember
    LeaderboardEntry:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        fullName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
        rank:
          type: integer
        points:
          type: integer
          description: Points in the requested period.
        lifetimePoints:
          type: integer
        tier:
          type: string
          description: Decided by lifetime points in either period.
        tierIndex:
          type: integer
      required:
        - memberId
        - fullName
        - photoUrl
        - rank
        - points
        - lifetimePoints
        - tier
        - tierIndex
    MeetingSchedule:
      type: object
      properties:
        defaultWeekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        defaultTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        venue:
          type: string
          minLength: 0
          maxLength: 200
        recipientCount:
          type: integer
          description: How many members a change by the caller would notify.
        meetings:
          type: array
          items:
            $ref: "#/components/schemas/ChapterMeeting"
          description: From today on, including cancelled ones.
      required:
        - defaultWeekday
        - defaultTime
        - venue
        - recipientCount
        - meetings
    MeetingDefaults:
      type: object
      properties:
        defaultWeekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        defaultTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        venue:
          type: string
          minLength: 0
          maxLength: 200
      required:
        - defaultWeekday
        - defaultTime
        - venue
    CreateChapterMeeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
        - id
        - chapterId
        - date
        - time
    UpdateChapterMeeting:
      type: object
      properties:
        kind:
          $ref: "#/components/schemas/ChapterMeetingKind"
        date:
          type: string
          format: date
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        reason:
          type:
            - string
            - "null"
          minLength: 0
          maxLength: 300
      required:
        - kind
      description: The kind `regular` restores a moved or cancelled meeting.
    CreateMember:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          maxLength: 254
          pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
        phone:
          type:
            - string
            - "null"
        businessName:
          type: string
          minLength: 0
          maxLength: 100
        speciality:
          type: string
          minLength: 0
          maxLength: 100
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
          minLength: 1
          maxLength: 100
        website:
          type:
            - string
            - "null"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        photoUrl:
          type:
            - string
            - "null"
          description: The `imageUrl` that POST /images returned.
        role:
          $ref: "#/components/schemas/MemberRole"
        id:
          type: string
          format: uuid
        chapterId:
          type: string
          format: uuid
        sendInvitation:
          type: boolean
          description: False creates the member without an invitation email.
      required:
        - fullName
        - email
        - id
        - chapterId
    UpdateMember:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          maxLength: 254
          pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
        phone:
          type:
            - string
            - "null"
        businessName:
          type: string
          minLength: 0
          maxLength: 100
        speciality:
          type: string
          minLength: 0
          maxLength: 100
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
          minLength: 1
          maxLength: 100
        website:
          type:
            - string
            - "null"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        photoUrl:
          type:
            - string
            - "null"
          description: The `imageUrl` that POST /images returned.
        role:
          $ref: "#/components/schemas/MemberRole"
        chapterId:
          type: string
          format: uuid
        status:
          type: string
          enum:
            - invited
            - active
            - expired
          description: Refused unless it is the current value.
        points:
          type: integer
          description: Refused unless it is the current value.
    AdminMemberPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AdminMember"
        nextCursor:
          type:
            - string
            - "null"
        counts:
          type: object
          properties:
            all:
              type: integer
            active:
              type: integer
            expiring:
              type: integer
            expired:
              type: integer
            invited:
              type: integer
            pendingApproval:
              type: integer
            notEmailed:
              type: integer
            revoked:
              type: integer
          description: Matches of `search` under each filter.
      required:
        - items
        - nextCursor
        - counts
    AdminMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        chapterId:
          type: string
          format: uuid
        chapterName:
          type: string
        email:
          type:
            - string
            - "null"
          description: Null after the member’s data has been deleted.
        phone:
          type:
            - string
            - "null"
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        role:
          $ref: "#/components/schemas/MemberRole"
        status:
          $ref: "#/components/schemas/MemberStatus"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        points:
          type: integer
        createdAt:
          type: string
          format: date-time
        hasSignedIn:
          type: boolean
        isPendingApproval:
          type: boolean
        isExpiring:
          type: boolean
        daysUntilExpiry:
          type: integer
          description: 0 on the last valid day, and negative after it.
        proposedExpiry:
          type: string
          format: date
          description: The expiry date after a renewal of 12 months.
        invitedAt:
          type:
            - string
            - "null"
          format: date-time
        accessRevokedAt:
          type:
            - string
            - "null"
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/MemberAction"
          description: What the caller may do to this member.
      required:
        - id
        - fullName
        - businessName
        - photoUrl
        - chapterId
        - chapterName
        - email
        - phone
        - speciality
        - category
        - city
        - website
        - role
        - status
        - joinedOn
        - membershipExpiry
        - points
        - createdAt
        - hasSignedIn
        - isPendingApproval
        - isExpiring
        - daysUntilExpiry
        - proposedExpiry
        - invitedAt
        - accessRevokedAt
        - allowedActions
    MemberAction:
      type: string
      enum:
        - edit
        - changeEmail
        - changeDates
        - renew
        - remind
        - sendInvitation
        - assignOffice
        - move
        - revoke
        - restore
    MemberFilter:
      type: string
      enum:
        - all
        - active
        - expiring
        - expired
        - invited
        - pendingApproval
        - notEmailed
        - revoked
      default: all
    AdminMemberDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        chapterId:
          type: string
          format: uuid
        chapterName:
          type: string
        email:
          type:
            - string
            - "null"
          description: Null after the member’s data has been deleted.
        phone:
          type:
            - string
            - "null"
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        role:
          $ref: "#/components/schemas/MemberRole"
        status:
          $ref: "#/components/schemas/MemberStatus"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        points:
          type: integer
        createdAt:
          type: string
          format: date-time
        hasSignedIn:
          type: boolean
        isPendingApproval:
          type: boolean
        isExpiring:
          type: boolean
        daysUntilExpiry:
          type: integer
          description: 0 on the last valid day, and negative after it.
        proposedExpiry:
          type: string
          format: date
          description: The expiry date after a renewal of 12 months.
        invitedAt:
          type:
            - string
            - "null"
          format: date-time
        accessRevokedAt:
          type:
            - string
            - "null"
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/MemberAction"
          description: What the caller may do to this member.
        assignableRoles:
          type: array
          items:
            $ref: "#/components/schemas/AssignableRole"
        restriction:
          type:
            - string
            - "null"
          description: Why the caller cannot change this membership.
        emailRestriction:
          type:
            - string
            - "null"
          description: Why the caller cannot change this email.
        reminder:
          type: object
          properties:
            subject:
              type: string
            text:
              type: string
          required:
            - subject
            - text
          description: For the caller to send in person.
        history:
          type: object
          properties:
            items:
              type: array
              items:
                $ref: "#/components/schemas/AuditEvent"
            nextCursor:
              type:
                - string
                - "null"
          required:
            - items
            - nextCursor
      required:
        - id
        - fullName
        - businessName
        - photoUrl
        - chapterId
        - chapterName
        - email
        - phone
        - speciality
        - category
        - city
        - website
        - role
        - status
        - joinedOn
        - membershipExpiry
        - points
        - createdAt
        - hasSignedIn
        - isPendingApproval
        - isExpiring
        - daysUntilExpiry
        - proposedExpiry
        - invitedAt
        - accessRevokedAt
        - allowedActions
        - assignableRoles
        - restriction
        - emailRestriction
        - reminder
        - history
    AssignableRole:
      type: object
      properties:
        role:
          $ref: "#/components/schemas/MemberRole"
        holder:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            fullName:
              type: string
          required:
            - id
            - fullName
          description: Who would lose this office.
      required:
        - role
        - holder
    AuditEvent:
      type: object
      properties:
        id:
          type: integer
        action:
          type: string
          enum:
            - created
            - createdByImport
            - createdByInduction
            - updated
            - updatedByImport
            - invitationSent
            - reminderSent
            - inductionApproved
            - inductionRejected
            - accessRevoked
            - accessRestored
        actor:
          $ref: "#/components/schemas/MemberSummary"
        changes:
          type: array
          items:
            $ref: "#/components/schemas/AuditChange"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - action
        - actor
        - changes
        - createdAt
    AuditChange:
      type: object
      properties:
        field:
          type: string
          enum:
            - chapterName
            - role
            - membershipExpiry
            - joinedOn
            - fullName
            - email
            - phone
            - photoUrl
            - businessName
            - speciality
            - category
            - city
            - website
        from:
          type:
            - string
            - "null"
        to:
          type:
            - string
            - "null"
      required:
        - field
        - from
        - to
    RenewMemberships:
      type: object
      properties:
        renewals:
          type: array
          items:
            type: object
            properties:
              memberId:
                type: string
                format: uuid
              membershipExpiry:
                type: string
                format: date
            required:
              - memberId
              - membershipExpiry
          minItems: 1
          maxItems: 1000
      required:
        - renewals
    ReminderResult:
      type: object
      properties:
        sentCount:
          type: integer
          description: Leaves out members who were already reminded today.
      required:
        - sentCount
    CurrentMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        businessName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        chapterId:
          type: string
          format: uuid
        chapterName:
          type: string
        email:
          type:
            - string
            - "null"
          description: Null after the member’s data has been deleted.
        phone:
          type:
            - string
            - "null"
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        role:
          $ref: "#/components/schemas/MemberRole"
        status:
          $ref: "#/components/schemas/MemberStatus"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        points:
          type: integer
        createdAt:
          type: string
          format: date-time
        authId:
          type:
            - string
            - "null"
          format: uuid
          description: Set by the first sign-in.
        isProfileComplete:
          type: boolean
        utcOffsetMinutes:
          type: integer
          description: The current offset of the chapter’s time zone, which decides “today”.
      required:
        - id
        - fullName
        - businessName
        - photoUrl
        - chapterId
        - chapterName
        - email
        - phone
        - speciality
        - category
        - city
        - website
        - role
        - status
        - joinedOn
        - membershipExpiry
        - points
        - createdAt
        - authId
        - isProfileComplete
        - utcOffsetMinutes
    Metrics:
      type: object
      properties:
        oneToOneCount:
          type: integer
        referralsGivenCount:
          type: integer
        referralsReceivedCount:
          type: integer
        businessGeneratedInr:
          type: string
          example: "250000.00"
          description: The notes that others wrote to the member.
        businessClosedInr:
          type: string
          example: "250000.00"
          description: The notes that the member wrote.
        inductionCount:
          type: integer
        points:
          type: integer
        pointsSeries:
          $ref: "#/components/schemas/PointsSeries"
      required:
        - oneToOneCount
        - referralsGivenCount
        - referralsReceivedCount
        - businessGeneratedInr
        - businessClosedInr
        - inductionCount
        - points
        - pointsSeries
    PointsSeries:
      type: object
      properties:
        unit:
          type: string
          enum:
            - month
            - year
        buckets:
          type: array
          items:
            type: object
            properties:
              startsOn:
                type: string
                format: date
              points:
                type: integer
            required:
              - startsOn
              - points
          description: Consecutive calendar units, oldest first. Their points add up to
            `points`.
      required:
        - unit
        - buckets
    InboxNotification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NotificationKind"
        targetId:
          type:
            - string
            - "null"
          format: uuid
          description: The record that the notification opens.
        title:
          type: string
        body:
          type: string
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - kind
        - targetId
        - title
        - body
        - isRead
        - createdAt
    NotificationKind:
      type: string
      enum:
        - referralReceived
        - referralStatusChanged
        - referralReminder
        - thankYouReceived
        - oneToOneLogged
        - recordVoided
        - inductionPending
        - inductionApproved
        - inductionRejected
        - testimonialRequested
        - testimonialRequestWithdrawn
        - testimonialDeclined
        - testimonialWritten
        - testimonialApproved
        - testimonialHidden
        - chapterMeetingChanged
        - membershipExpiring
        - membershipExpired
        - membershipRenewed
        - roleChanged
        - deletionRequested
    OneToOne:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: integer
          description: What the record earned each member who scored by it.
        createdAt:
          type: string
          format: date-time
        editableUntil:
          type: string
          format: date-time
          description: The author can edit or delete the record until this time.
        fromMemberId:
          type: string
          format: uuid
          description: The member who logged it.
        withMemberId:
          type: string
          format: uuid
        fromMember:
          $ref: "#/components/schemas/MemberSummary"
        withMember:
          $ref: "#/components/schemas/MemberSummary"
        date:
          type: string
          format: date
        mode:
          $ref: "#/components/schemas/OneToOneMode"
        topics:
          type: string
      required:
        - id
        - points
        - createdAt
        - editableUntil
        - fromMemberId
        - withMemberId
        - fromMember
        - withMember
        - date
        - mode
        - topics
    CreateOneToOne:
      type: object
      properties:
        id:
          type: string
          format: uuid
        withMemberId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        mode:
          $ref: "#/components/schemas/OneToOneMode"
        topics:
          type: string
          minLength: 1
          maxLength: 1000
      required:
        - id
        - withMemberId
        - date
        - mode
        - topics
    UpdateOneToOne:
      type: object
      properties:
        date:
          type: string
          format: date
        mode:
          $ref: "#/components/schemas/OneToOneMode"
        topics:
          type: string
          minLength: 1
          maxLength: 1000
      additionalProperties: false
    Referral:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: integer
          description: What the record earned each member who scored by it.
        createdAt:
          type: string
          format: date-time
        editableUntil:
          type: string
          format: date-time
          description: The author can edit or delete the record until this time.
        type:
          $ref: "#/components/schemas/ReferralType"
        giverId:
          type: string
          format: uuid
        receiverId:
          type: string
          format: uuid
        giver:
          $ref: "#/components/schemas/MemberSummary"
        receiver:
          $ref: "#/components/schemas/MemberSummary"
        contactName:
          type: string
        contactInfo:
          type: string
          description: An E.164 phone number or an email address.
        need:
          type: string
        heat:
          $ref: "#/components/schemas/ReferralHeat"
        status:
          $ref: "#/components/schemas/ReferralStatus"
        statusLog:
          type: array
          items:
            type: object
            properties:
              status:
                $ref: "#/components/schemas/ReferralStatus"
              at:
                type: string
                format: date-time
            required:
              - status
              - at
        occurredOn:
          type: string
          format: date
        thankYouNote:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            amountInr:
              type: string
              example: "250000.00"
          required:
            - id
            - amountInr
      required:
        - id
        - points
        - createdAt
        - editableUntil
        - type
        - giverId
        - receiverId
        - giver
        - receiver
        - contactName
        - contactInfo
        - need
        - heat
        - status
        - statusLog
        - occurredOn
        - thankYouNote
    ReferralStatus:
      type: string
      enum:
        - given
        - contacted
        - inProgress
        - closedWon
        - closedLost
    CreateReferral:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ReferralType"
        receiverId:
          type: string
          format: uuid
        contactName:
          type: string
          minLength: 1
          maxLength: 100
        contactInfo:
          type: string
        need:
          type: string
          minLength: 1
          maxLength: 1000
        heat:
          $ref: "#/components/schemas/ReferralHeat"
        occurredOn:
          type: string
          format: date
          description: The day on which the entry was saved offline. It is clamped to the
            last 30 days.
      required:
        - id
        - type
        - receiverId
        - contactName
        - contactInfo
        - need
        - heat
    UpdateReferral:
      type: object
      properties:
        contactName:
          type: string
          minLength: 1
          maxLength: 100
        contactInfo:
          type: string
        need:
          type: string
          minLength: 1
          maxLength: 1000
        heat:
          $ref: "#/components/schemas/ReferralHeat"
      additionalProperties: false
    ChapterReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        totals:
          type: object
          properties:
            referralsGivenCount:
              type: integer
            referralsWonCount:
              type: integer
              description: Of the referrals given.
            referralsReceivedCount:
              type: integer
            oneToOneCount:
              type: integer
              description: In totals, a 1-to-1 between two of the chapter’s members counts
                once.
            businessGeneratedInr:
              type: string
              example: "250000.00"
            businessClosedInr:
              type: string
              example: "250000.00"
            inductionCount:
              type: integer
            attendancePercentage:
              type:
                - integer
                - "null"
              description: From 0 to 100, or null when there is nothing to count.
            points:
              type: integer
            referralsWonPercentage:
              type:
                - integer
                - "null"
              description: From 0 to 100, or null when there is nothing to count.
          required:
            - referralsGivenCount
            - referralsWonCount
            - referralsReceivedCount
            - oneToOneCount
            - businessGeneratedInr
            - businessClosedInr
            - inductionCount
            - attendancePercentage
            - points
            - referralsWonPercentage
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ChapterReportRow"
      required:
        - from
        - to
        - totals
        - rows
    ChapterReportRow:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        fullName:
          type: string
        photoUrl:
          type:
            - string
            - "null"
          description: A path on this API.
        referralsGivenCount:
          type: integer
        referralsWonCount:
          type: integer
          description: Of the referrals given.
        referralsReceivedCount:
          type: integer
        oneToOneCount:
          type: integer
          description: In totals, a 1-to-1 between two of the chapter’s members counts once.
        businessGeneratedInr:
          type: string
          example: "250000.00"
        businessClosedInr:
          type: string
          example: "250000.00"
        inductionCount:
          type: integer
        attendancePercentage:
          type:
            - integer
            - "null"
          description: From 0 to 100, or null when there is nothing to count.
        points:
          type: integer
      required:
        - memberId
        - fullName
        - photoUrl
        - referralsGivenCount
        - referralsWonCount
        - referralsReceivedCount
        - oneToOneCount
        - businessGeneratedInr
        - businessClosedInr
        - inductionCount
        - attendancePercentage
        - points
    RosterImport:
      type: object
      properties:
        isSaved:
          type: boolean
        rows:
          type: array
          items:
            $ref: "#/components/schemas/RosterImportRow"
        ignoredColumns:
          type: array
          items:
            type: string
        warnings:
          type: array
          items:
            type: string
          description: Choices made in reading the file, such as its sheet or its date
            order.
        invitationCount:
          type: integer
          description: The invitation emails that were queued.
      required:
        - isSaved
        - rows
        - ignoredColumns
        - warnings
        - invitationCount
    RosterImportRow:
      type: object
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet program numbers the row, counting title rows and
            the header.
        action:
          $ref: "#/components/schemas/RosterImportAction"
        member:
          $ref: "#/components/schemas/RosterMember"
        changes:
          type: array
          items:
            $ref: "#/components/schemas/AuditChange"
          description: The changed fields of an update.
        message:
          type: string
          description: The causes of an error, one a line.
      required:
        - rowNumber
        - action
    RosterImportAction:
      type: string
      enum:
        - create
        - update
        - unchanged
        - error
    RosterMember:
      type: object
      properties:
        phone:
          type:
            - string
            - "null"
        businessName:
          type: string
        speciality:
          type: string
        category:
          $ref: "#/components/schemas/MemberCategory"
        city:
          type: string
        website:
          type:
            - string
            - "null"
        joinedOn:
          type: string
          format: date
        membershipExpiry:
          type: string
          format: date
        fullName:
          type: string
        email:
          type: string
      required:
        - fullName
        - email
      description: The member after the import. An error row has only its name and email.
    ScoringTable:
      type: object
      properties:
        rules:
          type: array
          items:
            $ref: "#/components/schemas/ScoringRule"
        tiers:
          type: array
          items:
            $ref: "#/components/schemas/Tier"
          description: In ascending order.
      required:
        - rules
        - tiers
    ScoringRule:
      type: object
      properties:
        kind:
          $ref: "#/components/schemas/ScoreKind"
        points:
          type: integer
        unitInr:
          type:
            - string
            - "null"
          example: "250000.00"
          description: A thank-you note earns `points` for each full unit.
        maxPoints:
          type:
            - integer
            - "null"
      required:
        - kind
        - points
        - unitInr
        - maxPoints
    ScoreKind:
      type: string
      enum:
        - meeting
        - referralGiven
        - thankYouReceived
        - induction
        - testimonialWritten
        - attendance
    Tier:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 20
        minPoints:
          type: integer
          minimum: 0
          maximum: 1000000
      required:
        - name
        - minPoints
    UpdateScoringRule:
      type: object
      properties:
        points:
          type: integer
          minimum: 0
          maximum: 1000
        unitInr:
          type: string
          pattern: ^[1-9]\d{0,7}(\.\d{1,2})?$
        maxPoints:
          type: integer
          minimum: 0
          maximum: 10000
    ScoreEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ScoreKind"
        sourceId:
          type: string
          format: uuid
          description: The record that earned the points; for attendance, the chapter
            meeting.
        points:
          type: integer
        counterpart:
          anyOf:
            - $ref: "#/components/schemas/MemberSummary"
            - type: "null"
        amountInr:
          type:
            - string
            - "null"
          example: "250000.00"
          description: The amount of a thank-you note.
        occurredOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - kind
        - sourceId
        - points
        - counterpart
        - amountInr
        - occurredOn
        - createdAt
    TestimonialSegment:
      type: string
      enum:
        - requests
        - received
        - written
    CreateTestimonialRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          description: The member who is asked to write.
      required:
        - id
        - authorId
    CreateTestimonial:
      type: object
      properties:
        id:
          type: string
          format: uuid
        aboutMemberId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 0
          maxLength: 800
        occurredOn:
          type: string
          format: date
          description: The day on which the entry was saved offline. It is clamped to the
            last 30 days.
      required:
        - id
        - aboutMemberId
        - text
    UpdateTestimonialStatus:
      type: object
      properties:
        status:
          type: string
          enum:
            - verified
            - hidden
        reviewedText:
          type: string
          minLength: 0
          maxLength: 800
          description: The text that the subject read. Approval of any other is a 409.
      required:
        - status
    ThankYouNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: integer
          description: What the record earned each member who scored by it.
        createdAt:
          type: string
          format: date-time
        editableUntil:
          type: string
          format: date-time
          description: The author can edit or delete the record until this time.
        fromMemberId:
          type: string
          format: uuid
        toMemberId:
          type: string
          format: uuid
        fromMember:
          $ref: "#/components/schemas/MemberSummary"
        toMember:
          $ref: "#/components/schemas/MemberSummary"
        referralId:
          type:
            - string
            - "null"
          format: uuid
        referralContactName:
          type:
            - string
            - "null"
        hasClosedReferral:
          type: boolean
          description: Whether deleting the note reopens its referral.
        amountInr:
          type: string
          example: "250000.00"
        note:
          type: string
        occurredOn:
          type: string
          format: date
      required:
        - id
        - points
        - createdAt
        - editableUntil
        - fromMemberId
        - toMemberId
        - fromMember
        - toMember
        - referralId
        - referralContactName
        - hasClosedReferral
        - amountInr
        - note
        - occurredOn
    CreateThankYouNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        toMemberId:
          type: string
          format: uuid
        referralId:
          type:
            - string
            - "null"
          format: uuid
          description: A referral that `toMemberId` gave the caller. It becomes closedWon.
        amountInr:
          type: string
          description: Rupees as a string, such as `250000`, `2,50,000` or `Rs.
            2,50,000.50`.
        note:
          type: string
          minLength: 0
          maxLength: 1000
          default: ""
        occurredOn:
          type: string
          format: date
          description: The day on which the entry was saved offline. It is clamped to the
            last 30 days.
      required:
        - id
        - toMemberId
        - amountInr
    UpdateThankYouNote:
      type: object
      properties:
        amountInr:
          type: string
          description: Rupees as a string, such as `250000`, `2,50,000` or `Rs.
            2,50,000.50`.
        note:
          type: string
          minLength: 0
          maxLength: 1000
      additionalProperties: false
  parameters: {}
paths:
  /activity-records:
    get:
      operationId: listActivityRecords
      summary: List the records of a chapter’s members without their private text,
        newest first
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            $ref: "#/components/schemas/RecordKind"
          required: false
          name: kind
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ActivityRecord"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /activity-records/{id}/void:
    post:
      operationId: voidActivityRecord
      summary: Void a record, reverse its points and notify its parties
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
              required:
                - reason
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityRecord"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/overview:
    get:
      operationId: getAdminOverview
      summary: Get all that the Admin tab shows for a chapter
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AdminOverview"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /assistant/chat:
    post:
      operationId: sendAssistantMessage
      summary: Ask the assistant. It reads with the caller’s permissions and saves
        nothing
      description: "Access: member."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChatRequest"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatResponse"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /attendance/roll-call:
    get:
      operationId: getRollCall
      summary: Get a chapter’s roster with the meetings to mark
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: uuid
          required: false
          name: meetingId
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RollCall"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /attendance/{meetingId}:
    patch:
      operationId: markAttendance
      summary: Set or correct marks at a meeting
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: meetingId
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkAttendance"
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /attendance/me:
    get:
      operationId: getOwnAttendance
      summary: Get the caller’s attendance for a date range
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: date
          required: true
          name: from
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: to
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnAttendance"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /attendance/report:
    get:
      operationId: getAttendanceReport
      summary: Get each member’s attendance for a date range
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: from
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: to
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttendanceReport"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /attendance/report/export:
    get:
      operationId: exportAttendanceReport
      summary: Download the attendance report as CSV
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: from
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: to
          in: query
      responses:
        "200":
          description: Success
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /auth/code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code to an invited address
      description: "Access: public."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
              required:
                - email
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for tokens
      description: "Access: public."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                code:
                  type: string
                  pattern: ^\d{6}$
              required:
                - email
                - code
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for new tokens
      description: "Access: public."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 0
                  maxLength: 200
              required:
                - refreshToken
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /auth/sign-out:
    post:
      operationId: endSession
      summary: Revoke a refresh token and the others of its session
      description: "Access: public."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 0
                  maxLength: 200
              required:
                - refreshToken
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /chapters:
    get:
      operationId: listChapters
      summary: List or search the chapters, by name
      description: "Access: superAdmin."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            minLength: 0
            maxLength: 100
            description: Each word must occur in the name or the city.
          required: false
          description: Each word must occur in the name or the city.
          name: search
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Chapter"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    post:
      operationId: createChapter
      summary: Create a chapter and its regular meetings
      description: "Access: superAdmin."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateChapter"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Chapter"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /chapters/{id}:
    patch:
      operationId: updateChapter
      summary: Change a chapter’s name, city or time zone
      description: "Access: superAdmin."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateChapter"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Chapter"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /deletion-requests:
    post:
      operationId: createDeletionRequest
      summary: Request the deletion of the caller’s data
      description: "Access: member."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
              required:
                - id
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    get:
      operationId: listDeletionRequests
      summary: List a chapter’s open deletion requests, the earliest due first
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
            description: The caller’s chapter by default.
          required: false
          description: The caller’s chapter by default.
          name: chapterId
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/DeletionRequest"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /deletion-requests/me:
    get:
      operationId: getOwnDeletionRequest
      summary: Get the caller’s open deletion request
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  request:
                    anyOf:
                      - $ref: "#/components/schemas/DeletionRequest"
                      - type: "null"
                required:
                  - request
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /deletion-requests/{id}:
    delete:
      operationId: cancelDeletionRequest
      summary: Cancel the caller’s own deletion request
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /deletion-requests/{id}/complete:
    post:
      operationId: completeDeletionRequest
      summary: Anonymise the member who made the request
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members:
    get:
      operationId: searchMembers
      summary: List or search the directory, in name order
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            enum:
              - chapter
              - worldwide
            default: chapter
            description: The caller’s chapter includes its invited and expired members.
              Worldwide lists active members only.
          required: false
          description: The caller’s chapter includes its invited and expired members.
            Worldwide lists active members only.
          name: scope
          in: query
        - schema:
            type: string
            minLength: 0
            maxLength: 100
            description: Word prefixes of a name, business, speciality or city.
          required: false
          description: Word prefixes of a name, business, speciality or city.
          name: search
          in: query
        - schema:
            $ref: "#/components/schemas/MemberCategory"
          required: false
          name: category
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberPage"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    post:
      operationId: createMember
      summary: Invite a member to a chapter. A revoked or rejected invite to the same
        email is reopened under its own id
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateMember"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/{id}:
    get:
      operationId: getMemberProfile
      summary: Get a member with everything that their profile shows
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberProfile"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    patch:
      operationId: updateMember
      summary: Edit one’s own profile, or a member’s record as their leader. Assigning
        an office replaces its holder
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateMember"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/options:
    get:
      operationId: getMemberOptions
      summary: Get, unpaged, everyone that a member picker needs offline
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberOptions"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /health:
    get:
      operationId: getHealth
      summary: Answer 200 when the database answers
      description: "Access: public."
      security: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /highlights:
    get:
      operationId: listHighlights
      summary: List a chapter’s live highlights or, for a leader, those in another state
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
            description: Defaults to the caller’s chapter.
          required: false
          description: Defaults to the caller’s chapter.
          name: chapterId
          in: query
        - schema:
            $ref: "#/components/schemas/HighlightState"
          required: false
          description: Lists default to `live`. Any other state is for leaders.
          name: state
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Highlight"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    post:
      operationId: createHighlight
      summary: Add a highlight to a chapter
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateHighlight"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Highlight"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /highlights/{id}:
    patch:
      operationId: updateHighlight
      summary: Edit a highlight. A null `imageUrl` removes its image
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateHighlight"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Highlight"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    delete:
      operationId: deleteHighlight
      summary: Delete a highlight
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /home:
    get:
      operationId: getHome
      summary: Get everything that the Home screen shows
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Home"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /images:
    post:
      operationId: uploadImage
      summary: Upload a JPEG, PNG or WebP image for a profile or a highlight
      description: "Access: member."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
              required:
                - file
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadedImage"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /images/{id}:
    get:
      operationId: getImage
      summary: "Get an image as a JPEG: up to 1,600 pixels a side, or a 320-pixel
        square"
      description: "Access: public."
      security: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            enum:
              - slide
              - thumbnail
            default: slide
          required: false
          name: size
          in: query
      responses:
        "200":
          description: Success
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /inductions:
    post:
      operationId: createInduction
      summary: Log an induction, which creates a pending invite
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateInduction"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Induction"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    get:
      operationId: listInductions
      summary: List the inductions that the caller made or logged
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Induction"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /inductions/{id}:
    get:
      operationId: getInduction
      summary: Get an induction as one of its parties or their leader
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Induction"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    patch:
      operationId: updateInduction
      summary: Edit an induction as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateInduction"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Induction"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    delete:
      operationId: deleteInduction
      summary: Delete an induction as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /inductions/pending:
    get:
      operationId: listPendingInductions
      summary: List, unpaged, a chapter’s inductions that await approval
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: false
          name: chapterId
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  inductions:
                    type: array
                    items:
                      $ref: "#/components/schemas/Induction"
                required:
                  - inductions
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /inductions/{id}/approve:
    post:
      operationId: approveInduction
      summary: Approve an induction’s invite and email the invitation
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Induction"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /inductions/{id}/reject:
    post:
      operationId: rejectInduction
      summary: Reject an induction’s invite and reverse its points
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Induction"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Rank the active members of the caller’s chapter
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            enum:
              - lifetime
              - month
            default: lifetime
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /meetings:
    get:
      operationId: listMeetings
      summary: List a chapter’s meetings by date
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: date
          required: false
          name: from
          in: query
        - schema:
            type: string
            format: date
          required: false
          name: to
          in: query
        - schema:
            type: string
            enum:
              - asc
              - desc
            default: asc
          required: false
          name: order
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ChapterMeeting"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    post:
      operationId: createMeeting
      summary: Add a past meeting, or an extra one
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateChapterMeeting"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChapterMeeting"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /meetings/schedule:
    get:
      operationId: getMeetingSchedule
      summary: Get a chapter’s meeting defaults and coming meetings
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetingSchedule"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /chapters/{id}/meeting-defaults:
    put:
      operationId: updateMeetingDefaults
      summary: Set a chapter’s default weekday, time and venue
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MeetingDefaults"
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /meetings/{id}:
    patch:
      operationId: updateMeeting
      summary: Move, cancel or restore a meeting
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateChapterMeeting"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChapterMeeting"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members:
    get:
      operationId: listAdminMembers
      summary: List a chapter’s members for its leaders, with the count under each
        filter
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            $ref: "#/components/schemas/MemberFilter"
          required: false
          name: filter
          in: query
        - schema:
            type: string
            minLength: 0
            maxLength: 100
          required: false
          name: search
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AdminMemberPage"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/{id}:
    get:
      operationId: getAdminMember
      summary: Get a member’s record, its history and what the caller may do to it
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AdminMemberDetail"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/{id}/history:
    get:
      operationId: listMemberHistory
      summary: List who changed what in a member’s record, newest first
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/AuditEvent"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/{id}/invitation:
    post:
      operationId: resendInvitation
      summary: Email the invitation to a member who has not signed in
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/invitations:
    post:
      operationId: sendUnsentInvitations
      summary: Email the invitation to every invited member of a chapter who has not
        been sent one
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                chapterId:
                  type: string
                  format: uuid
              required:
                - chapterId
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/{id}/revoke:
    post:
      operationId: revokeAccess
      summary: Revoke a member’s access or their invite
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/{id}/restore:
    post:
      operationId: restoreAccess
      summary: Restore a member’s revoked access
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/renewals:
    post:
      operationId: renewMemberships
      summary: Extend memberships to the given dates, all or none
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RenewMemberships"
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /admin/members/reminders:
    post:
      operationId: sendRenewalReminders
      summary: Remind expiring or expired members to renew, by email and notification
      description: "Access: activeLeader."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                memberIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  minItems: 1
                  maxItems: 1000
              required:
                - memberIds
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderResult"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/me:
    get:
      operationId: getCurrentMember
      summary: Get the signed-in member
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentMember"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /metrics:
    get:
      operationId: getMetrics
      summary: Get the caller’s activity totals and points for a period, by default
        their lifetime
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Metrics"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller’s notifications, newest first
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/InboxNotification"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /notifications/read:
    post:
      operationId: markAllNotificationsAsRead
      summary: Mark all the caller’s notifications as read
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /notifications/{id}/read:
    post:
      operationId: markNotificationAsRead
      summary: Mark one notification as read
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /push-tokens:
    put:
      operationId: registerPushToken
      summary: Send the caller’s notifications to a phone
      description: "Access: member."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                  minLength: 1
                  maxLength: 512
                platform:
                  type: string
                  enum:
                    - ios
                    - android
                bundleId:
                  type: string
                  minLength: 0
                  maxLength: 155
              required:
                - token
                - platform
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /push-tokens/unregister:
    post:
      operationId: unregisterPushToken
      summary: Stop sending notifications to a phone. It needs no access token, so
        that it works after sign-out
      description: "Access: public."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                  minLength: 1
                  maxLength: 512
              required:
                - token
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /one-to-ones:
    post:
      operationId: createOneToOne
      summary: Log a 1-to-1, which scores for both members
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateOneToOne"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OneToOne"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    get:
      operationId: listOneToOnes
      summary: List the caller’s 1-to-1s, whoever logged them
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/OneToOne"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /one-to-ones/{id}:
    get:
      operationId: getOneToOne
      summary: Get a 1-to-1 of which the caller is a party
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OneToOne"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    patch:
      operationId: updateOneToOne
      summary: Edit a 1-to-1 as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateOneToOne"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OneToOne"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    delete:
      operationId: deleteOneToOne
      summary: Delete a 1-to-1 as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /referrals:
    post:
      operationId: createReferral
      summary: Give a referral
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateReferral"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Referral"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    get:
      operationId: listReferrals
      summary: List the referrals that the caller gave or received
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            enum:
              - given
              - received
          required: true
          name: direction
          in: query
        - schema:
            $ref: "#/components/schemas/ReferralStatus"
          required: false
          name: status
          in: query
        - schema:
            type: string
            description: Only referrals that a new thank-you note can link.
          required: false
          description: Only referrals that a new thank-you note can link.
          name: thankable
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Referral"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /referrals/{id}:
    get:
      operationId: getReferral
      summary: Get a referral of which the caller is a party
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Referral"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    patch:
      operationId: updateReferral
      summary: Edit a referral as its giver, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateReferral"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Referral"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    delete:
      operationId: deleteReferral
      summary: Delete a referral as its giver, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /referrals/{id}/status:
    put:
      operationId: updateReferralStatus
      summary: Move a referral’s status forward as its receiver
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                status:
                  $ref: "#/components/schemas/ReferralStatus"
              required:
                - status
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Referral"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /reports/chapter:
    get:
      operationId: getChapterReport
      summary: Get each member’s activity, attendance and points for a date range
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: date
            description: Defaults to the day of the last meeting before today, or a week
              ago.
          required: false
          description: Defaults to the day of the last meeting before today, or a week ago.
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: Defaults to today.
          required: false
          description: Defaults to today.
          name: to
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChapterReport"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /reports/chapter/export:
    get:
      operationId: exportChapterReport
      summary: Download the chapter report as CSV
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            format: date
            description: Defaults to the day of the last meeting before today, or a week
              ago.
          required: false
          description: Defaults to the day of the last meeting before today, or a week ago.
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: Defaults to today.
          required: false
          description: Defaults to today.
          name: to
          in: query
      responses:
        "200":
          description: Success
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/import:
    post:
      operationId: importRoster
      summary: Preview or save a chapter’s roster from a .csv, .xlsx or .xls file
      description: "Access: activeLeader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
        - schema:
            type: string
            description: Only `false` saves. Without it the request is a preview.
          required: false
          description: Only `false` saves. Without it the request is a preview.
          name: dryRun
          in: query
        - schema:
            type: string
            description: Emails an invitation to each member that the import creates.
          required: false
          description: Emails an invitation to each member that the import creates.
          name: sendInvitations
          in: query
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
              required:
                - file
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterImport"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/export:
    get:
      operationId: exportRoster
      summary: Export a chapter’s roster as CSV
      description: "Access: leader."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: chapterId
          in: query
      responses:
        "200":
          description: Success
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /scoring:
    get:
      operationId: getScoringTable
      summary: Get the current scoring rules and tiers
      description: "Access: member."
      security:
        - accessToken: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScoringTable"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /scoring/rules/{kind}:
    patch:
      operationId: updateScoringRule
      summary: Change a scoring rule for new activity
      description: "Access: superAdmin."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/ScoreKind"
          required: true
          name: kind
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateScoringRule"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScoringTable"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /scoring/tiers:
    put:
      operationId: replaceTiers
      summary: Replace all the tiers
      description: "Access: superAdmin."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                tiers:
                  type: array
                  items:
                    $ref: "#/components/schemas/Tier"
                  maxItems: 8
              required:
                - tiers
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScoringTable"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /score-events:
    get:
      operationId: listScoreEvents
      summary: List the caller’s score events, newest first
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ScoreEvent"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /testimonials:
    get:
      operationId: listTestimonials
      summary: List the caller’s open requests, or the testimonials that they received
        or wrote
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
          required: false
          name: cursor
          in: query
        - schema:
            $ref: "#/components/schemas/TestimonialSegment"
          required: true
          name: segment
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Testimonial"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    post:
      operationId: writeTestimonial
      summary: Write a testimonial, which also answers its subject’s open request
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTestimonial"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Testimonial"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /members/{id}/testimonials:
    get:
      operationId: listMemberTestimonials
      summary: List the verified testimonials about a member
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Testimonial"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /testimonials/requests:
    post:
      operationId: requestTestimonial
      summary: Ask a member to write a testimonial about the caller
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTestimonialRequest"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Testimonial"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /testimonials/requests/{id}:
    delete:
      operationId: closeTestimonialRequest
      summary: Withdraw a request as its subject, or decline it as the member who was
        asked
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /testimonials/{id}:
    patch:
      operationId: editTestimonial
      summary: Change a testimonial’s text as its author, which sends it back for
        approval
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 0
                  maxLength: 800
              required:
                - text
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Testimonial"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /testimonials/{id}/status:
    put:
      operationId: updateTestimonialStatus
      summary: Approve or hide a testimonial as its subject. An expired member can
        only hide.
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateTestimonialStatus"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Testimonial"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /thanks:
    post:
      operationId: createThankYouNote
      summary: Thank a member for closed business
      description: "Access: activeMember."
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateThankYouNote"
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThankYouNote"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    get:
      operationId: listThankYouNotes
      summary: List the thank-you notes that the caller wrote or received
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/Period"
          required: false
          name: period
          in: query
        - schema:
            type: string
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            enum:
              - given
              - received
            description: "`given` lists the notes that the caller wrote."
          required: true
          description: "`given` lists the notes that the caller wrote."
          name: direction
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ThankYouNote"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
  /thanks/{id}:
    get:
      operationId: getThankYouNote
      summary: Get a thank-you note of which the caller is a party
      description: "Access: member."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThankYouNote"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    patch:
      operationId: updateThankYouNote
      summary: Edit a thank-you note as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateThankYouNote"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThankYouNote"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
    delete:
      operationId: deleteThankYouNote
      summary: Delete a thank-you note as its author, within 7 days
      description: "Access: activeMember."
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorBody"
webhooks: {}
