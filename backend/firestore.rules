rules_version = '2';

// A client writes one document, its own users/{uid}. Every other write is a function.
// A collection that is not listed here is readable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function getOwnUserPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function hasMemberClaim() {
      return request.auth != null && request.auth.token.get('isMember', false) == true;
    }

    // A token outlives a deletion or a revoked role by up to an hour, so users/{uid} decides.
    function isMember() {
      return hasMemberClaim() && exists(getOwnUserPath());
    }

    function isModerator() {
      return isMember() && get(getOwnUserPath()).data.isModerator == true;
    }

    function isCaller(uid) {
      return isMember() && request.auth.uid == uid;
    }

    function isHostOrCoHost(event) {
      return event.hostId == request.auth.uid || request.auth.uid in event.coHostIds;
    }

    // It repeats publicNameSchema in domain/src/public-name.ts, which explains each pattern.
    function isValidDisplayName(name) {
      return name is string && name.trim().size() > 0 && name.size() <= 50
        && name.matches('[\\p{L}\\p{Mn}\\p{Mc}\\p{Nd} !#&()+,./:?@\\x22\\x27\\xB7\\x{2013}'
          + '\\x{2018}\\x{2019}\\x{201C}\\x{201D}\\x{30FB}\\x{200C}\\x{200D}-]*')
        && !name.matches('.*[\\x{FE0F}\\x{115F}\\x{1160}\\x{3164}\\x{FFA0}\\x{AA9C}].*')
        && !name.matches('.*(\\xB7 | \\xB7|  |(^| )[\\p{M}\\p{Cf}]|\\p{M}{5}).*')
        && !name.lower().matches('.*verified.*');
    }

    // Rules have no loop. Only a list of strings equals itself after a join and a split.
    function isValidBlockList(uids) {
      return uids is list && uids.size() <= 200 && uids.join(',').size() <= 200 * 129
        && (uids.size() == 0 || uids.join(',').split(',') == uids);
    }

    function isValidUserUpdate() {
      let user = request.resource.data;
      let changedFields = user.diff(resource.data).affectedKeys();
      return changedFields.hasOnly([
          'displayName', 'shareLocationWithAssistant', 'isReminderEnabled', 'isEmailEnabled',
          'blockedUserIds', 'pushId'
        ])
        && (!('displayName' in changedFields) || isValidDisplayName(user.displayName))
        && user.shareLocationWithAssistant is bool
        && user.isReminderEnabled is bool
        && user.isEmailEnabled is bool
        && isValidBlockList(user.blockedUserIds)
        && (user.pushId == null || (user.pushId is string && user.pushId.size() <= 4096));
    }

    match /users/{uid} {
      // No existence check: the app learns of a deleted account by reading the missing document.
      allow get: if hasMemberClaim() && request.auth.uid == uid;
      allow update: if isCaller(uid) && isValidUserUpdate();
    }

    match /profiles/{uid} {
      allow read: if isMember();
    }

    match /venues/{venueId} {
      allow read: if isMember();
    }

    match /clubs/{clubId} {
      allow read: if isMember();
    }

    match /trending/{documentId} {
      allow read: if isMember();
    }

    match /events/{eventId} {
      allow get: if isMember() && resource == null;
      allow read: if isMember() && resource.data.status in ['published', 'cancelled'];
      allow read: if isCaller(resource.data.hostId) || isModerator();
    }

    match /posts/{postId} {
      allow get: if isMember() && resource == null;
      allow read: if isMember() && resource.data.status == 'visible';
      allow read: if isCaller(resource.data.authorId) || isModerator();
    }

    match /passes/{passId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /coHostInvites/{inviteId} {
      allow read: if isCaller(resource.data.inviteeId);
      allow read: if isMember()
        && isHostOrCoHost(get(/databases/$(database)/documents/events/$(resource.data.eventId)).data);
    }

    match /assistantUsage/{uid} {
      allow get: if isCaller(uid);
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /moderationActions/{actionId} {
      allow read: if isModerator();
    }
  }
}
