const day = 24 * 60;

/** Every size and rate that the product states. Text lengths count graphemes. */
export const limits = {
  title: { min: 10, max: 140 },
  description: { min: 0, max: 1000 },
  optionLabel: { min: 1, max: 80 },
  options: { min: 2, max: 8 },
  durationMinutes: { min: 60, max: 30 * 24 * 60 },
  comment: { min: 1, max: 500 },
  reportNote: { min: 0, max: 300 },
  keyword: { min: 1, max: 40 },
  search: { min: 0, max: 140 },
  handle: { min: 3, max: 20 },
  bytesPerGrapheme: 32,
  marksPerLetter: 10,
  minimumAge: 13,
  mutes: 100,
  blocks: 1000,
  reportsToHide: 5,
  /** How many of a member's latest reports keep their targets collapsed for that member. */
  reportsCollapsed: 1000,
  heldWords: 500,
  communityName: { min: 0, max: 40 },
  communityAbout: { min: 0, max: 140 },
  communityRules: { min: 0, max: 2000 },
  emailDomains: 20,
  categoryName: { min: 1, max: 30 },
  /** Retired ones count. */
  categories: 100,
  appointedModerators: 100,
  usageDays: 30,
  decisionReason: { min: 0, max: 300 },
  decisionsAtOnce: 50,
  suspensionHours: 366 * 24,
  topicsPerDay: 5,
  commentsPerMinute: 10,
  commentsPerDay: 1000,
  likesPerDay: 2000,
  saves: 10_000,
  reportsPerDay: 20,
  pageSize: 20,
  bodyBytes: 64 * 1024,
  /** A file of Pulse questions. Three years hold its rows at one a day. */
  sheet: {
    bytes: 2 ** 20,
    unpackedBytes: 10 * 2 ** 20,
    rows: 1000,
    yearsAhead: 3,
    readSeconds: 10,
    readMegabytes: 256,
  },
  refusalBytes: 4000,
  /** How long a client may take to send a request, to read on in a stream, or to answer a ping. */
  stalledSeconds: 30,
  /** With PostgreSQL. Callers hear 503 before the app gives up at 15 s, even when it has frozen. */
  databaseSeconds: { connection: 4, query: 9 },
  /** In each server process. A member's ballots are not counted. */
  callsInFlight: { member: 64, connection: 64, ballotsOnConnection: 1000 },
  /** No chart point or pairing rests on fewer ballots, so that none gives a voter away. */
  ballotsPerInsight: 10,
  historyPoints: 60,
  activity: { days: 90, resultDays: 30, unread: 100 },
  codeMinutes: 10,
  /** The newest code for an address, and the two before it. */
  goodCodes: 3,
  signUpMinutes: 60,
  challengeMinutes: 5,
  sessionDays: 180,
  sessions: 50,
  passkeys: 20,
  /** A passkey's id, and its public key. */
  passkeyPartBytes: 1024,
  signInsWaiting: 10_000,
  mailsWaiting: 10_000,
  /** Rolling allowances. One network gets a quarter of a mailbox's, so it cannot lock the owner out. */
  signIn: {
    codesToMailbox: { most: 20, minutes: 10 },
    codesFromNetwork: { most: 5, minutes: 10 },
    dailyCodesToMailbox: { most: 80, minutes: day },
    dailyCodesFromNetwork: { most: 20, minutes: day },
    guessesAtMailbox: { most: 100, minutes: day },
    guessesFromNetwork: { most: 25, minutes: day },
    triesAtCode: { most: 5, minutes: 10 },
    // For a whole network. A school shares one address.
    unusedCodes: { most: 3000, minutes: 10 },
    accounts: { most: 5000, minutes: day },
    // Passkey challenges that are unanswered.
    networkChallenges: { most: 3000, minutes: 5 },
    memberChallenges: { most: 20, minutes: 5 },
  },
  socket: {
    messageBytes: 1024,
    subscriptions: 50,
    messagesPerSecond: 100,
    unsentBytes: 256 * 1024,
  },
} as const;
