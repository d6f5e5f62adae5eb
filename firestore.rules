rules_version = '2';

// Whatever no rule allows is denied. A write that involves a role, a counter, a rate limit or
// another member's document is a Cloud Function. Limits here repeat those in contracts/src.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Only the sign-in functions issue custom tokens.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives a suspension by up to an hour, so the status is read every time.
    function isMember() {
      return isSignedIn() && getData('users', request.auth.uid).status == 'active';
    }

    function isEditor() {
      return isMember() && getData('users', request.auth.uid).role == 'editor';
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // For ids of the form <targetId>_<userId>. Deciding by id lets the owner read a missing
    // document, and gives everyone else the same answer whether or not it exists.
    function hasCallerSuffix(documentId) {
      let parts = documentId.split('_');
      return isCaller(parts[parts.size() - 1]);
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        return profile.displayName is string
          && profile.displayName.size() >= 2
          && profile.displayName.size() <= 30
          && profile.displayName.matches('[^\\p{Cc}\\x{2028}\\x{2029}]*')
          && profile.displayName.matches('.*[^\\p{Cc}\\p{Cf}\\p{Z}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}].*')
          && (profile.bio == null || (profile.bio is string && profile.bio.size() <= 200))
          && profile.denomination in [
            'catholic', 'episcopal_anglican', 'lutheran', 'methodist', 'presbyterian_reformed',
            'baptist', 'united_church', 'metropolitan_community', 'orthodox',
            'evangelical_pentecostal', 'nondenominational', 'other', 'seeking', 'undisclosed'
          ]
          && (profile.photoUrl == null || (profile.photoUrl.size() <= 40000
            && profile.photoUrl.matches('data:image/jpeg;base64,[A-Za-z0-9+/]+=*')));
      }

      allow get: if isCaller(userId);
      allow get: if isMember()
        && resource.data.status == 'active'
        && !(userId in getData('privateProfiles', request.auth.uid).hiddenUserIds);
      allow read: if isEditor();
      allow update: if isCaller(userId)
        && isMember()
        && changesOnly(['displayName', 'bio', 'denomination', 'photoUrl'])
        && isValidProfile(request.resource.data);
    }

    match /privateProfiles/{userId} {
      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && isMember()
        && changesOnly(['acceptsDirectChats'])
        && request.resource.data.acceptsDirectChats is bool;
    }

    match /locationShares/{userId} {
      // Dividing by the integer 100 would truncate.
      function isRounded(degrees, maxDegrees) {
        return degrees is number
          && math.abs(degrees) <= maxDegrees
          && math.round(degrees * 100) / 100.0 == degrees;
      }

      function isValidShare(share) {
        return share.keys().hasOnly(['userId', 'lat', 'lng', 'geohash', 'sharing', 'updatedAt'])
          && share.userId == userId
          && isRounded(share.lat, 90)
          && isRounded(share.lng, 180)
          && share.geohash.matches('[0-9b-hjkmnp-z]{6}')
          && share.sharing == true
          && share.updatedAt == request.time;
      }

      allow get: if isCaller(userId) && isMember();
      // Withdrawing a position must work in any account state.
      allow delete: if isCaller(userId);
      allow create, update: if isCaller(userId)
        && isMember()
        && getData('privateProfiles', userId).ageGroup == 'adult'
        && isValidShare(request.resource.data);
    }

    match /blocks/{blockId} {
      allow read: if isMember() && isCaller(resource.data.blockerId);
    }

    match /rooms/{roomId} {
      // A missing room is denied too; otherwise its id would reveal whether two members have a chat.
      function canReadRoom(room) {
        return isMember() && (room.kind == 'discussion' || request.auth.uid in room.memberIds);
      }

      allow read: if canReadRoom(resource.data);

      match /messages/{messageId} {
        allow read: if canReadRoom(getData('rooms', roomId));
      }
    }

    match /roomMemberships/{membershipId} {
      allow get: if isMember() && hasCallerSuffix(membershipId);
      allow list: if isMember() && isCaller(resource.data.userId);
      allow update: if isMember()
        && isCaller(resource.data.userId)
        && changesOnly(['lastReadAt'])
        && request.resource.data.lastReadAt is timestamp
        && request.resource.data.lastReadAt <= request.time;
    }

    match /liveTalks/{liveTalkId} {
      allow read: if isMember();
    }

    match /posts/{postId} {
      allow read: if isMember() && resource.data.state == 'visible';

      match /replies/{replyId} {
        allow read: if isMember() && getData('posts', postId).state == 'visible';
      }
    }

    match /postReactions/{reactionId} {
      allow get: if isMember() && hasCallerSuffix(reactionId);
      allow list: if isMember() && isCaller(resource.data.userId);
    }

    match /reports/{reportId} {
      allow read: if isEditor();
    }

    match /moderationSettings/current {
      allow get: if isEditor();
    }

    match /groupProposals/{proposalId} {
      allow read: if isEditor() || (isMember() && isCaller(resource.data.proposerId));
    }

    match /groupMemberships/{membershipId} {
      allow get: if isMember() && hasCallerSuffix(membershipId);
      allow list: if isMember() && isCaller(resource.data.userId);
    }

    match /{collection}/{itemId} {
      allow read: if collection in [
        'contentItems', 'churches', 'meetupGroups', 'initiatives', 'initiativeStatuses', 'helplines'
      ];
    }

    match /newsFeed/latest {
      allow get: if true;
    }
  }
}
