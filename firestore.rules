rules_version = '2';

// A client writes only its own profile. Every other document is written by the functions, which bypass
// these rules. A path with no rule here is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembership() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    function isMember(arenaId) {
      return request.auth != null && getMembership().status == 'active' && getMembership().arenaId == arenaId;
    }

    function isOrganizer(arenaId) {
      return isMember(arenaId) && getMembership().role == 'organizer';
    }

    function isValidDisplayName(name) {
      return name.matches('.{2,40}')
        && name.matches('[^\\p{Z}\\p{Cc}]+( [^\\p{Z}\\p{Cc}]+)*')
        // Zero-width spaces and bidi controls.
        && !name.matches('.*[\\x{200B}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}\\x{FEFF}].*')
        // Invisible characters only.
        && !name.matches('[\\x{0300}-\\x{036F} \\x{00AD}\\x{061C}\\x{115F}\\x{1160}\\x{180E}\\x{200C}-\\x{200F}'
          + '\\x{2060}-\\x{206F}\\x{2800}\\x{3164}\\x{FFA0}\\x{FE00}-\\x{FE0F}]+')
        && !name.lower().replace("[\\x{0300}-\\x{036F}'‘’.]", '').matches('[ ,–-]*former[ ,–-]+player[ ,–-]*');
    }

    function isValidProfile(profile) {
      let fields = ['authSubject', 'displayName', 'phone', 'hand', 'sharePhone', 'mutedNotifications', 'createdAt'];
      return profile.keys().hasAll(fields) && profile.keys().hasOnly(fields)
        && profile.authSubject == request.auth.uid
        && isValidDisplayName(profile.displayName)
        && (profile.phone == null || profile.phone.matches('[+]?[0-9]{6,15}'))
        && profile.hand in ['right', 'left']
        && profile.sharePhone is bool
        && profile.mutedNotifications is list
        && profile.mutedNotifications.size() <= 7
        && profile.mutedNotifications.hasOnly(['email', 'push', 'challenges', 'results', 'disputes', 'bookings', 'watches'])
        && profile.createdAt is int;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      // A deleted account's ID token stays valid for up to an hour.
      allow create: if isUser(userId) && isValidProfile(request.resource.data)
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
      allow update: if isUser(userId) && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    match /memberships/{userId} {
      allow get: if isUser(userId);
    }

    match /arenas/{arenaId} {
      allow get: if request.auth != null && (resource == null || !resource.data.hidden);
      allow list: if request.auth != null && resource.data.hidden == false;

      match /{collectionName}/{documentId} {
        allow read: if collectionName in ['standings', 'seasons', 'matches', 'tournaments', 'days', 'blocks']
          && isMember(arenaId);
        allow read: if collectionName in ['joinRequests', 'openChallenges', 'missedChallenges', 'disputedMatches', 'slots']
          && isOrganizer(arenaId);
      }

      match /players/{userId}/{collectionName}/{documentId} {
        allow read: if collectionName in ['playerMatches', 'opponentRecords', 'seasonSummaries'] && isMember(arenaId);
        allow read: if collectionName == 'bookings' && isMember(arenaId) && isUser(userId);
      }

      // A challenge names its players' bookings, which other members must not see.
      match /challenges/{challengeId} {
        allow get: if isMember(arenaId) && resource == null;
        allow get: if isOrganizer(arenaId) || (isMember(arenaId) && request.auth.uid in resource.data.playerIds);
      }

      match /{collectionName}/{userId} {
        allow get: if collectionName in ['allowances', 'challengeLists'] && isMember(arenaId) && isUser(userId);
      }
    }
  }
}
